import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification as Shown,
} from "@notifee/react-native";
import { Platform } from "react-native";
import { palette } from "../constants/theme";
import type { Channel, Notifier } from "../types/notifications";
import { ensurePermission } from "./permission";

const IMPORTANCE: Record<Channel, AndroidImportance> = {
  urgent: AndroidImportance.HIGH,
  messages: AndroidImportance.DEFAULT,
  quiet: AndroidImportance.LOW,
};

/** On Android, Notifee reads a title or a body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;
}

async function checkPermission(): Promise<{ granted: boolean }> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return { granted: authorizationStatus >= AuthorizationStatus.AUTHORIZED };
}

export const notifier: Notifier = {
  async askPermission() {
    await ensurePermission(checkPermission, () =>
      notifee.requestPermission().then(checkPermission),
    );
  },

  async show({ id, title, body, channel, channelName, link }) {
    if (!(await checkPermission()).granted) return false;

    const isQuiet = channel === "quiet";
    // Notifee refuses a `sound` that is present and undefined.
    const sound = isQuiet ? {} : { sound: "default" };
    await notifee.createChannel({
      id: channel,
      name: channelName,
      importance: IMPORTANCE[channel],
      vibration: !isQuiet,
      ...sound,
    });
    await notifee.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: { link: JSON.stringify(link) },
      android: {
        channelId: channel,
        smallIcon: "notification_icon",
        color: palette.action,
        pressAction: { id: "default" },
      },
      ios: {
        ...sound,
        threadId: channel,
        interruptionLevel: isQuiet ? "passive" : "active",
        foregroundPresentationOptions: { banner: !isQuiet, sound: !isQuiet, list: true },
      },
    });
    return !(await notifee.isChannelBlocked(channel));
  },

  clear: () => notifee.cancelAllNotifications(),

  onOpen(listener) {
    function open(notification: Shown | undefined): void {
      const link = notification?.data?.link;
      if (typeof link === "string") listener(JSON.parse(link));
    }

    async function handleEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.PRESS) open(detail.notification);
    }

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS reports the tap that started the app as a press too.
    if (Platform.OS === "android")
      void notifee.getInitialNotification().then((initial) => open(initial?.notification));
  },
};
