import { act } from "@testing-library/react-native";
import { find, fire, newJob, openProject, tap, type } from "../support/app";
import { offerFile } from "../support/media";

async function open(link, conditions, role = "crew") {
  const job = await newJob();
  const phone = await openProject(job, job[role], conditions);
  await tap(link);
  return phone;
}

function pass(phone, seconds) {
  return act(async () => phone.clock.advance(seconds * 1000));
}

describe("voice notes", () => {
  async function recordHandsFree(seconds) {
    const phone = await open("Notes");
    await tap("Hold to record");
    await find(/^Stop and save/);
    await pass(phone, seconds);
    return phone;
  }

  test("holding shows the time, and letting go saves", async () => {
    const phone = await open("Notes");

    await fire(await find("Hold to record"), "pressIn");
    await pass(phone, 70);
    await find(/^1:1\d \/ 5:00$/);
    await tap("Hold to record");

    expect(await find(/^Voice note · 1:1\d$/)).toBeVisible();
  });

  test("a recording stops by itself at five minutes", async () => {
    await recordHandsFree(301);

    expect(await find("Voice note · 5:00")).toBeVisible();
  });

  test.each([
    ["a call", { inACall: true }],
    ["leaving the app", { inForeground: false }],
  ])("one that %s interrupts keeps what it has", async (_, conditions) => {
    const phone = await recordHandsFree(40);

    await act(async () => phone.switches.set(conditions));
    await pass(phone, 1);

    expect(await find(/^Voice note · 0:4\d$/)).toBeVisible();
  });

  test("a denied microphone gets a link to the phone's settings", async () => {
    await open("Notes", { microphoneAllowed: false });

    await tap("Hold to record");

    expect(await find("Open phone settings")).toBeVisible();
  });
});

describe("dictation", () => {
  test("adds to what is typed", async () => {
    await open("Notes");
    await tap("New note");
    await type({ Text: "Lane 2." });

    await tap("Dictate", "Stop dictating", "Save note");

    expect(await find("Lane 2. Cold joint at the bridge.")).toBeVisible();
  });

  test("offers a voice note where the phone cannot do it", async () => {
    await open("Notes", { signal: false });

    await tap("New note", "Dictate");

    expect(await find(/Record a voice note instead/)).toBeVisible();
  });
});

describe("the Photo tile", () => {
  test("makes a photo pin that shows its photo", async () => {
    await open("Photo");
    await tap("Take photo");
    await type({ Caption: "Raveling" });

    await tap("Save photo pin", "Raveling");

    expect(await find(/^Photo taken/)).toBeVisible();
  });

  test("leaves no photo in the gallery once its pin is deleted", async () => {
    await open("Photo");
    await tap("Take photo");
    await type({ Caption: "Raveling" });
    await tap("Save photo pin", "Raveling", "Delete", "Delete");

    await tap("Menu", "Photos");

    expect(await find(/^No photos yet/)).toBeVisible();
  });

  test("can put its photo on a new note", async () => {
    await open("Photo");

    await tap("Take photo", "Attach to a note", "New note", "Save note", "Notes");

    expect(await find(/ · 1 photo$/)).toBeVisible();
  });

  test("links to the phone's settings when the camera is denied", async () => {
    await open("Photo", { cameraAllowed: false });

    expect(await find("Open phone settings")).toBeVisible();
  });
});

test.each([
  ["a spreadsheet", "PK\x03\x04", "Only a PDF or an image can be uploaded."],
  [
    "a file over 50 MB",
    Buffer.alloc(51 * 1024 * 1024),
    /^This file is 51 MB, and the limit is 50 MB/,
  ],
])("%s is refused as a document, with the reason", async (_, content, reason) => {
  offerFile(await open("Documents", {}, "office"), "plan.pdf", content);

  await tap("Upload a document");

  expect(await find(reason)).toBeOnTheScreen();
});
