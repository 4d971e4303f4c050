import { photoPath } from "@tackline/rules";
import { fetchMedia } from "../../mobile/store/mediaSlice";
import { keepLibraryPicture } from "../../mobile/store/photoSlice";
import { selectSyncState } from "../../mobile/store/syncSlice";
import { crewPhone, syncEverything, syncInTurn, teammateOf } from "../faults/support/crew";
import {
  intercept,
  interceptOnce,
  loseReply,
  loseRequest,
  syncEnded,
} from "../faults/support/network";
import { recordsOnServer } from "../faults/support/stored";
import { serverForThisFile } from "../support/server";
import { connectedPhone, crewAndForeman, readThread, say, textsOn, unreadOn } from "./support";

const server = serverForThisFile();

/** Resolves when the server has stored a message and its ack has gone astray. */
function loseAck(phone) {
  return new Promise((onLost) => {
    phone.faults.losesFrame = ({ type }) => {
      if (type === "message.ack") onLost();
      return type === "message.ack";
    };
  });
}

async function textsOnServer({ job }) {
  return (await recordsOnServer(job, "message")).map(({ text }) => text);
}

/** The crew's message is written first, but arrives after the foreman has read the office's. */
async function lateMessage() {
  const { crew, foreman } = await crewAndForeman(server);
  const office = await teammateOf(crew, "office");
  crew.loseSignal();
  await say(crew, "Written first");
  await say(office, "Written second");
  await syncInTurn(office, foreman);
  await readThread(foreman);
  await syncInTurn(crew, foreman);
  return { crew, foreman };
}

test("with a socket, a message needs no push", async () => {
  const phone = await connectedPhone(server);
  const pushes = intercept(phone, "/sync/push");

  await say(phone, "Trucks are here");
  await syncEnded(phone);

  expect([await textsOnServer(phone), pushes]).toEqual([["Trucks are here"], []]);
});

test("without a socket a message goes by push, once though the reply is lost", async () => {
  const phone = await crewPhone(server);
  const pushes = interceptOnce(phone, "/sync/push", loseReply);

  await say(phone, "Trucks are here");
  await phone.sync();

  expect([await textsOnServer(phone), pushes.length]).toEqual([["Trucks are here"], 2]);
});

test("a message whose ack is lost is pushed after 3 s, and stored once", async () => {
  const phone = await connectedPhone(server);
  const pushes = intercept(phone, "/sync/push");
  await Promise.all([loseAck(phone), say(phone, "Trucks are here")]);

  phone.clock.advance(3000);
  await phone.sync();

  expect([await textsOnServer(phone), pushes.length]).toEqual([["Trucks are here"], 1]);
  expect([await textsOn(phone), await phone.outbox()]).toEqual([["Trucks are here"], []]);
});

test("a message typed offline waits through a restart, and then arrives once", async () => {
  const phone = await crewPhone(server, { signal: false, socket: true });
  const { id } = await say(phone, "No signal here");

  await phone.restart();
  expect(phone.select(selectSyncState, id)).toBe("pending");
  await phone.regainSignal();

  expect(await textsOnServer(phone)).toEqual(["No signal here"]);
});

test("the socket brings a message without waiting for a pull", async () => {
  const crew = await connectedPhone(server);
  intercept(crew, "/sync/pull", loseRequest);

  await say(await teammateOf(crew, "foreman"), "Stop the paver");
  await crew.until(() => unreadOn(crew));

  expect(await textsOn(crew)).toEqual(["Stop the paver"]);
});

test("messages queued offline arrive in the order typed", async () => {
  const { crew, foreman } = await crewAndForeman(server);
  crew.loseSignal();
  for (const text of ["One", "Two", "Three"]) await say(crew, text);

  await syncInTurn(crew, foreman);

  expect(await textsOn(foreman)).toEqual(["One", "Two", "Three"]);
});

test("a late message comes last, for its reader and for its author", async () => {
  const { crew, foreman } = await lateMessage();

  expect(await textsOn(foreman)).toEqual(["Written second", "Written first"]);
  expect(await textsOn(crew)).toEqual(["Written second", "Written first"]);
});

test("a late message is unread, though a newer one has been read", async () => {
  const { foreman } = await lateMessage();

  expect(await unreadOn(foreman)).toBe(1);
});

test("one's own messages are never unread", async () => {
  const phone = await crewPhone(server);

  await say(phone, "Trucks are here");
  await phone.sync();

  expect(await unreadOn(phone)).toBe(0);
});

test("a direct thread holds both people's messages, apart from the channel", async () => {
  const { job, crew, foreman } = await crewAndForeman(server);

  await say(crew, "Can I leave at four?", job.foreman);
  await syncInTurn(crew, foreman);
  await say(foreman, "Yes", job.crew);
  await syncInTurn(foreman, crew);

  expect(await textsOn(crew, job.foreman)).toEqual(["Can I leave at four?", "Yes"]);
  expect(await textsOn(crew)).toEqual([]);
});

test("reading the channel leaves a direct thread unread", async () => {
  const { job, crew, foreman } = await crewAndForeman(server);
  await say(crew, "For you", job.foreman);
  await say(crew, "For all");
  await syncInTurn(crew, foreman);

  await readThread(foreman);

  expect(await unreadOn(foreman)).toBe(1);
});

describe("a direct message's photo", () => {
  async function sentToTheForeman() {
    const { job, crew, foreman } = await crewAndForeman(server);
    const photo = await crew.dispatch(keepLibraryPicture());
    await say(crew, "", job.foreman, photo);
    await syncEverything(crew);
    return { crew, foreman, photo };
  }

  test("opens on its recipient's phone", async () => {
    const { foreman, photo } = await sentToTheForeman();

    expect(await foreman.dispatch(fetchMedia(photoPath(photo.id)))).toContain(photo.id);
  });

  test("opens on no third phone", async () => {
    const { crew, photo } = await sentToTheForeman();
    const office = await teammateOf(crew, "office");

    expect(await office.dispatch(fetchMedia(photoPath(photo.id)))).toBeNull();
  });
});
