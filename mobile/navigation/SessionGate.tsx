import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { Mark } from "../components/Mark";
import { commonStyles } from "../constants/styles";
import { useLock } from "../hooks/useLock";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { PasscodeSetupScreen } from "../screens/session/PasscodeSetupScreen";
import { SignInScreen } from "../screens/session/SignInScreen";
import { StorageErrorScreen } from "../screens/session/StorageErrorScreen";
import { UnlockScreen } from "../screens/session/UnlockScreen";
import { selectHasPasscode, selectLockState } from "../store/lockSlice";
import { selectPhase, startApp } from "../store/sessionSlice";
import { Routes } from "./Routes";

function BehindTheLock(): ReactNode {
  const hasPasscode = useAppSelector(selectHasPasscode);
  const lock = useAppSelector(selectLockState);
  useLock();

  if (!hasPasscode) return <PasscodeSetupScreen />;
  return (
    <View style={commonStyles.fill}>
      {/* Unlock covers the stack and its dialogs without unmounting them, so a form survives. */}
      <View collapsable={false} aria-hidden={lock !== "open"} style={commonStyles.fill}>
        <Portal.Host>{lock !== "closed" && <Routes />}</Portal.Host>
      </View>
      {lock !== "open" && <UnlockScreen />}
    </View>
  );
}

export function SessionGate(): ReactNode {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectPhase);
  useEffect(() => void dispatch(startApp()), [dispatch]);

  if (phase === "signedIn") return <BehindTheLock />;
  if (phase === "signedOut") return <SignInScreen />;
  if (phase === "unopened") return <StorageErrorScreen />;
  return (
    <View style={[commonStyles.cover, styles.splash]}>
      <Mark size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { alignItems: "center", justifyContent: "center" },
});
