import WebSocket from "ws";
import type { Network } from "../../mobile/types/device";

export function nodeNetwork(serverUrl: string): Omit<Network, "onSignal"> {
  return {
    serverUrl,
    httpAdapter: "http",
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
