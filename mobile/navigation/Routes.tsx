import { NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from "@react-navigation/native-stack";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { palette } from "../constants/theme";
import { useDevice } from "../hooks/useDevice";
import { useAppSelector } from "../hooks/useStore";
import { selectDrafts } from "../store/draftSlice";
import type { RouteParams } from "../types/navigation";
import { stackWithDrafts } from "./reopenDrafts";
import { screens } from "./screens";
import { StackHeader } from "./StackHeader";
import { useAlertLinks } from "./useAlertLinks";

const { Navigator, Screen } = createNativeStackNavigator<RouteParams>();

function clearOfTheNotch({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView edges={["left", "right"]} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

/** Each move asks for the header of every screen in the stack, with new `options` and `back` objects. */
function header({ route, navigation, options, back }: NativeStackHeaderProps): ReactNode {
  return (
    <StackHeader
      route={route}
      navigation={navigation}
      title={options.title}
      canGoBack={back !== undefined}
    />
  );
}

/** Mounted once there is a stack to open a link on. */
function AlertLinks(): null {
  useAlertLinks();
  return null;
}

export function Routes(): ReactNode {
  const { t } = useTranslation();
  const drafts = useAppSelector(selectDrafts);
  const [isReady, setReady] = useState(false);
  const { notifier } = useDevice();
  useEffect(() => void notifier.askPermission(), [notifier]);

  return (
    <NavigationContainer initialState={stackWithDrafts(drafts)} onReady={() => setReady(true)}>
      <Navigator screenLayout={clearOfTheNotch} screenOptions={{ header }}>
        {Object.entries(screens).map(([name, [component, title]]) => (
          <Screen
            key={name}
            name={name as keyof RouteParams}
            component={component as ComponentType}
            options={title ? { title: t(title) } : { headerShown: false }}
          />
        ))}
      </Navigator>
      {isReady && <AlertLinks />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
});
