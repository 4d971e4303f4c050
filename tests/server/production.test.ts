import { photoPath, SIGNED_OUT_CLOSE_CODE } from "@tackline/rules";
import { randomUUID } from "node:crypto";
import { httpClient } from "../support/http";
import { failingReading, passingReading } from "../support/records";
import { buildServer, newInstallation } from "./support/installation";
import { addMember, changeProject, changeUser, recordsOf, signedInJob } from "./support/job";
import { jpegBytes, sample, sampleReading } from "./support/samples";
import { beginUpload } from "./support/slowUpload";
import { openSocket } from "./support/socket";

const ACME = ["--name", "Acme Paving", "--admin", "Ann Lee", "--email", "ann@acme.test"];

let installation;
beforeAll(buildServer);
beforeEach(async () => {
  installation = await newInstallation();
});

async function signInByCode({ url }, email) {
  await httpClient(url).call("POST", "/auth/code", { email });
  const mail = installation.smtp.mails.findLast(({ to }) => to.includes(email));
  const [code] = /\d{6}/.exec(mail.text);
  const { body } = await httpClient(url).call("POST", "/auth/verify", { email, code });
  return { ...body.user, ...httpClient(url, body.token), code };
}

test("a company goes from an empty database to a synced reading", async () => {
  const server = await installation.start();
  await installation.run("createCompany.js", ACME);
  const admin = await signInByCode(server, "ann@acme.test");
  const invitation = { email: "fay@acme.test", displayName: "Fay Foreman", role: "foreman" };
  await admin.call("POST", "/admin/users", invitation);
  const foreman = await signInByCode(server, "fay@acme.test");
  const job = { admin, projectId: randomUUID() };
  await changeProject(job, { name: "First job" });
  await addMember(job, admin);
  await addMember(job, foreman);

  await foreman.push(sampleReading(job, passingReading));

  expect(installation.smtp.mails[1].subject).toBe("Join Acme Paving on Tackline");
  expect(await recordsOf(admin, "pin")).toMatchObject([
    { createdBy: foreman.id, gauge: { compactionPct: 95.2, result: "pass" } },
  ]);
});

test("a server without settings names each one that is missing", async () => {
  const { exitCode, output } = await installation.run("main.js", [], { SMTP_URL: "" });

  expect(exitCode).toBe(1);
  expect(output).toContain(
    "DATABASE_URL: is not set\n  SMTP_URL: is not set\n  MAIL_FROM: is not set",
  );
});

test("a second company cannot take the same domain", async () => {
  await installation.run("createCompany.js", ACME);

  expect(await installation.run("createCompany.js", ACME)).toEqual({
    exitCode: 1,
    output: expect.stringContaining("The domain acme.test already belongs to Acme Paving."),
  });
});

test("a new epoch tells phones that the server was restored", async () => {
  const { crew } = await signedInJob(await installation.start());
  const { since } = await crew.pull();

  await installation.run("newEpoch.js");

  expect((await crew.pull({ since })).restored).toBe(true);
});

test("with SMTP down, asking for a code says that the mail failed", async () => {
  const { crew } = await signedInJob(await installation.start());
  await installation.smtp.close();

  const reply = await crew.call("POST", "/auth/code", { email: crew.email });

  expect(reply).toEqual({ status: 502, body: { code: "mailFailed" } });
});

test("the log tells of requests, and holds no code, password or token", async () => {
  const server = await installation.start();
  const job = await signedInJob(server);
  const crew = await signInByCode(server, job.crew.email);
  await crew.call("PUT", "/me/password", { password: "hot mix at dawn" });
  await openSocket(crew);
  await expect(openSocket(crew, "/tackline/ws")).rejects.toThrow("404");

  const { output } = await server.stop();

  expect(output).toContain('"req":{"method":"GET","url":"/ws","ip":"127.0.0.1"}');
  expect(output).not.toContain(crew.token);
  expect(output).not.toContain("hot mix at dawn");
  expect(output).not.toMatch(new RegExp(`\\b${crew.code}\\b`));
});

test("a server that is told to stop finishes the upload under way, then exits cleanly", async () => {
  const server = await installation.start();
  const job = await signedInJob(server);
  const photo = sample(job, "photo");
  await job.crew.push(photo);
  const upload = beginUpload(job.crew, photoPath(photo.payload.id));
  await server.prints(/"url":"\/media"/);

  const stopped = server.stop();
  await server.prints(/Stopping/);
  await upload.send(jpegBytes());
  await upload.finish();

  expect((await upload.reply).status).toBe(200);
  expect((await stopped).exitCode).toBe(0);
});

describe("two processes that start together on an empty database", () => {
  /** Everyone uses the first process, except the foreman. */
  async function splitJob() {
    const [first, second] = await Promise.all([installation.start(), installation.start()]);
    const job = await signedInJob(first);
    return { ...job, foreman: { ...job.foreman, ...httpClient(second.url, job.foreman.token) } };
  }

  test("deliver messages and alerts to each other's sockets", async () => {
    const job = await splitJob();
    const [sender, reader] = [await openSocket(job.crew), await openSocket(job.foreman)];

    sender.sendMessage(sample(job, "message"));
    await job.crew.push(sampleReading(job, failingReading));

    expect(await reader.hear("message.new")).toMatchObject([
      { message: { text: "Roller is here" } },
    ]);
    expect(await reader.hear("alert.new", 2)).toMatchObject([
      { alert: { kind: "new_pin" } },
      { alert: { kind: "qc_fail" } },
    ]);
  });

  test("close each other's sockets on a deactivation", async () => {
    const job = await splitJob();
    const socket = await openSocket(job.foreman);

    await changeUser(job.admin, job.foreman, { active: false });

    expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  });

  test("send one account five codes between them", async () => {
    const { crew, foreman } = await splitJob();
    const askers = [crew, foreman, crew, foreman, crew, foreman];

    const replies = await Promise.all(
      askers.map(({ call }) => call("POST", "/auth/code", { email: crew.email })),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
  });
});
