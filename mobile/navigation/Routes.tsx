import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { palette } from "../constants/theme";
import { useAppSelector } from "../hooks/useStore";
import { AlignmentSetupScreen } from "../screens/alignment/AlignmentSetupScreen";
import { ProjectMapScreen } from "../screens/map/ProjectMapScreen";
import { CoreFormScreen } from "../screens/pins/CoreFormScreen";
import { GaugeFormScreen } from "../screens/pins/GaugeFormScreen";
import { PinDetailScreen } from "../screens/pins/PinDetailScreen";
import { PoiFormScreen } from "../screens/pins/PoiFormScreen";
import { ProjectsScreen } from "../screens/ProjectsScreen";
import { selectDrafts } from "../store/draftSlice";
import type { RouteParams } from "../types/navigation";
import { stackWithDrafts } from "./reopenDrafts";
import { StackHeader } from "./StackHeader";

const Stack = createNativeStackNavigator<RouteParams>();

function clearOfTheNotch({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView edges={["left", "right"]} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

export function Routes(): ReactNode {
  const { t } = useTranslation();
  const drafts = useAppSelector(selectDrafts);
  return (
    <NavigationContainer initialState={stackWithDrafts(drafts)}>
      <Stack.Navigator
        screenLayout={clearOfTheNotch}
        screenOptions={{ header: (props) => <StackHeader {...props} /> }}
      >
        <Stack.Screen
          name="ProjectsScreen"
          component={ProjectsScreen}
          options={{ title: t("projects.title") }}
        />
        <Stack.Screen
          name="ProjectMapScreen"
          component={ProjectMapScreen}
          options={{ title: t("map.title") }}
        />
        <Stack.Screen
          name="AlignmentSetupScreen"
          component={AlignmentSetupScreen}
          options={{ title: t("alignment.title") }}
        />
        <Stack.Screen
          name="PinDetailScreen"
          component={PinDetailScreen}
          options={{ title: t("pin.title") }}
        />
        <Stack.Screen
          name="PoiFormScreen"
          component={PoiFormScreen}
          options={{ title: t("poi.title") }}
        />
        <Stack.Screen
          name="GaugeFormScreen"
          component={GaugeFormScreen}
          options={{ title: t("gauge.title") }}
        />
        <Stack.Screen
          name="CoreFormScreen"
          component={CoreFormScreen}
          options={{ title: t("core.title") }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
});
