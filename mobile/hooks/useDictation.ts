import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { speechTagOf } from "../services/language";
import { selectHasSignal } from "../store/syncSlice";
import type { DictationProblem } from "../types/media";
import { useDevice } from "./useDevice";
import { useIsOnScreen } from "./useIsOnScreen";
import { useAppSelector } from "./useStore";

interface Dictating {
  isListening: boolean;
  problem: DictationProblem | null;
  toggle(): void;
}

function joined(before: string, phrase: string): string {
  return before === "" || /\s$/.test(before)
    ? before + phrase.trim()
    : `${before} ${phrase.trim()}`;
}

/** Adds what the user says to the end of `text`, word by word. */
export function useDictation(text: string, onText: (text: string) => void): Dictating {
  const { i18n } = useTranslation();
  const { dictation, system } = useDevice();
  const hasSignal = useAppSelector(selectHasSignal);
  const isOnScreen = useIsOnScreen();
  const [isListening, setListening] = useState(false);
  const [problem, setProblem] = useState<DictationProblem | null>(null);
  const [stop, setStop] = useState<() => void>();

  const start = useEffectEvent(() => {
    let settled = text;
    return dictation.start(speechTagOf(i18n.language, system.languageTags()), hasSignal, {
      onPhrase(phrase, isFinal) {
        onText(joined(settled, phrase));
        if (isFinal) settled = joined(settled, phrase);
      },
      onEnd(reason) {
        setListening(false);
        setProblem(reason);
      },
    });
  });

  useEffect(() => {
    if (!isListening) return;
    const starting = start();
    void starting.then((started) => setStop(() => started));
    return () => void starting.then((started) => started());
  }, [isListening]);

  useEffect(() => {
    if (!isOnScreen) stop?.();
  }, [isOnScreen, stop]);

  return {
    isListening,
    problem,
    toggle() {
      setProblem(null);
      setListening(!isListening);
    },
  };
}
