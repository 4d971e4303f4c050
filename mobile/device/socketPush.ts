import type { PushGateway, SocketClient } from "../types/notifications";

/** Push with no hosted service: the server's own socket carries the alerts. */
export function socketPush(socket: SocketClient): PushGateway {
  return {
    register: socket.connect,
    onReceive: (handler) =>
      socket.onFrame((frame) => frame.type === "alert.new" && handler(frame.alert)),
  };
}
