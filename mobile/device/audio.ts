import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import type { Audio, Recording } from "../types/media";
import { ensurePermission } from "./permission";
import { playAudio } from "./playAudio";

const { ios, android, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;

// AAC in m4a on both systems, at a rate for speech: five minutes come to under 2 MB.
const SPEECH = {
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: 48_000,
  ...(Platform.OS === "ios" ? ios : android),
};

const AWAKE_TAG = "recording";

async function record(): Promise<Recording> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const recorder = new AudioModule.AudioRecorder(SPEECH);
  await recorder.prepareToRecordAsync();
  recorder.record();
  // A screen that goes to sleep would end a hands-free recording.
  await activateKeepAwakeAsync(AWAKE_TAG);

  return {
    elapsedMs() {
      const { isRecording, durationMillis } = recorder.getStatus();
      return isRecording ? durationMillis : null;
    },

    async stop() {
      const { uri } = recorder;
      try {
        await recorder.stop();
        if (!uri) throw new Error("The recorder made no file");
        return uri;
      } finally {
        recorder.release();
        // With the app in the background these can fail, and the recording must still be kept.
        await Promise.allSettled([
          deactivateKeepAwake(AWAKE_TAG),
          setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
        ]);
      }
    },
  };
}

export const audio: Audio = {
  askMicrophonePermission: () =>
    ensurePermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  record,
  play: playAudio,
};
