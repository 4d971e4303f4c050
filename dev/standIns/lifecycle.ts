import type { Lifecycle } from "../../mobile/types/device";
import type { Switches } from "./switches";

export function fakeLifecycle(switches: Switches): Lifecycle {
  return {
    onChange: (listener) =>
      switches.subscribe(({ inForeground }) => {
        if (inForeground !== undefined) listener(inForeground ? "foreground" : "background");
      }),
  };
}
