import { AppState } from "react-native";
import type { Lifecycle } from "../types/device";

export const lifecycle: Lifecycle = {
  onChange(listener) {
    // iOS is `inactive` under Face ID or a permission prompt, which is not being away.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") listener("background");
      if (state === "active") listener("foreground");
    });
    return () => subscription.remove();
  },
};
