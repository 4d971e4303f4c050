import type { Alert, PhoneFrame, ServerFrame } from "@tackline/rules";
import type { Stop } from "./device";

/** What a tap on an alert or a notification opens. */
export type Link =
  | ({ type: "alert" } & Pick<Alert, "id" | "kind" | "projectId" | "refId">)
  | { type: "thread"; projectId: string; otherId: string | null }
  | { type: "feed" };

/** `urgent` and `messages` make a sound. `quiet` does not. */
export type Channel = "urgent" | "messages" | "quiet";

export interface Notification {
  /** One with the same id is replaced. */
  id: string;
  title: string;
  body: string;
  channel: Channel;
  channelName: string;
  link: Link;
}

export interface Notifier {
  askPermission(): Promise<void>;
  /** False if the user has switched such notifications off. */
  show(notification: Notification): Promise<boolean>;
  clear(): Promise<void>;
  /** Also reports the tap that started the app. */
  onOpen(listener: (link: Link) => void): void;
}

export interface SocketClient {
  /** Connects now, unless it is connected. After that it reconnects by itself. */
  connect(token: string): void;
  /** False if the socket is not open. */
  send(frame: PhoneFrame): boolean;
  onFrame(listener: (frame: ServerFrame) => void): Stop;
  onOpen(listener: () => void): Stop;
  onDrop(listener: () => void): Stop;
  stop(): void;
}

/** How alerts reach the phone as they happen. */
export interface PushGateway {
  /** Tells the server that this phone is the one with this token. */
  register(token: string): void;
  onReceive(handler: (alert: Alert) => void): Stop;
}
