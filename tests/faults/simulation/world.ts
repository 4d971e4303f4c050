import { startApp } from "../../../mobile/store/sessionSlice";
import { startSession } from "../../../server/services/sessionService";
import { createJob } from "../../support/company";
import { Phone } from "../../support/phone";
import { killAfter, unlessKilled } from "../support/kills";
import { syncEnded } from "../support/network";
import { actions } from "./actions";
import { badLink } from "./badLink";
import { giveEmptyDatabase } from "./emptyDatabase";

// The foreman has a tablet too, and may change anyone's pin, so edits meet often.
const OWNERS = ["crew", "foreman", "foreman", "otherCrew"];

// A round can fail on a connection that a restart of the server left dead.
const MOST_HEALING_ROUNDS = 5;

async function joinCrew(job, user, { skewMs, hasSocket, pageSize }) {
  const phone = new Phone(job);
  phone.faults.blocksSockets = !hasSocket;
  phone.clock.skewBy(skewMs);
  await giveEmptyDatabase(phone, user);
  await phone.services.begin(await startSession(job.server, user));
  await phone.dispatch(startApp());
  await syncEnded(phone);
  return { phone, user, link: badLink(phone, pageSize) };
}

/** A job whose phones all hold its first pin. */
export async function createWorld(server, phones) {
  const job = await createJob(server);
  const world = { job, members: [], saved: { pins: [], photos: [], messages: [] } };
  for (const [index, options] of phones.entries()) {
    world.members.push(await joinCrew(job, job[OWNERS[index]], options));
    if (index > 0) continue;
    await actions.create(world.members[0], {}, world);
    await syncEnded(world.members[0].phone);
  }
  return world;
}

async function revive(phone) {
  if (phone.device.isDead()) await phone.restart();
}

export async function takeStep(world, step) {
  const member = world.members[step.phone % world.members.length];
  const { phone, link } = member;
  link.setFates(step.fates);
  await revive(phone);
  if (step.killAfter !== null) killAfter(phone, "beforeStatement", step.killAfter);

  await unlessKilled(phone, () => actions[step.action](member, step, world));
  // Uploads, and whatever the sockets set off on other phones, run on into the next steps.
  await Promise.race([syncEnded(phone), link.holdsReply()]);
}

async function syncUntilItWorks({ phone }) {
  for (let round = 0; round < MOST_HEALING_ROUNDS; round++) {
    if (await phone.services.syncInBackground()) return;
  }
  throw new Error("A phone cannot sync though the network has healed");
}

/** Ends every fault. Then each phone sends, and each pulls. Nobody presses Retry. */
export async function heal({ members }) {
  for (const { phone, link } of members) {
    delete phone.faults.beforeStatement;
    link.setFates([]);
    if (!phone.switches.get().signal) phone.switches.set({ signal: true });
    await revive(phone);
    await link.deliverDelayed();
  }
  await Promise.all(members.map(syncUntilItWorks));
  await Promise.all(members.map(syncUntilItWorks));
}
