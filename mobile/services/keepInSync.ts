import type { Alert, Message, ServerFrame } from "@tackline/rules";
import type { Device, Stop } from "../types/device";
import type { Topic } from "./events";
import { putRecords } from "./recordService";
import type { Session } from "./session";

/** Sets off each of a session's workers whenever there is reason to, until stopped. */
export function keepInSync(session: Session, device: Device, token: string): Stop {
  const { database, events, socket, worker, media, announcer } = session;
  const push = device.openPush(socket);

  function reconnect(): void {
    push.register(token);
    void worker.syncAfresh();
    [media.uploads, media.keeper, announcer.news].forEach((loop) => loop.runAfresh());
  }

  function handleSignal(hasSignal: boolean): void {
    events.emit({ type: "signal", hasSignal });
    if (hasSignal) reconnect();
  }

  /** These two kinds are never edited, so they can be stored ahead of the pull that also brings them. */
  function storeEarly(entity: "message" | "alert", record: Message | Alert): void {
    putRecords(database, entity, [record]).then(
      () => events.emit({ type: "changed", topics: [entity] }),
      worker.sync,
    );
  }

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === "nudge") void worker.answerNudge(frame.offer);
    if (frame.type === "message.new") storeEarly("message", frame.message);
  }

  function handleChange(topics: Topic[]): void {
    if (topics.includes("outbox")) media.sendWhatIsNew().catch(media.uploads.run);
    if (topics.includes("document")) void media.keeper.run();
    if (topics.includes("alert") || topics.includes("message")) void announcer.news.run();
  }

  const subscriptions = [
    device.network.onSignal(handleSignal),
    device.lifecycle.onChange((state) => state === "foreground" && reconnect()),
    events.subscribe((event) => event.type === "changed" && handleChange(event.topics)),
    socket.onFrame(handleFrame),
    socket.onOpen(reconnect),
    push.onReceive((alert) => storeEarly("alert", alert)),
  ];
  reconnect();
  return () => subscriptions.forEach((stop) => stop());
}
