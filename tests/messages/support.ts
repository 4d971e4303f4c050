import { HEARTBEAT_MS } from "@tackline/rules";
import {
  loadMessages,
  loadThreads,
  markRead,
  selectMessages,
  selectUnreadMessages,
  sendMessage,
} from "../../mobile/store/messageSlice";
import { crewPhone, syncEverything, teammateOf } from "../faults/support/crew";
import { syncEnded } from "../faults/support/network";

function threadWith({ job }, other) {
  return { projectId: job.projectId, otherId: other?.id ?? null };
}

/** To the project's channel, or to one person. */
export function say(phone, text, other, photo) {
  return phone.dispatch(sendMessage(threadWith(phone, other), text, photo));
}

async function messagesOn(phone, other) {
  await phone.dispatch(loadMessages({ ...threadWith(phone, other), limit: 50 }));
  return phone.select(selectMessages, threadWith(phone, other));
}

/** From the top of the screen down. */
export async function textsOn(phone, other) {
  return (await messagesOn(phone, other)).map(({ text }) => text).reverse();
}

export async function readThread(phone, other) {
  const [newest] = await messagesOn(phone, other);
  await phone.dispatch(markRead({ ...threadWith(phone, other), seq: newest.seq }));
}

export async function unreadOn(phone) {
  await phone.dispatch(loadThreads(phone.job.projectId));
  return phone.select(selectUnreadMessages, phone.job.projectId);
}

export function nextFrame(phone, type) {
  const { socket } = phone.services.session();
  return new Promise((resolve) => socket.onFrame((frame) => frame.type === type && resolve(frame)));
}

export function socketOpened(phone) {
  return new Promise((resolve) => phone.services.session().socket.onOpen(resolve));
}

/** For a phone that has had no socket: lets it give up on its first try, and succeed at the next. */
export function letSocketThrough(phone) {
  phone.faults.blocksSockets = false;
  phone.clock.advance(HEARTBEAT_MS);
  phone.clock.advance(250);
  return socketOpened(phone);
}

/** A crew member's phone whose socket is open, and whose sync is at rest. */
export async function connectedPhone(server) {
  const phone = await crewPhone(server);
  await letSocketThrough(phone);
  await syncEnded(phone);
  return phone;
}

export async function crewAndForeman(server) {
  const crew = await crewPhone(server);
  return { job: crew.job, crew, foreman: await teammateOf(crew, "foreman") };
}

/** Resolves once the receiver has all that the sender saved, and has notified of it. */
export async function deliver(sender, receiver) {
  await syncEverything(sender);
  await syncEverything(receiver);
}

/** Each notification as `channel: body`, in alphabetical order. Only `quiet` makes no sound. */
export function trayOf({ notifier }) {
  const shown = notifier.tray();
  return shown.map(({ channel, body }) => `${channel}: ${body}`).sort();
}
