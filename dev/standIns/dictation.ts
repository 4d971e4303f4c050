import type { Dictation } from "../../mobile/types/media";
import type { Switches } from "./switches";

/** Always hears the same words, and like many phones only with signal. */
export function fakeDictation(switches: Switches): Dictation {
  return {
    async start(_languageTag, hasSignal, { onPhrase, onEnd }) {
      const problem = switches.get().microphoneAllowed
        ? hasSignal
          ? null
          : "unavailable"
        : "denied";
      if (problem) {
        onEnd(problem);
        return () => undefined;
      }
      onPhrase("Cold joint", false);
      onPhrase("Cold joint at the bridge.", true);
      return () => onEnd(null);
    },
  };
}
