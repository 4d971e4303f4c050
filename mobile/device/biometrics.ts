import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from "expo-local-authentication";
import type { Biometrics } from "../types/device";

export const biometrics: Biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),

  async prompt(promptMessage, cancelLabel) {
    // With the fallback on, the phone's own passcode would stand in for the app's.
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel,
      disableDeviceFallback: true,
      fallbackLabel: "",
    });
    return success;
  },
};
