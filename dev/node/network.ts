import { promisify } from "node:util";
import { gzip } from "node:zlib";
import WebSocket from "ws";
import type { Link } from "../standIns/network";

export function nodeNetwork(serverUrl: string): Link {
  return {
    serverUrl,
    httpAdapter: "http",
    gzip: promisify(gzip),
    openSocket(url, listeners) {
      const socket = new WebSocket(url);
      socket.on("open", listeners.onOpen);
      socket.on("message", (data) => listeners.onText(data.toString()));
      socket.on("close", listeners.onClose);
      // A close follows every error, and reports it.
      socket.on("error", () => undefined);
      return { send: (text) => socket.send(text), close: () => socket.terminate() };
    },
  };
}
