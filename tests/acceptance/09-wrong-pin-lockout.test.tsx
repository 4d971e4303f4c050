import { find, launchApp, newJob, signInOnScreen, tap } from "../support/app";
import { signedInPhone } from "../support/phone";

const AFTER_EACH_WRONG_PIN = [
  "Wrong PIN. 4 tries left.",
  "Wrong PIN. 3 tries left.",
  "Wrong PIN. 2 tries left.",
  "Wrong PIN. One try left. After that you must sign in again, which needs signal.",
  /^Too many wrong PINs/,
];

async function lockedPhoneWithUnsentReading() {
  const job = await newJob();
  const phone = await signedInPhone(job, job.crew, { signal: false });
  await phone.saveReading();
  launchApp(phone);
  return { job, phone };
}

async function enterWrongPins(count) {
  for (const message of AFTER_EACH_WRONG_PIN.slice(0, count)) {
    await tap(..."000000");
    await find(message);
  }
}

test("five wrong PINs wipe the session", async () => {
  const { phone } = await lockedPhoneWithUnsentReading();

  await enterWrongPins(5);

  expect(await find("Company email")).toBeVisible();
  expect(await phone.services.resume()).toBeNull();
});

test("the unsent reading is still there after signing in again", async () => {
  const { job, phone } = await lockedPhoneWithUnsentReading();
  await enterWrongPins(5);

  phone.faults.onRequest = (request, forward) =>
    request.url === "/sync/push" ? Promise.reject(new Error("dropped")) : forward();
  phone.switches.set({ signal: true });
  await signInOnScreen(job.crew);

  expect(await find("1 pending")).toBeVisible();
});

test("killing the app between wrong PINs wins no tries back", async () => {
  const { phone } = await lockedPhoneWithUnsentReading();
  await enterWrongPins(2);

  launchApp(phone);

  expect(await find("Wrong PIN. 3 tries left.")).toBeVisible();
});
