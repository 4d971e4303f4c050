import axios from "axios";
import type { Network } from "../../mobile/types/device";
import type { Switches } from "./switches";

const ABNORMAL_CLOSE = 1006;

export interface Link extends Omit<Network, "onSignal"> {
  gzip(body: string): Promise<ArrayBuffer | Uint8Array>;
}

/** A real connection that the signal switch can cut, and that compresses as a phone's does. */
export function switchedNetwork(real: Link, switches: Switches): Network {
  function requireSignal(): void {
    if (!switches.get().signal) throw new Error("No signal");
  }

  return {
    serverUrl: real.serverUrl,

    async httpAdapter(config) {
      requireSignal();
      const isToBeZipped = config.headers.get("Content-Encoding") === "gzip";
      const data = isToBeZipped ? await real.gzip(config.data) : config.data;
      const response = await axios.getAdapter(real.httpAdapter)({ ...config, data });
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
