import axios from "axios";
import type { Network } from "../../mobile/types/device";
import type { Switches } from "./switches";

const ABNORMAL_CLOSE = 1006;

/** A real connection that the signal switch can cut. */
export function switchedNetwork(real: Omit<Network, "onSignal">, switches: Switches): Network {
  function requireSignal(): void {
    if (!switches.get().signal) throw new Error("No signal");
  }

  return {
    serverUrl: real.serverUrl,

    async httpAdapter(config) {
      requireSignal();
      const response = await axios.getAdapter(real.httpAdapter)(config);
      requireSignal();
      return response;
    },

    openSocket(url, listeners) {
      if (!switches.get().signal) {
        queueMicrotask(() => listeners.onClose(ABNORMAL_CLOSE));
        return { send: () => undefined, close: () => undefined };
      }
      const stop = switches.subscribe(
        ({ signal }) => signal === false && listeners.onClose(ABNORMAL_CLOSE),
      );
      return real.openSocket(url, {
        ...listeners,
        onClose(code) {
          stop();
          listeners.onClose(code);
        },
      });
    },

    onSignal: (listener) =>
      switches.subscribe(({ signal }) => signal !== undefined && listener(signal)),
  };
}
