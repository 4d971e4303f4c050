import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";
import { commonStyles } from "../constants/styles";
import { COLUMN_WIDTH, corners, palette } from "../constants/theme";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { selectToast, toastDismissed } from "../store/toastSlice";

const DURATIONS_MS = { success: 3000, error: 7000 };

/** Over the top bar, clear of the keyboard, the main action and the map's readout. */
export function Toaster(): ReactNode {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const { top } = useSafeAreaInsets();
  if (!toast) return null;

  const isError = toast.tone === "error";
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Snackbar
        key={toast.text}
        testID="toast"
        visible
        duration={DURATIONS_MS[toast.tone]}
        onDismiss={() => dispatch(toastDismissed())}
        wrapperStyle={[styles.wrapper, { top }]}
        style={[styles.toast, isError && styles.error]}
      >
        <View style={commonStyles.row}>
          <Icon name={isError ? "alert-circle" : "check-circle"} colour="surface" />
          <AppText colour="surface" bold>
            {toast.text}
          </AppText>
        </View>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
  wrapper: { bottom: "auto", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  toast: { backgroundColor: palette.ink, borderRadius: corners.card },
  error: { backgroundColor: palette.fail },
});
