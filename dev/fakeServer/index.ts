import compress from "@fastify/compress";
import {
  codeRequest,
  codeSignIn,
  domainOf,
  limits,
  packPage,
  passwordSignIn,
  pullRequest,
  pushRequest,
  RefusalError,
  type Directory,
  type SignedIn,
  type User,
} from "@tackline/rules";
import Fastify, { type FastifyRequest } from "fastify";
import { randomInt, randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { answerErrorsWithRefusals } from "../../server/routes/errors";
import { acceptGzippedBodies } from "../../server/routes/gzippedBodies";
import { memoryRecords } from "./memoryRecords";

export interface FakeServer {
  url: string;
  /** Set these to make every request fail with that status, or wait. */
  faults: { status: number | null; delayMs: number };
  /** The live code of each address, in place of an email. */
  codes: Map<string, string>;
  close(): Promise<void>;
}

/** Sign-in, push and pull for one company, kept in memory. Everyone has the same password. */
export async function startFakeServer(directory: Directory, password: string): Promise<FakeServer> {
  const records = memoryRecords(directory);
  const sessions = new Map<string | undefined, User>();
  const codes = new Map<string, string>();
  const faults: FakeServer["faults"] = { status: null, delayMs: 0 };

  function findUser(email: string): User | undefined {
    if (domainOf(email) !== directory.company.domain) throw new RefusalError("noCompany");
    return directory.people.find((person) => person.email === email);
  }

  function startSession(user: User): SignedIn {
    const token = randomUUID();
    sessions.set(`Bearer ${token}`, user);
    return { token, user };
  }

  function userOf(request: FastifyRequest): User {
    const user = sessions.get(request.headers.authorization);
    if (!user) throw new RefusalError("signedOut");
    return user;
  }

  const app = Fastify({ bodyLimit: limits.bodyBytes, forceCloseConnections: true });
  answerErrorsWithRefusals(app);
  acceptGzippedBodies(app);
  await app.register(compress);
  app.addHook("onRequest", async (_request, reply) => {
    if (faults.delayMs > 0) await delay(faults.delayMs, null, { ref: false });
    if (faults.status) return reply.status(faults.status).send({ code: "serverFault" });
  });

  app.post("/auth/code", async (request) => {
    const { email } = codeRequest.parse(request.body);
    if (findUser(email)) codes.set(email, String(randomInt(100_000, 1_000_000)));
    return {};
  });
  app.post("/auth/verify", async (request) => {
    const { email, code } = codeSignIn.parse(request.body);
    const user = findUser(email);
    if (!user || codes.get(email) !== code) throw new RefusalError("wrongCode");
    codes.delete(email);
    return startSession(user);
  });
  app.post("/auth/login", async (request) => {
    const typed = passwordSignIn.parse(request.body);
    const user = findUser(typed.email);
    if (!user || typed.password !== password) throw new RefusalError("wrongPassword");
    return startSession(user);
  });
  app.post("/sync/push", async (request) =>
    records.push(userOf(request), pushRequest.parse(request.body)),
  );
  app.get("/sync/pull", async (request) =>
    packPage(records.pull(userOf(request), pullRequest.parse(request.query))),
  );

  return {
    url: await app.listen({ host: "127.0.0.1", port: 0 }),
    faults,
    codes,
    close: () => app.close(),
  };
}
