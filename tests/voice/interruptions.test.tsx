import { act } from "@testing-library/react-native";
import { find, gone, newJob, openApp, openProject, tap } from "../support/app";

async function openNotes() {
  const job = await newJob();
  const phone = await openProject(job, job.crew, { signal: false });
  await tap("Notes");
  return phone;
}

/** The next recording reports this length, and starts only once `ready` is called. */
function slowRecorder({ device: { audio } }, elapsedMs) {
  const { record } = audio;
  let ready;
  const isReady = new Promise((resolve) => (ready = resolve));
  audio.record = async () => ({ ...(await isReady.then(record)), elapsedMs: () => elapsedMs });
  return { ready: () => act(async () => ready()) };
}

function leaveTheApp(phone) {
  return act(async () => phone.switches.set({ inForeground: false }));
}

test("a recording outlives an app that is left and then killed, with no timer run between", async () => {
  const phone = await openNotes();
  await slowRecorder(phone, 40_000).ready();
  await tap("Hold to record");
  await find(/^Stop and save/);

  await leaveTheApp(phone);
  await find("Note saved");
  await openApp(phone);

  await tap("Route 6 overlay", "Notes");
  expect(await find("Voice note · 0:40")).toBeVisible();
});

test("a recording that starts after the app was left does not run on unseen", async () => {
  const phone = await openNotes();
  const recorder = slowRecorder(phone, 1000);
  await tap("Hold to record");

  await leaveTheApp(phone);
  await recorder.ready();

  expect(await find("Voice note · 0:01")).toBeVisible();
});

test("a recording cut off in its first half second makes no note", async () => {
  const phone = await openNotes();
  const adopt = jest.spyOn(phone.device.files, "adopt");
  await slowRecorder(phone, 200).ready();
  await tap("Hold to record");
  await find(/^Stop and save/);

  await leaveTheApp(phone);
  await gone(/^Stop and save/);

  expect(adopt).not.toHaveBeenCalled();
});
