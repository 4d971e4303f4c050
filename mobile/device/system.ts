import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { Linking } from "react-native";
import type { System } from "../types/device";

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const system: System = {
  languageTags: () => getLocales().map((locale) => locale.languageTag),
  usesMetric: () => ["metric", "uk"].includes(getLocales()[0].measurementSystem ?? "us"),
  timeZone: () => getCalendars()[0].timeZone ?? "UTC",
  openSettings: () => Linking.openSettings(),
  // Many tablets cannot vibrate, and a save is no less saved for that.
  buzz: (outcome) => void notificationAsync(FEEDBACK[outcome]).catch(() => undefined),
};
