import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Dimensions } from "react-native";

const NARROWEST_TABLET = 600;

/** A phone on its side has no room for the map. Android's manifest cannot spare tablets the lock. */
export async function keepPhonesUpright(): Promise<void> {
  const { width, height } = Dimensions.get("screen");
  if (Math.min(width, height) < NARROWEST_TABLET) await lockAsync(OrientationLock.PORTRAIT_UP);
}
