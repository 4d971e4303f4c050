import type { Alert } from "@tackline/rules";
import { socketPush } from "../../mobile/device/socketPush";
import { createEmitter } from "../../mobile/services/emitter";
import type { Device } from "../../mobile/types/device";

export interface FakePush {
  open: Device["openPush"];
  /** Delivers an alert that no server raised. */
  emit(alert: Alert): void;
}

/** The real gateway, with alerts on demand besides. */
export function fakePush(): FakePush {
  const onDemand = createEmitter<Alert>();
  return {
    emit: onDemand.emit,
    open(socket) {
      const real = socketPush(socket);
      return {
        register: real.register,
        onReceive(handler) {
          const subscriptions = [real.onReceive(handler), onDemand.subscribe(handler)];
          return () => subscriptions.forEach((stop) => stop());
        },
      };
    },
  };
}
