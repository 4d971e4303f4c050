import { find, launchApp, newJob, tap } from "../support/app";
import { PASSCODE, signedInPhone } from "../support/phone";

/** The keychain refuses its first read, as it does while the phone is still locked. */
async function launchWithUnreadableKeychain() {
  const job = await newJob();
  const phone = await signedInPhone(job, job.crew, { signal: false });
  await phone.saveReading();
  const get = jest.fn(Reflect.get).mockImplementationOnce(() => {
    throw new Error("User interaction is not allowed");
  });
  phone.keychainItems = new Proxy(phone.keychainItems, { get });
  launchApp(phone);
}

test("storage that cannot be opened is explained", async () => {
  await launchWithUnreadableKeychain();

  expect(await find(/could not open its storage/)).toBeVisible();
});

test("a retry opens the app with its unsent work", async () => {
  await launchWithUnreadableKeychain();

  await tap("Retry", ...PASSCODE);

  expect(await find("1 pending")).toBeVisible();
});
