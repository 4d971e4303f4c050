import { photoPath, voicePath } from "@tackline/rules";
import { keepDraft } from "../../mobile/store/draftSlice";
import { fetchMedia } from "../../mobile/store/mediaSlice";
import { keepLibraryPicture } from "../../mobile/store/photoSlice";
import { selectPhase, signOut } from "../../mobile/store/sessionSlice";
import { startSession } from "../../server/services/sessionService";
import { addPhoto, addVoiceNote, mediaOn } from "../support/media";
import { serverForThisFile } from "../support/server";
import { crewPhone, syncEverything, teammateOf } from "./support/crew";
import { killAtEachStep } from "./support/kills";
import { intercept } from "./support/network";
import { filesOnServer, recordsOnServer } from "./support/stored";

const server = serverForThisFile();

const RECORDING = "\0\0\0\x1cftypM4A a few spoken words";
const PICTURE = "\xff\xd8\xff\xe0 a picture of the mat";

function readableFilesOn(phone) {
  return Object.values(mediaOn(phone)).filter((content) => /spoken words|picture of/.test(content));
}

/** Its user signed out with a reading, a photo and a voice note unsent. The signal is back. */
async function signedOutWithUnsentWork() {
  const phone = await crewPhone(server, { signal: false });
  await phone.saveReading();
  await addPhoto(phone);
  await addVoiceNote(phone);
  await phone.dispatch(signOut(null));
  phone.switches.set({ signal: true });
  return phone;
}

async function teammatesPhoto() {
  const crew = await crewPhone(server);
  const { id } = await addPhoto(crew);
  await syncEverything(crew);
  return { phone: await teammateOf(crew, "foreman"), path: photoPath(id) };
}

async function beginSession(phone) {
  return phone.services.begin(await startSession(server, phone.job.crew));
}

/** What can be read on the phone as it starts, and what is there once its user has signed in. */
async function lookAndSignIn(phone) {
  const atStart = { phase: phone.select(selectPhase), readable: readableFilesOn(phone) };
  await beginSession(phone);
  return { ...atStart, afterSignIn: Object.values(mediaOn(phone)) };
}

test("sign-out leaves unsent files on the phone, encrypted", async () => {
  const phone = await signedOutWithUnsentWork();

  expect(Object.keys(mediaOn(phone))).toHaveLength(3);
  expect(readableFilesOn(phone)).toEqual([]);
});

test("unsent rows and files go to the server at their user's next sign-in", async () => {
  const phone = await signedOutWithUnsentWork();

  await phone.restart();
  await phone.signIn(phone.job.crew);
  await syncEverything(phone);

  expect(await recordsOnServer(phone.job, "pin")).toMatchObject([{ createdBy: phone.job.crew.id }]);
  expect(filesOnServer(phone.job)).toHaveLength(3);
});

test("a second person on the phone neither sees nor sends the first one's work", async () => {
  const phone = await signedOutWithUnsentWork();

  await phone.signIn(phone.job.foreman);
  await syncEverything(phone);

  expect([await phone.pins(), readableFilesOn(phone)]).toEqual([[], []]);
  expect([await recordsOnServer(phone.job, "pin"), filesOnServer(phone.job)]).toEqual([[], []]);
});

test("a second person's visit takes nothing from the first one's work", async () => {
  const phone = await signedOutWithUnsentWork();
  await phone.signIn(phone.job.foreman);
  await phone.dispatch(signOut(null));

  await phone.signIn(phone.job.crew);
  await syncEverything(phone);

  expect(filesOnServer(phone.job)).toHaveLength(3);
});

test("each person on a phone has a key of their own", async () => {
  const phone = await crewPhone(server);
  const { key } = phone.services.session().vault;

  await phone.signIn(phone.job.foreman);

  expect(phone.services.session().vault.key).not.toBe(key);
});

test("a photo that only a half-filled form holds survives a lockout", async () => {
  const phone = await crewPhone(server);
  const capture = await phone.dispatch(keepLibraryPicture());
  await phone.dispatch(keepDraft({ route: { key: "form" }, content: { captures: [capture] } }));

  await phone.dispatch(signOut("lockedOut"));
  await phone.signIn(phone.job.crew);

  expect(mediaOn(phone)[photoPath(capture.id)]).toBe(PICTURE);
});

test("sign-out removes downloaded copies", async () => {
  const { phone, path } = await teammatesPhoto();
  await phone.dispatch(fetchMedia(path));
  expect(mediaOn(phone)).toEqual({ [path]: PICTURE });

  await phone.dispatch(signOut(null));

  expect(mediaOn(phone)).toEqual({});
});

test("a download that ends just after sign-out leaves no copy", async () => {
  const { phone, path } = await teammatesPhoto();
  intercept(phone, "/media", (_request, forward) =>
    forward().finally(() => phone.dispatch(signOut(null))),
  );

  await phone.dispatch(fetchMedia(path));

  expect(mediaOn(phone)).toEqual({});
});

test("a kill at any step of sealing loses no file, and leaves none readable once signed out", async () => {
  const phone = await crewPhone(server, { signal: false });
  await addVoiceNote(phone);

  const seen = await killAtEachStep(phone, "beforeWrite", {
    action: () => phone.services.end(),
    look: () => lookAndSignIn(phone),
  });

  expect(seen).toEqual([
    { phase: "signedIn", readable: [RECORDING], afterSignIn: [RECORDING] },
    { phase: "signedOut", readable: [], afterSignIn: [RECORDING] },
  ]);
});

test("a kill at any step of unsealing loses no file, and leaves none readable until signed in", async () => {
  const phone = await crewPhone(server, { signal: false });
  await addVoiceNote(phone);

  const seen = await killAtEachStep(phone, "beforeWrite", {
    prepare: () => phone.services.end(),
    action: () => beginSession(phone),
    look: () => lookAndSignIn(phone),
  });

  expect(seen).toEqual([
    { phase: "signedOut", readable: [], afterSignIn: [RECORDING] },
    { phase: "signedIn", readable: [RECORDING], afterSignIn: [RECORDING] },
  ]);
});

test("one damaged file does not keep the rest of the unsent work from the server", async () => {
  const phone = await crewPhone(server, { signal: false });
  const { folder } = phone.services.session();
  const [damaged, whole] = [await addVoiceNote(phone), await addVoiceNote(phone)];
  await phone.dispatch(signOut(null));
  await folder.write(`${voicePath(damaged.id)}.sealed`, new Uint8Array(64));

  phone.switches.set({ signal: true });
  await phone.signIn(phone.job.crew);
  await syncEverything(phone);

  expect(filesOnServer(phone.job)).toEqual([voicePath(whole.id)]);
});
