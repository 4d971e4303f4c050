import { createEmitter } from "../../mobile/services/emitter";
import type { Stop } from "../../mobile/types/device";
import type { Link, Notification, Notifier } from "../../mobile/types/notifications";
import type { Switches } from "./switches";

export interface FakeNotifier extends Notifier {
  tray(): Notification[];
  tap(notification: Notification): void;
  subscribe(listener: () => void): Stop;
}

/** The phone's notification tray, which outlives the app. */
export function fakeNotifier(switches: Switches): FakeNotifier {
  const changes = createEmitter<void>();
  let shown: Notification[] = [];
  let open: ((link: Link) => void) | undefined;

  function setTray(notifications: Notification[]): void {
    shown = notifications;
    changes.emit();
  }

  return {
    askPermission: async () => undefined,
    async show(notification) {
      if (!switches.get().notificationsAllowed) return false;
      setTray([...shown.filter(({ id }) => id !== notification.id), notification]);
      return true;
    },
    clear: async () => setTray([]),
    onOpen(listener) {
      open = listener;
    },
    tray: () => shown,
    tap(notification) {
      setTray(shown.filter((other) => other !== notification));
      open?.(notification.link);
    },
    subscribe: changes.subscribe,
  };
}
