import type { PushItem, PushResult } from "@tackline/rules";
import type { SyncContext } from "./syncWorker";

const ACK_WITHIN_MS = 3000;

/** Null if the socket did not carry it. An ordinary push then does, and the server stores it once. */
export function sendOverSocket(
  { socket, clock }: SyncContext,
  item: PushItem,
): Promise<PushResult | null> {
  const sentAt = new Date(clock.now()).toISOString();
  return new Promise((resolve) => {
    if (!socket.send({ type: "message.send", sentAt, item: { ...item, entity: "message" } }))
      return resolve(null);

    const subscriptions = [
      socket.onFrame(
        (frame) => frame.type === "message.ack" && frame.id === item.id && settle(frame.result),
      ),
      socket.onDrop(() => settle(null)),
      clock.after(ACK_WITHIN_MS, () => settle(null)),
    ];

    function settle(result: PushResult | null): void {
      subscriptions.forEach((stop) => stop());
      resolve(result);
    }
  });
}
