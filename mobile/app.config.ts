import type { ExpoConfig } from "expo/config";
import { withDangerousMod } from "expo/config-plugins";
import { cpSync } from "node:fs";
import path from "node:path";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import ht from "./locales/ht.json";
import pl from "./locales/pl.json";
import pt from "./locales/pt.json";
import uk from "./locales/uk.json";

const translations = { en, es, fr, ht, pl, pt, uk };

const serverUrl = process.env.TACKLINE_SERVER_URL ?? "http://localhost:4000";

// Bundling for a release sets NODE_ENV. Tokens and test results must not travel in the clear.
if (process.env.NODE_ENV === "production" && !serverUrl.startsWith("https://")) {
  throw new Error(
    "A release build talks HTTPS only. Set TACKLINE_SERVER_URL to an https:// address.",
  );
}

const APP_ID = process.env.TACKLINE_APP_ID ?? "com.tackline.app";
const STEEL_BLUE = "#1d5486";

// Notifee has no config plugin, and ships its Android library inside its package.
const NOTIFEE_LIBRARIES = path.join(
  path.dirname(require.resolve("@notifee/react-native/package.json")),
  "android/libs",
);

/** iOS shows these in its permission prompts. Android words its own. */
function permissionTexts({ permission }: Pick<typeof en, "permission">): object {
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: permission.location,
      NSCameraUsageDescription: permission.camera,
      NSMicrophoneUsageDescription: permission.microphone,
      NSPhotoLibraryUsageDescription: permission.photos,
      NSSpeechRecognitionUsageDescription: permission.speech,
      NSFaceIDUsageDescription: permission.faceId,
    },
  };
}

function withNotificationIcon(base: ExpoConfig): ExpoConfig {
  return withDangerousMod(base, [
    "android",
    (modded) => {
      const { projectRoot, platformProjectRoot } = modded.modRequest;
      cpSync(
        path.join(projectRoot, "assets/notification-icon.png"),
        path.join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi/notification_icon.png"),
      );
      return modded;
    },
  ]);
}

const config: ExpoConfig = {
  name: "Tackline",
  slug: "tackline",
  scheme: "tackline",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    Object.entries(translations).map(([language, words]) => [language, permissionTexts(words)]),
  ),
  extra: { serverUrl: serverUrl.replace(/\/+$/, "") },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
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
    ["expo-localization", { supportedLocales: Object.keys(translations) }],
    ["expo-local-authentication", { faceIDPermission: en.permission.faceId }],
    [
      "expo-camera",
      {
        cameraPermission: en.permission.camera,
        microphonePermission: en.permission.microphone,
        barcodeScannerEnabled: false,
      },
    ],
    ["expo-image-picker", { photosPermission: en.permission.photos }],
    ["expo-audio", { enableBackgroundPlayback: false }],
    ["expo-speech-recognition", { speechRecognitionPermission: en.permission.speech }],
    "expo-background-task",
    [
      "expo-build-properties",
      {
        android: {
          extraMavenRepos: [NOTIFEE_LIBRARIES],
          // The PDF viewer brings its own copy of a library that React Native has too.
          packagingOptions: { pickFirst: ["**/libc++_shared.so"] },
        },
      },
    ],
  ],
};

export default withNotificationIcon(config);
