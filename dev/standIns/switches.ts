import type { GpsFix } from "@tackline/rules";
import { createEmitter } from "../../mobile/services/emitter";
import type { Stop } from "../../mobile/types/device";

/** The world around a phone, as the dev panel or a test sets it. */
export interface Conditions {
  signal: boolean;
  inForeground: boolean;
  locationAllowed: boolean;
  cameraAllowed: boolean;
  microphoneAllowed: boolean;
  notificationsAllowed: boolean;
  hasBiometrics: boolean;
  biometricsMatch: boolean;
  inACall: boolean;
  gps: Omit<GpsFix, "takenAt"> | null;
}

export interface Switches {
  get(): Conditions;
  set(changes: Partial<Conditions>): void;
  subscribe(listener: (changes: Partial<Conditions>) => void): Stop;
}

const USUAL: Conditions = {
  signal: true,
  inForeground: true,
  locationAllowed: true,
  cameraAllowed: true,
  microphoneAllowed: true,
  notificationsAllowed: true,
  hasBiometrics: true,
  biometricsMatch: true,
  inACall: false,
  gps: null,
};

export function createSwitches(start: Partial<Conditions> = {}): Switches {
  const { emit, subscribe } = createEmitter<Partial<Conditions>>();
  let conditions = { ...USUAL, ...start };
  return {
    get: () => conditions,
    set(changes) {
      conditions = { ...conditions, ...changes };
      emit(changes);
    },
    subscribe,
  };
}
