import { act, screen } from "@testing-library/react-native";
import { switchBiometrics } from "../../mobile/store/lockSlice";
import { find, gone, newJob, openProject, tap, type } from "../support/app";
import { PASSCODE } from "../support/phone";

async function halfFilledFormWithBiometrics() {
  const job = await newJob();
  const phone = await openProject(job, job.crew);
  await act(() => phone.dispatch(switchBiometrics(true)));
  phone.device.biometrics.prompts.length = 0;
  await tap("Gauge");
  await type({ "Wet density": "144" });
  return phone;
}

async function stayAway(phone, minutes, conditions) {
  phone.switches.set({ inForeground: false, ...conditions });
  await act(async () => {
    phone.clock.advance(minutes * 60_000);
    phone.switches.set({ inForeground: true });
  });
}

test("after six minutes away, biometrics are asked for and unlock the app", async () => {
  const phone = await halfFilledFormWithBiometrics();

  await stayAway(phone, 6);
  await gone("Enter your PIN");

  expect(phone.device.biometrics.prompts).toEqual(["Unlock Tackline"]);
});

test("with the prompt cancelled, the PIN brings back the half-filled form", async () => {
  await stayAway(await halfFilledFormWithBiometrics(), 6, { biometricsMatch: false });

  await tap(...PASSCODE);

  expect(await find("Wet density")).toHaveDisplayValue("144");
});

test("what Unlock covers is hidden from screen readers", async () => {
  await stayAway(await halfFilledFormWithBiometrics(), 6, { biometricsMatch: false });

  expect(screen.queryByLabelText("Wet density")).toBeNull();
  expect(screen.getByLabelText("Wet density", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("four minutes away do not lock the app", async () => {
  await stayAway(await halfFilledFormWithBiometrics(), 4, { biometricsMatch: false });

  expect(screen.queryByText("Enter your PIN")).toBeNull();
});
