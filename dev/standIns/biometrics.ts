import type { Biometrics } from "../../mobile/types/device";
import type { Switches } from "./switches";

export function fakeBiometrics(switches: Switches): Biometrics & { prompts: string[] } {
  const prompts: string[] = [];
  return {
    prompts,
    isAvailable: async () => switches.get().hasBiometrics,
    async prompt(message) {
      prompts.push(message);
      return switches.get().biometricsMatch;
    },
  };
}
