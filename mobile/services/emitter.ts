import type { Stop } from "../types/device";

export interface Emitter<T> {
  emit(value: T): void;
  subscribe(listener: (value: T) => void): Stop;
}

export function createEmitter<T>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
