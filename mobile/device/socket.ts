import type { Socket, SocketListeners } from "../types/device";

export function openSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onText(String(event.data));
  // A failure is followed by a close, so that is the only end to report.
  socket.onclose = (event) => listeners.onClose(event.code);
  return socket;
}
