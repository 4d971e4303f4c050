import { crewPhone, teammateOf } from "../faults/support/crew";
import { syncEnded } from "../faults/support/network";
import { afterThisTest } from "../support/cleanUp";
import { serverForThisFile } from "../support/server";
import { connectedPhone, nextFrame, say, socketOpened, textsOn } from "./support";

const server = serverForThisFile();

function isSocketOpen(phone) {
  return phone.services.session().socket.send({ type: "ping" });
}

function heartbeat(phone) {
  phone.clock.advance(20_000);
  return nextFrame(phone, "pong");
}

function takeLongestDelays() {
  const random = jest.spyOn(Math, "random").mockReturnValue(0.999999);
  afterThisTest(() => random.mockRestore());
}

/** The waits before the phone's next tries to connect, to a quarter of a second. */
async function waitsBeforeTries(phone, count) {
  const tries = jest.spyOn(phone.device.network, "openSocket").mock.calls;
  const waits = Array(count).fill(0);
  while (tries.length < count && waits[tries.length] < 60_000) {
    waits[tries.length] += 250;
    phone.clock.advance(250);
    // Lets the try fail.
    await Promise.resolve();
  }
  return waits;
}

async function sayFromTheOffice(phone, text) {
  const office = await teammateOf(phone, "office");
  await say(office, text);
  await office.sync();
}

test("a dropped socket is tried again after waits that double, up to 30 s", async () => {
  const phone = await connectedPhone(server);
  await heartbeat(phone);
  takeLongestDelays();

  phone.loseSignal();

  expect(await waitsBeforeTries(phone, 9)).toEqual([
    250, 500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test("after the server restarts, the phone reconnects and pulls what it missed", async () => {
  const phone = await connectedPhone(server);
  const dropped = new Promise((resolve) => phone.services.session().socket.onDrop(resolve));
  await Promise.all([server.restart(), dropped]);
  await sayFromTheOffice(phone, "While you were away");
  expect(await textsOn(phone)).toEqual([]);

  phone.clock.advance(500);
  await socketOpened(phone);
  await syncEnded(phone);

  expect(await textsOn(phone)).toEqual(["While you were away"]);
});

test("a socket that answers the heartbeat is kept", async () => {
  const phone = await connectedPhone(server);

  await heartbeat(phone);
  phone.clock.advance(20_000);

  expect(isSocketOpen(phone)).toBe(true);
});

test("the heartbeat finds a dead socket, and a new one brings what was missed", async () => {
  const phone = await connectedPhone(server);
  phone.faults.losesFrame = () => true;
  await sayFromTheOffice(phone, "Anyone there?");

  phone.clock.advance(20_000);
  phone.clock.advance(20_000);
  expect([isSocketOpen(phone), await textsOn(phone)]).toEqual([false, []]);
  phone.clock.advance(500);
  await socketOpened(phone);
  await syncEnded(phone);

  expect(await textsOn(phone)).toEqual(["Anyone there?"]);
});

test("on a network that lets no socket through, the phone pulls every minute", async () => {
  const phone = await crewPhone(server);
  await sayFromTheOffice(phone, "Anyone there?");

  phone.clock.advance(60_000);
  await syncEnded(phone);

  expect(await textsOn(phone)).toEqual(["Anyone there?"]);
});
