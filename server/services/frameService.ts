import type { PhoneFrame, ServerFrame } from "@tackline/rules";
import type { Context } from "./context";
import { push } from "./pushService";
import { authenticate } from "./sessionService";

/** A message takes the path of any push, so it is stored once by whichever way it comes. */
export async function answerFrame(
  context: Context,
  token: string,
  frame: PhoneFrame,
): Promise<ServerFrame[]> {
  if (frame.type === "ping") return [{ type: "pong" }];

  const { user } = await authenticate(context, token);
  const { results } = await push(context, user, { sentAt: frame.sentAt, items: [frame.item] });
  return results.map((result) => ({ type: "message.ack", id: frame.item.id, result }));
}
