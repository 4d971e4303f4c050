import { SIGNED_OUT_CLOSE_CODE } from "@tackline/rules";
import { inTransaction } from "../../server/database/pool";
import { PASSWORD } from "../support/company";
import { serverForThisFile } from "../support/server";
import { changeUser, recordsOf, signedInJob } from "./support/job";
import { sample } from "./support/samples";
import { openSocket } from "./support/socket";

const server = serverForThisFile();

let job;
beforeEach(async () => {
  job = await signedInJob(server);
});

function invite(email = `nia@${job.company.domain}`) {
  return job.admin.call("POST", "/admin/users", { email, displayName: "Nia New", role: "foreman" });
}

async function countWaitingForLocks() {
  const { rowCount } = await server.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** A change to a user also writes to the company's row. Holding that lets none finish too early. */
async function overlapping(...requests) {
  const replies = await inTransaction(server.pool, async (sql) => {
    await sql.query("SELECT FROM companies WHERE id = $1 FOR UPDATE", [job.company.id]);
    const started = requests.map((request) => request());
    let waiting = 0;
    while (waiting < requests.length) waiting = await countWaitingForLocks();
    return started;
  });
  return Promise.all(replies);
}

describe("an invitation", () => {
  test("makes a user, with the address in lower case", async () => {
    const { body } = await invite(` Nia@${job.company.domain.toUpperCase()}`);

    expect(body).toEqual({
      id: expect.any(String),
      companyId: job.company.id,
      email: `nia@${job.company.domain}`,
      displayName: "Nia New",
      role: "foreman",
      language: "en",
      active: true,
    });
  });

  test("is emailed", async () => {
    const { body } = await invite();

    expect(server.mails.at(-1)).toEqual({
      to: body.email,
      subject: "Join Test Paving on Tackline",
      text: expect.stringContaining("Abe Admin has added you to Test Paving"),
    });
  });

  test("to another domain is refused", async () => {
    expect((await invite("nia@elsewhere.test")).body).toEqual({
      code: "wrongDomain",
      field: "email",
    });
  });

  test("sent twice at once makes one user", async () => {
    const replies = await Promise.all([invite(), invite()]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("whose email fails can simply be sent again", async () => {
    jest.spyOn(server.adapters.mailer, "send").mockRejectedValueOnce(new Error("Down"));
    expect(await invite()).toEqual({ status: 502, body: { code: "mailFailed" } });

    expect((await invite()).status).toBe(200);
  });
});

test("a new role holds from the user's next request", async () => {
  await changeUser(job.admin, job.crew, { role: "foreman" });

  expect(await job.crew.push(sample(job, "alignment"))).toMatchObject([{ outcome: "saved" }]);
});

describe("the last admin", () => {
  test.each([
    ["given another role", { role: "office" }],
    ["deactivated", { active: false }],
  ])("cannot be %s", async (_name, change) => {
    expect((await changeUser(job.admin, job.admin, change)).body).toEqual({ code: "lastAdmin" });
  });

  test("may step down once there is another", async () => {
    await changeUser(job.admin, job.office, { role: "admin" });

    const { body } = await changeUser(job.admin, job.admin, { role: "office" });

    expect(body.role).toBe("office");
  });

  test("remains when two admins demote each other at once", async () => {
    await changeUser(job.admin, job.office, { role: "admin" });

    const replies = await overlapping(
      () => changeUser(job.admin, job.office, { role: "crew" }),
      () => changeUser(job.office, job.admin, { role: "crew" }),
    );

    expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(["lastAdmin"]);
  });
});

describe("a deactivated user", () => {
  test("loses their token at once", async () => {
    await changeUser(job.admin, job.crew, { active: false });

    expect(await job.crew.pull()).toEqual({ code: "signedOut" });
  });

  test("loses their open socket at once", async () => {
    const socket = await openSocket(job.crew);

    await changeUser(job.admin, job.crew, { active: false });

    expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  });

  test("cannot sign in", async () => {
    await changeUser(job.admin, job.crew, { active: false });

    const typed = { email: job.crew.email, password: PASSWORD };
    expect((await job.crew.call("POST", "/auth/login", typed)).body).toEqual({
      code: "wrongPassword",
    });
  });

  test("does not get an old token back on reactivation", async () => {
    await changeUser(job.admin, job.crew, { active: false });

    await changeUser(job.admin, job.crew, { active: true });

    expect(await job.crew.pull()).toEqual({ code: "signedOut" });
  });
});

test("a socket whose session has ended unannounced can send no message", async () => {
  const socket = await openSocket(job.crew);
  socket.sendMessage(sample(job, "message", { text: "In time" }));
  await socket.hear("message.ack");
  await server.pool.query("DELETE FROM sessions WHERE user_id = $1", [job.crew.id]);

  socket.sendMessage(sample(job, "message", { text: "Too late" }));

  expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  expect(await recordsOf(job.foreman, "message")).toMatchObject([{ text: "In time" }]);
});

test("a user's language is kept", async () => {
  await job.crew.call("PUT", "/me/language", { language: "uk" });

  const { people } = (await job.crew.pull()).directory;
  expect(people.find(({ id }) => id === job.crew.id).language).toBe("uk");
});
