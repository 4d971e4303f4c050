/** Run it with `process.execPath`. */
export const EXPO_CLI = require.resolve("expo/bin/cli");

/** With these, Expo asks no question and needs no internet. */
export const UNATTENDED_EXPO = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};
