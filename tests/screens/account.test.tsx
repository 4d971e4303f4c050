import { startFakeServer } from "../../dev/fakeServer";
import {
  find,
  launchApp,
  newJob,
  openApp,
  openProject,
  recordReading,
  signInOnScreen,
  tap,
  type,
} from "../support/app";
import { afterThisTest } from "../support/cleanUp";
import { PASSCODE, Phone, signedInPhone } from "../support/phone";

async function openProjects(role, conditions = {}) {
  const job = await newJob();
  const phone = await signedInPhone(job, job[role]);
  phone.switches.set(conditions);
  await openApp(phone);
  return { job, phone };
}

describe("signing in", () => {
  test("an unknown company is named as the cause", async () => {
    launchApp(new Phone(await newJob()));

    await type({ "Company email": "sam@elsewhere.test" });
    await tap("Email me a code");

    expect(await find("No company account found")).toBeVisible();
  });

  test("an emailed code leads to PIN set-up", async () => {
    const job = await newJob();
    const server = await startFakeServer(
      { company: job.company, people: [job.crew], projects: [], removedProjectIds: [] },
      "",
    );
    afterThisTest(server.close);
    launchApp(new Phone({ server }));

    await type({ "Company email": job.crew.email });
    await tap("Email me a code");
    await find("6-digit code");
    await type({ "6-digit code": server.codes.get(job.crew.email) });
    await tap("Sign in");

    expect(await find("Choose a PIN")).toBeVisible();
  });

  test("a password set in Settings signs the user in", async () => {
    const { job } = await openProjects("crew");
    await tap("Menu", "Settings", "Set a password");
    await type({ "New password": "rolling at night", "The same again": "rolling at night" });
    await tap("Save", "Sign out");
    await find("Sign out?");
    await tap("Sign out");

    await signInOnScreen(job.crew, "rolling at night");

    expect(await find("Route 6 overlay")).toBeVisible();
  });
});

describe("Settings", () => {
  test("signing out warns of unsent work", async () => {
    const job = await newJob();
    await openProject(job, job.crew, { signal: false });
    await recordReading();

    await tap("Menu", "Settings", "Sign out");

    expect(await find(/^1 item has not been sent/)).toBeVisible();
  });

  test("a changed PIN unlocks the app", async () => {
    const { phone } = await openProjects("crew");
    await tap("Menu", "Settings", "Change PIN", ...PASSCODE);
    await find("Choose a PIN");
    await tap(..."246802", ..."246802");
    await find("PIN changed");

    launchApp(phone);
    await tap(..."246802");

    expect(await find("Route 6 overlay")).toBeVisible();
  });
});

describe("administration", () => {
  test("a new project reaches the phone of someone who is added to it", async () => {
    const { job } = await openProjects("admin");
    await tap("Menu", "Admin", "New project");
    await type({ Name: "Main Street", "Project number": "27-200" });
    await tap("Save", "Add Cora Crew");
    await find("1 member");

    await openApp(await signedInPhone(job, job.crew));

    expect(await find("Main Street")).toBeVisible();
  });

  test("an invited person is listed", async () => {
    const { job } = await openProjects("admin");
    await tap("Menu", "Admin", "People", "Invite someone");

    await type({ "Full name": "Nia New", "Company email": `Nia@${job.company.domain}` });
    await tap("Send invitation");

    expect(await find(`nia@${job.company.domain}`)).toBeVisible();
  });

  test("the last admin cannot be deactivated", async () => {
    await openProjects("admin");

    await tap("Menu", "Admin", "People", "Abe Admin", "Deactivate", "Deactivate");

    expect(await find(/needs at least one admin/)).toBeOnTheScreen();
  });

  test("a foreman takes someone off the project", async () => {
    const job = await newJob();
    await openProject(job, job.foreman);
    await tap("Menu", "Members", "Remove Cora Crew", "Remove");
    await find("4 members");

    await openApp(await signedInPhone(job, job.crew));

    expect(await find("You're not on any project yet. Ask your foreman.")).toBeVisible();
  });

  test("without signal, Admin says that it needs some", async () => {
    await openProjects("admin", { signal: false });

    await tap("Menu", "Admin");

    expect(await find("This needs signal.")).toBeVisible();
  });
});
