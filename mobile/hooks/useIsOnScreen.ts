import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { selectLockState } from "../store/lockSlice";
import { useDevice } from "./useDevice";
import { useAppSelector } from "./useStore";

/** Whether the user can see this screen: it is on top, unlocked, and the app is in front. */
export function useIsOnScreen(): boolean {
  const { lifecycle } = useDevice();
  const isFocused = useIsFocused();
  const isUnlocked = useAppSelector(selectLockState) === "open";
  const [isInFront, setInFront] = useState(true);
  useEffect(() => lifecycle.onChange((state) => setInFront(state === "foreground")), [lifecycle]);
  return isFocused && isUnlocked && isInFront;
}
