import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { paperTheme } from "./constants/paperTheme";
import { commonStyles } from "./constants/styles";
import { DeviceContext } from "./hooks/useDevice";
import { SessionGate } from "./navigation/SessionGate";
import { Toaster } from "./navigation/Toaster";
import { i18n } from "./services/i18n";
import type { AppStore } from "./store";
import type { Device } from "./types/device";

interface Props {
  device: Device;
  store: AppStore;
}

export function App({ device, store }: Props): ReactNode {
  useEffect(() => void device.keepPhonesUpright(), [device]);
  return (
    <GestureHandlerRootView style={commonStyles.fill}>
      <DeviceContext value={device}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaperProvider theme={paperTheme}>
                  <StatusBar style="dark" />
                  <SessionGate />
                  <Toaster />
                </PaperProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
