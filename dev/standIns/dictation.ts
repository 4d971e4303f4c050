import type { Dictation } from "../../mobile/types/media";
import type { Switches } from "./switches";

/** Always hears the same words, and like many phones only with signal. */
export function fakeDictation(switches: Switches): Dictation {
  return {
    async start(_languageTag, hasSignal, { onPhrase, onEnd }) {
      const { microphoneAllowed } = switches.get();
      if (!microphoneAllowed || !hasSignal) {
        onEnd(microphoneAllowed ? "unavailable" : "denied");
        return () => undefined;
      }
      onPhrase("Cold joint", false);
      onPhrase("Cold joint at the bridge.", true);
      return () => onEnd(null);
    },
  };
}
