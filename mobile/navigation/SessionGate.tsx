import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { Mark } from "../components/Mark";
import { palette } from "../constants/theme";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { SignInScreen } from "../screens/session/SignInScreen";
import { StorageErrorScreen } from "../screens/session/StorageErrorScreen";
import { selectPhase, startApp } from "../store/sessionSlice";
import { Routes } from "./Routes";

export function SessionGate(): ReactNode {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectPhase);
  useEffect(() => void dispatch(startApp()), [dispatch]);

  if (phase === "starting")
    return (
      <View style={styles.splash}>
        <Mark size={120} />
      </View>
    );
  if (phase === "unopened") return <StorageErrorScreen />;
  if (phase === "signedOut") return <SignInScreen />;
  return (
    <Portal.Host>
      <Routes />
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.surface,
  },
});
