import { photoPath } from "@tackline/rules";
import { subscribe } from "node:diagnostics_channel";
import { projectEntries } from "../server/support/job";
import { jpegBytes, sample } from "../server/support/samples";
import { openSocket } from "../server/support/socket";
import { serverForThisFile } from "../support/server";
import { answersFor, readTable } from "./table";

// Each cell is an HTTP status. A push or pull always gets 200: records.test.ts has what is in them.
const TABLE = readTable(`
                                              | crew | foreman | office | admin | offForeman | offAdmin | stranger | noToken
  GET /ping                                   | 204  | 204     | 204    | 204   | 204        | 204      | 204      | 204
  GET /health                                 | 200  | 200     | 200    | 200   | 200        | 200      | 200      | 200
  POST /auth/logout                           | 200  | 200     | 200    | 200   | 200        | 200      | 200      | 401
  PUT /me/password                            | 200  | 200     | 200    | 200   | 200        | 200      | 200      | 401
  PUT /me/language                            | 200  | 200     | 200    | 200   | 200        | 200      | 200      | 401
  GET /ws                                     | 101  | 101     | 101    | 101   | 101        | 101      | 101      | 401
  POST /sync/push                             | 200  | 200     | 200    | 200   | 200        | 200      | 200      | 401
  GET /sync/pull                              | 200  | 200     | 200    | 200   | 200        | 200      | 200      | 401
  POST /alerts/received                       | 200  | 200     | 200    | 200   | 200        | 200      | 200      | 401
  POST /media                                 | 403  | 403     | 403    | 403   | 403        | 403      | 403      | 401
  GET /media/:path                            | 200  | 200     | 200    | 200   | 404        | 404      | 404      | 401
  HEAD /media/:path                           | 200  | 200     | 200    | 200   | 404        | 404      | 404      | 401
  PUT /projects/:projectId/members/:userId    | 403  | 200     | 403    | 200   | 403        | 200      | 404      | 401
  DELETE /projects/:projectId/members/:userId | 403  | 200     | 403    | 200   | 403        | 200      | 404      | 401
  GET /admin/projects                         | 403  | 403     | 403    | 200   | 403        | 200      | 200      | 401
  PUT /admin/projects/:projectId              | 403  | 403     | 403    | 200   | 403        | 200      | 404      | 401
  DELETE /admin/projects/:projectId           | 403  | 403     | 403    | 200   | 403        | 200      | 404      | 401
  POST /admin/users                           | 403  | 403     | 403    | 200   | 403        | 200      | 400      | 401
  PUT /admin/users/:userId                    | 403  | 403     | 403    | 200   | 403        | 200      | 404      | 401
`);

// These ask for a code or a password in place of a token. tests/server/signIn.test.ts has them.
const SIGN_IN = ["POST /auth/code", "POST /auth/verify", "POST /auth/login"];

const routes = [];
subscribe("fastify.initialization", ({ fastify }) => {
  fastify.addHook("onRoute", ({ method, url }) => {
    routes.push(...[method].flat().map((name) => `${name} ${url}`));
  });
});

const server = serverForThisFile();

function bodyFor(endpoint, { company }) {
  const bodies = {
    "PUT /me/password": { password: "hot mix at dawn" },
    "PUT /me/language": { language: "pl" },
    "POST /sync/push": { sentAt: new Date().toISOString(), items: [] },
    "POST /alerts/received": { ids: [] },
    "PUT /admin/projects/:projectId": projectEntries,
    "POST /admin/users": { email: `nia@${company.domain}`, displayName: "Nia", role: "crew" },
    "PUT /admin/users/:userId": { displayName: "Otto", role: "admin", active: true },
  };
  return bodies[endpoint];
}

/** The file is the author's, so nobody in the table may upload it. */
async function callMedia(method, job, person) {
  const photo = sample(job, "photo");
  const path = photoPath(photo.payload.id);
  await job.author.push(photo);
  if (method === "POST") return person.upload(path, jpegBytes());

  await job.author.upload(path, jpegBytes());
  return person.download(path, { method });
}

function callSocket(person) {
  return openSocket(person).then(
    () => ({ status: 101 }),
    ({ message }) => ({ status: /\d{3}$/.exec(message)[0] }),
  );
}

function call(endpoint, job, person) {
  const [method, route] = endpoint.split(" ");
  if (route === "/ws") return callSocket(person);
  if (route.startsWith("/media")) return callMedia(method, job, person);

  const path = route.replace(":projectId", job.projectId).replace(":userId", job.author.id);
  const body = bodyFor(endpoint, job);
  return body ? person.call(method, path, body) : person.request(path, { method });
}

test.each(TABLE)("%s answers each person as the table says", async (endpoint, row) => {
  const attempt = async (job, person) => String((await call(endpoint, job, person)).status);

  expect(await answersFor(server, row, attempt)).toEqual(row);
});

test("the table has every endpoint", () => {
  const served = routes.filter((route) => !/^(HEAD|OPTIONS)/.test(route));
  const listed = TABLE.map(([endpoint]) => endpoint).filter((name) => !name.startsWith("HEAD"));

  expect([...listed, ...SIGN_IN].sort()).toEqual(served.sort());
});
