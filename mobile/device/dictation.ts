import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import type { Dictation, DictationProblem } from "../types/media";
import { ensurePermission } from "./permission";

// Silence, or a call coming in, ends a dictation and says nothing against the next one.
const HARMLESS_ERRORS = ["aborted", "interrupted", "no-speech", "speech-timeout"];

async function problemBeforeStart(hasSignal: boolean): Promise<DictationProblem | null> {
  if (!recognizer.isRecognitionAvailable()) return "unavailable";
  if (!hasSignal && !recognizer.supportsOnDeviceRecognition()) return "unavailable";
  const isAllowed = await ensurePermission(
    () => recognizer.getPermissionsAsync(),
    () => recognizer.requestPermissionsAsync(),
  );
  return isAllowed ? null : "denied";
}

export const dictation: Dictation = {
  async start(lang, hasSignal, { onPhrase, onEnd }) {
    let problem = await problemBeforeStart(hasSignal);
    if (problem) {
      onEnd(problem);
      return () => undefined;
    }

    let isFinishing = false;
    // No list tells which languages work offline, so it tries, and an error gives the answer.
    const subscriptions = [
      recognizer.addListener("result", ({ results, isFinal }) =>
        onPhrase(results[0]?.transcript ?? "", isFinal),
      ),
      recognizer.addListener("error", ({ error }) => {
        if (isFinishing || HARMLESS_ERRORS.includes(error)) return;
        problem = error === "not-allowed" ? "denied" : "unavailable";
      }),
      recognizer.addListener("end", () => {
        subscriptions.forEach((subscription) => subscription.remove());
        onEnd(problem);
      }),
    ];
    recognizer.start({
      lang,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      requiresOnDeviceRecognition: !hasSignal,
    });

    return () => {
      isFinishing = true;
      recognizer.stop();
    };
  },
};
