import {
  loadConflicts,
  loadUnsentWork,
  selectConflicts,
  selectUnsentWork,
} from "../../../mobile/store/outboxSlice";
import { createJob } from "../../support/company";
import { signedInPhone } from "../../support/phone";

/** A new job with a crew member's phone. It has no socket, so it syncs only when it has reason to. */
export async function crewPhone(server, options) {
  const job = await createJob(server);
  return signedInPhone(job, job.crew, { socket: false, ...options });
}

export function teammateOf({ job }, person, options) {
  return signedInPhone(job, job[person], { socket: false, ...options });
}

/** A crew member's phone and the foreman's, which both hold the crew member's reading. */
export async function sharedReading(server) {
  const crew = await crewPhone(server);
  const { id } = await crew.saveReading();
  await crew.sync();
  return { job: crew.job, crew, foreman: await teammateOf(crew, "foreman"), id };
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.regainSignal();
}

/** Records, notifications, receipts and files. */
export function syncEverything(phone) {
  return phone.services.syncInBackground();
}

export async function conflictsOn(phone) {
  await phone.dispatch(loadConflicts());
  return phone.select(selectConflicts);
}

/** As the outbox screen lists it. */
export async function unsentOn(phone) {
  await phone.dispatch(loadUnsentWork());
  return phone.select(selectUnsentWork);
}
