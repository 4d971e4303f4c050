import {
  HEARTBEAT_MS,
  SIGNED_OUT_CLOSE_CODE,
  type PhoneFrame,
  type ServerFrame,
} from "@tackline/rules";
import type { Device, Socket, Stop } from "../types/device";
import type { Credentials } from "./api";

export interface SocketHandlers {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
}

export interface SocketClient {
  /** Connects now, unless it is connected. After that it reconnects by itself. */
  connect(): void;
  /** False if the socket is not open. */
  send(frame: PhoneFrame): boolean;
  stop(): void;
}

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 30_000;

export function createSocketClient(
  { network, clock }: Device,
  credentials: Credentials,
  handlers: SocketHandlers,
): SocketClient {
  const url = `${network.serverUrl.replace(/^http/, "ws")}/ws?token=${credentials.token}`;
  let socket: Socket | null = null;
  let isOpen = false;
  let hasHeard = false;
  let failures = 0;
  let stopTimer: Stop | undefined;

  function send(frame: PhoneFrame): boolean {
    if (isOpen) socket?.send(JSON.stringify(frame));
    return isOpen;
  }

  function stop(): void {
    const closing = socket;
    stopTimer?.();
    socket = null;
    isOpen = false;
    closing?.close();
  }

  function reconnectLater(): void {
    stop();
    // Random, so that the phones of a restarted server do not all return in the same instant.
    const delayMs =
      Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
    failures += 1;
    stopTimer = clock.after(delayMs, connect);
  }

  /** Android's socket never notices a dead link, so silence for a whole beat counts as a drop. */
  function beat(): void {
    if (!hasHeard) return reconnectLater();
    hasHeard = false;
    send({ type: "ping" });
    stopTimer = clock.after(HEARTBEAT_MS, beat);
  }

  function connect(): void {
    if (isOpen) return;
    stop();
    hasHeard = false;
    stopTimer = clock.after(HEARTBEAT_MS, beat);
    const opened: Socket = network.openSocket(url, {
      onOpen() {
        if (socket !== opened) return;
        isOpen = true;
        hasHeard = true;
        handlers.onOpen();
      },
      onText(text) {
        if (socket !== opened) return;
        hasHeard = true;
        failures = 0;
        handlers.onFrame(JSON.parse(text));
      },
      onClose(code) {
        if (socket !== opened) return;
        reconnectLater();
        if (code === SIGNED_OUT_CLOSE_CODE) credentials.onRefused();
      },
    });
    socket = opened;
  }

  return { connect, send, stop };
}
