import { once } from "node:events";
import WebSocket from "ws";
import { afterThisTest } from "../../support/cleanUp";

/** An open socket that keeps every frame it hears. Rejects if the server turns it away. */
export async function openSocket({ url, token }, path = "/ws") {
  const socket = new WebSocket(`${url.replace("http", "ws")}${path}?token=${token}`);
  const frames = [];
  socket.on("message", (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.once("close", resolve));
  await once(socket, "open");
  afterThisTest(() => socket.terminate());

  const heard = (type) => frames.filter((frame) => frame.type === type);
  const send = (frame) => socket.send(JSON.stringify(frame));

  /** Resolves to the frames of a type, once there are `count` of them. */
  async function hear(type, count = 1) {
    while (heard(type).length < count) await once(socket, "message");
    return heard(type);
  }

  return {
    /** Resolves to the close code. */
    closed,
    heard,
    hear,
    send,
    sendMessage: (item) => send({ type: "message.send", sentAt: new Date().toISOString(), item }),
  };
}
