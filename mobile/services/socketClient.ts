import {
  HEARTBEAT_MS,
  SIGNED_OUT_CLOSE_CODE,
  type PhoneFrame,
  type ServerFrame,
} from "@tackline/rules";
import type { Device, Socket, Stop } from "../types/device";
import type { SocketClient } from "../types/notifications";
import { createEmitter } from "./emitter";

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 30_000;

export function createSocketClient(
  { network, clock }: Device,
  onTokenRefused: () => void,
): SocketClient {
  const frames = createEmitter<ServerFrame>();
  const openings = createEmitter<void>();
  const drops = createEmitter<void>();
  let url = "";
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
    drops.emit();
  }

  function reconnectLater(): void {
    stop();
    // Random, so that the phones of a restarted server do not all return in the same instant.
    const delayMs =
      Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
    failures += 1;
    stopTimer = clock.after(delayMs, open);
  }

  /** Android's socket never notices a dead link, so silence for a whole beat counts as a drop. */
  function beat(): void {
    if (!hasHeard) return reconnectLater();
    hasHeard = false;
    send({ type: "ping" });
    stopTimer = clock.after(HEARTBEAT_MS, beat);
  }

  function open(): void {
    stop();
    hasHeard = false;
    stopTimer = clock.after(HEARTBEAT_MS, beat);
    const opened: Socket = network.openSocket(url, {
      onOpen() {
        if (socket !== opened) return;
        isOpen = true;
        hasHeard = true;
        openings.emit();
      },
      onText(text) {
        if (socket !== opened) return;
        hasHeard = true;
        failures = 0;
        frames.emit(JSON.parse(text));
      },
      onClose(code) {
        if (socket !== opened) return;
        reconnectLater();
        if (code === SIGNED_OUT_CLOSE_CODE) onTokenRefused();
      },
    });
    socket = opened;
  }

  function connect(token: string): void {
    url = `${network.serverUrl.replace(/^http/, "ws")}/ws?token=${token}`;
    if (!isOpen) open();
  }

  return {
    connect,
    send,
    stop,
    onFrame: frames.subscribe,
    onOpen: openings.subscribe,
    onDrop: drops.subscribe,
  };
}
