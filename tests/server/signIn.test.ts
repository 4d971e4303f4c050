import { SIGNED_OUT_CLOSE_CODE } from "@tackline/rules";
import { PASSWORD } from "../support/company";
import { httpClient, httpClientOf } from "../support/http";
import { serverForThisFile } from "../support/server";
import { signedInJob } from "./support/job";
import { openSocket } from "./support/socket";

const server = serverForThisFile();

let job;
beforeEach(async () => {
  job = await signedInJob(server);
});

function post(path, fields) {
  return httpClient(server.url).call("POST", path, { email: job.crew.email, ...fields });
}

async function emailedCode() {
  await post("/auth/code");
  return /\d{6}/.exec(server.mails.at(-1).text)[0];
}

function times(count, action) {
  return Promise.all(Array.from({ length: count }, action));
}

function otherThan(code) {
  return code === "000000" ? "111111" : "000000";
}

test("a code works once, even when it is used twice at the same moment", async () => {
  const code = await emailedCode();

  const replies = await times(2, () => post("/auth/verify", { code }));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test("a new code ends the one before it", async () => {
  const code = await emailedCode();

  await emailedCode();

  expect((await post("/auth/verify", { code })).body).toEqual({ code: "wrongCode" });
});

test("a code ends after ten minutes", async () => {
  const code = await emailedCode();

  await server.pool.query("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 min'");

  expect((await post("/auth/verify", { code })).body).toEqual({ code: "wrongCode" });
});

test.each([
  [4, 200],
  [5, 400],
])("after %i wrong tries the right code gets %i", async (tries, status) => {
  const code = await emailedCode();

  await times(tries, () => post("/auth/verify", { code: otherThan(code) }));

  expect((await post("/auth/verify", { code })).status).toBe(status);
});

test("after ten wrong passwords even the right one must wait", async () => {
  await times(10, () => post("/auth/login", { password: "a typing slip" }));

  expect((await post("/auth/login", { password: PASSWORD })).body).toEqual({
    code: "tooManyTries",
  });
});

test("an uninvited address is answered like an invited one, and gets no email", async () => {
  const email = `stranger@${job.company.domain}`;

  expect(await post("/auth/code", { email })).toEqual(await post("/auth/code"));
  expect(server.mails.map(({ to }) => to)).not.toContain(email);
});

test("a password that a user sets signs them in", async () => {
  await job.crew.call("PUT", "/me/password", { password: "hot mix at dawn" });

  expect((await post("/auth/login", { password: "hot mix at dawn" })).status).toBe(200);
});

test("a short password is refused", async () => {
  const { body } = await job.crew.call("PUT", "/me/password", { password: "short" });

  expect(body).toEqual({ code: "invalid", field: "password" });
});

test("the database holds no password, code or token as it is", async () => {
  const code = await emailedCode();

  const { rows } = await server.pool.query(
    `SELECT password_hash, code_hash, token_hash FROM users
     JOIN sign_in_codes ON user_id = id JOIN sessions USING (user_id) WHERE id = $1`,
    [job.crew.id],
  );

  expect(rows).toEqual([
    {
      password_hash: expect.not.stringContaining(PASSWORD),
      code_hash: expect.not.stringMatching(`\\b${code}\\b`),
      token_hash: expect.not.stringContaining(job.crew.token),
    },
  ]);
});

test("signing out closes that phone's socket", async () => {
  const socket = await openSocket(job.crew);

  await job.crew.call("POST", "/auth/logout", {});

  expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
});

test("signing out leaves the user's other phone signed in", async () => {
  const tablet = await httpClientOf(job, job.crew);

  await job.crew.call("POST", "/auth/logout", {});

  expect((await tablet.call("GET", "/sync/pull")).status).toBe(200);
});
