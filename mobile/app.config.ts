import type { ExpoConfig } from "expo/config";
import en from "./locales/en.json";

const serverUrl = process.env.TACKLINE_SERVER_URL;
if (!serverUrl) throw new Error("Set TACKLINE_SERVER_URL to the address of your Tackline server.");

const APP_ID = process.env.TACKLINE_APP_ID ?? "com.tackline.app";
const STEEL_BLUE = "#1d5486";

const config: ExpoConfig = {
  name: "Tackline",
  slug: "tackline",
  scheme: "tackline",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  extra: { serverUrl: serverUrl.replace(/\/+$/, "") },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
  },
  android: {
    package: APP_ID,
    // A backup would carry the databases to a phone that lacks their keys.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: STEEL_BLUE,
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 120, backgroundColor: "#ffffff" },
    ],
    ["expo-sqlite", { useSQLCipher: true }],
    ["expo-secure-store", { configureAndroidBackup: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: en.permission.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    "expo-localization",
  ],
};

export default config;
