import * as ExpoLocation from "expo-location";
import type { Location } from "../types/device";
import { ensurePermission } from "./permission";

// The default accuracy is about 100 m: a whole station out.
const OPTIONS = {
  accuracy: ExpoLocation.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

export const location: Location = {
  askPermission: () =>
    ensurePermission(
      ExpoLocation.getForegroundPermissionsAsync,
      ExpoLocation.requestForegroundPermissionsAsync,
    ),
  hasPermission: async () =>
    (await ExpoLocation.getForegroundPermissionsAsync()).granted &&
    ExpoLocation.hasServicesEnabledAsync(),

  async watch(listener) {
    const subscription = await ExpoLocation.watchPositionAsync(OPTIONS, ({ coords, timestamp }) => {
      // For an unknown accuracy, Android gives 0 and iOS a negative number.
      const accuracyMetres =
        coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
      listener({ lat: coords.latitude, lon: coords.longitude, accuracyMetres, takenAt: timestamp });
    });
    return () => subscription.remove();
  },
};
