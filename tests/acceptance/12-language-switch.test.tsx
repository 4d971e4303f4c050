import { act, screen } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import path from "node:path";
import uk from "../../mobile/locales/uk.json";
import { find, launchApp, openProject, panTo, stationedJob, tap, type } from "../support/app";
import { PASSWORD } from "../support/company";
import { addDocument, addPhoto } from "../support/media";
import { PASSCODE, signedInPhone } from "../support/phone";
import { AT_13_50, failingReading } from "../support/records";

const SCREENS = readdirSync(path.join(__dirname, "../../mobile/screens"), { recursive: true })
  .map((file) => path.parse(file).name)
  .filter((name) => name.endsWith("Screen"));

const USERS_OWN_WORDS =
  /Route 6 overlay|Test Paving|(Cora|Otto) Crew|Fay Foreman|Olga Office|Abe Admin|Base 2|\S+\.test|America\/Chicago/g;

// Such as GPS and PDF.
const LATIN_IN_UKRAINIAN = new Set(
  JSON.stringify(uk)
    .replace(/"\w+":|{{.*?}}/g, "")
    .match(/[a-z]+/gi),
);

/** Every word on the screen, or read out from it, that is neither Ukrainian nor a user's own. */
function foreignWords() {
  const texts = screen
    .queryAllByText(/./)
    .flatMap(({ children }) => children.filter((child) => typeof child === "string"));
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
  const words =
    [...texts, ...labels]
      .join("\n")
      .replace(USERS_OWN_WORDS, "")
      .match(/[a-z]{2,}/gi) ?? [];
  return words.filter((word) => !LATIN_IN_UKRAINIAN.has(word));
}

function mountedScreens() {
  return screen.UNSAFE_root.findAll(({ type: component }) => SCREENS.includes(component.name)).map(
    ({ type: component }) => component.name,
  );
}

/** A foreman's map, with a failed test, a photo, a document and a conflict to look at. */
async function busyProject() {
  const job = await stationedJob();
  const crewPhone = await signedInPhone(job, job.crew);
  const pin = await crewPhone.saveReading(failingReading);
  await crewPhone.sync();

  const phone = await openProject(job, job.foreman, { signal: false });
  await phone.editPin(pin.id, { title: "Стик" });
  await addPhoto(phone, { pinId: pin.id });
  await addDocument(phone, "План.pdf");
  await crewPhone.editPin(pin.id, { title: "Міст" });
  await crewPhone.sync();
  await phone.regainSignal();
  await panTo(AT_13_50);
  return { job, phone };
}

function starting(text) {
  return new RegExp(`^${text.replace(/{{.*/, "")}`);
}

const { back, menu } = uk.common;

/** Each step is a tap, or something to do. The screen is checked after every one. */
function everyScreen({ job, phone }) {
  async function becomeAdmin() {
    await job.server.pool.query("UPDATE users SET role = 'admin' WHERE id = $1", [job.foreman.id]);
    await phone.sync();
  }

  function beAway() {
    phone.switches.set({ inForeground: false });
    phone.clock.skewBy(6 * 60_000);
    return act(async () => phone.switches.set({ inForeground: true }));
  }

  function loseStorage() {
    phone.keychainItems.account = "unreadable";
    launchApp(phone);
  }

  return [
    [uk.pin.type.poi, back, uk.pin.type.gauge, uk.gauge.save, back, uk.pin.type.core, back],
    [
      starting(uk.gauge.name.replace("{{testNo}}", "15")),
      starting(uk.photos.takenAt),
      back,
      uk.sync.state.conflict,
      back,
      back,
    ],
    [
      uk.pin.type.photo,
      uk.camera.shutter,
      uk.camera.toPin,
      uk.common.cancel,
      uk.camera.toChat,
      () => screen.findByTestId("map"),
    ],
    [uk.tests.title, uk.report.title, uk.shift.enter, back, back, back],
    [uk.notes.title, uk.notes.new, back, back],
    [uk.documents.title, "План", uk.common.edit, back, back, back],
    [uk.messages.title, uk.messages.channel, back, back, starting(uk.alerts.title), back],
    [menu, uk.photos.title, menu, uk.mix.listTitle, uk.mix.add, back, back, back],
    [menu, uk.members.title, back, menu, uk.alignment.title, back, menu, uk.outbox.title, back],
    [
      becomeAdmin,
      menu,
      uk.admin.title,
      uk.admin.newProject,
      back,
      uk.admin.list.people,
      "Cora Crew",
      back,
      uk.admin.invite,
      back,
    ],
    [
      menu,
      uk.settings.title,
      uk.settings.changePin,
      back,
      uk.password.title,
      back,
      beAway,
      ...PASSCODE,
    ],
    [uk.settings.signOut, uk.settings.signOut, uk.signIn.usePassword],
    [
      () => type({ [uk.signIn.email]: job.foreman.email, [uk.signIn.password]: PASSWORD }),
      uk.signIn.signIn,
      () => find(uk.lock.choose),
    ],
    [loseStorage, () => find(uk.error.storage)],
  ].flat();
}

test("after switching to Ukrainian in Settings, every screen is in Ukrainian with no restart", async () => {
  const project = await busyProject();
  await tap("Menu", "Settings", "Language", "Українська", back);

  const visited = new Set();
  const foreign = new Set();
  for (const step of everyScreen(project)) {
    await (typeof step === "function" ? step() : tap(step));
    mountedScreens().forEach((name) => visited.add(name));
    foreignWords().forEach((word) => foreign.add(word));
  }

  expect([...foreign]).toEqual([]);
  expect([...visited].sort()).toEqual(SCREENS.sort());
});
