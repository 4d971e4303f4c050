import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { dictation } from "./dictation";

jest.mock("expo-speech-recognition", () => ({ ExpoSpeechRecognitionModule: {} }));

/** Dictates on a phone whose recognizer stops at once, and resolves to the problem reported. */
function problemOn({ error, hasSignal = true, isOnDevice = true, granted = true }) {
  const listeners = {};
  Object.assign(recognizer, {
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => isOnDevice,
    getPermissionsAsync: async () => ({ granted: false }),
    requestPermissionsAsync: async () => ({ granted }),
    addListener(event, listener) {
      listeners[event] = listener;
      return { remove() {} };
    },
    start() {
      if (error) listeners.error({ error });
      listeners.end();
    },
  });
  return new Promise((onEnd) => dictation.start("ht-HT", hasSignal, { onEnd }));
}

test.each([
  ["silence", { error: "no-speech" }, null],
  ["no signal, with a model on the phone", { hasSignal: false }, null],
  ["no signal and no model", { hasSignal: false, isOnDevice: false }, "unavailable"],
  ["a language that the phone lacks", { error: "language-not-supported" }, "unavailable"],
  ["a refused permission", { granted: false }, "denied"],
])("%s ends dictation as it should", async (_, phone, problem) => {
  expect(await problemOn(phone)).toBe(problem);
});
