import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { App } from "../../mobile/App";
import { createPool } from "../../server/database/pool";
import { createJob, PASSWORD } from "./company";
import { ListMap } from "./ListMap";
import { PASSCODE, signedInPhone } from "./phone";
import { STRAIGHT_LINE } from "./records";

configure({ asyncUtilTimeout: 20_000 });

// Real sockets and SQLite answer in their own time, outside any act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export function setScreenSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

beforeEach(() => setScreenSize(390, 844));

const server = {
  url: process.env.TEST_SERVER_URL,
  pool: createPool(process.env.TEST_DATABASE_URL, () => undefined),
};
afterAll(() => server.pool.end());

export function newJob() {
  return createJob(server);
}

/** A job whose foreman has set the straight line from 10+00, and the foreman's phone. */
export async function stationedJob() {
  const job = await newJob();
  const foremanPhone = await signedInPhone(job, job.foreman);
  await foremanPhone.saveStraightLine();
  await foremanPhone.sync();
  return { ...job, foremanPhone };
}

/** A cold start with the screens on. Whatever ran on the phone before is killed. */
export function launchApp(phone) {
  phone.unmount?.();
  phone.boot();
  phone.unmount = render(
    <App device={{ ...phone.device, MapView: ListMap }} store={phone.store} />,
  ).unmount;
}

/** Launches the app and gets past the lock. */
export async function openApp(phone) {
  launchApp(phone);
  await tap(...PASSCODE);
  await gone("Enter your PIN");
}

/** The user's phone, with the project's map on its screen. Without a `gps`, it is aimed by hand. */
export async function openProject(job, user, conditions = {}) {
  const phone = await signedInPhone(job, user);
  phone.switches.set(conditions);
  await openApp(phone);
  await tap("Route 6 overlay");
  const map = await screen.findByTestId("map");
  if (!("gps" in conditions)) await fire(map, "tap", STRAIGHT_LINE[0]);
  return phone;
}

/** The topmost element with this label or text, once there is one. */
export function find(name) {
  return waitFor(
    () => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1),
    { interval: 10 },
  );
}

export function gone(name) {
  return waitFor(
    () =>
      expect([...screen.queryAllByLabelText(name), ...screen.queryAllByText(name)].length).toBe(0),
    { interval: 10 },
  );
}

export async function fire(element, event, ...args) {
  await act(async () => void fireEvent(element, event, ...args));
}

export async function tap(...names) {
  for (const name of names) await fire(await find(name), "press");
}

export async function type(entries) {
  for (const [label, text] of Object.entries(entries))
    await fire(await find(label), "changeText", text);
}

export async function panTo(point) {
  await fire(await screen.findByTestId("map"), "pan", point);
}

export async function recordReading({ wet = "145", moisture = "5.0", target = "145" } = {}) {
  await tap("Gauge");
  await type({ "Wet density": wet, Moisture: moisture, "Target max density": target });
  await tap("Save reading");
  await screen.findByTestId("map");
}

export async function signInOnScreen({ email }, password = PASSWORD) {
  await tap("Use a password");
  await type({ "Company email": email, Password: password });
  await tap("Sign in", ...PASSCODE, ...PASSCODE, "Not now");
}
