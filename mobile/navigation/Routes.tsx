import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ParseKeys } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { palette } from "../constants/theme";
import { useDevice } from "../hooks/useDevice";
import { useAppSelector } from "../hooks/useStore";
import { AdminScreen } from "../screens/admin/AdminScreen";
import { InviteScreen } from "../screens/admin/InviteScreen";
import { MembersScreen } from "../screens/admin/MembersScreen";
import { PersonScreen } from "../screens/admin/PersonScreen";
import { ProjectFormScreen } from "../screens/admin/ProjectFormScreen";
import { AlertsScreen } from "../screens/AlertsScreen";
import { AlignmentSetupScreen } from "../screens/alignment/AlignmentSetupScreen";
import { DocumentFormScreen } from "../screens/documents/DocumentFormScreen";
import { DocumentScreen } from "../screens/documents/DocumentScreen";
import { DocumentsScreen } from "../screens/documents/DocumentsScreen";
import { ProjectMapScreen } from "../screens/map/ProjectMapScreen";
import { MessagesScreen } from "../screens/messages/MessagesScreen";
import { ThreadScreen } from "../screens/messages/ThreadScreen";
import { NoteEditorScreen } from "../screens/notes/NoteEditorScreen";
import { NotesScreen } from "../screens/notes/NotesScreen";
import { CameraScreen } from "../screens/photos/CameraScreen";
import { CaptureScreen } from "../screens/photos/CaptureScreen";
import { GalleryScreen } from "../screens/photos/GalleryScreen";
import { PhotoScreen } from "../screens/photos/PhotoScreen";
import { CoreFormScreen } from "../screens/pins/CoreFormScreen";
import { GaugeFormScreen } from "../screens/pins/GaugeFormScreen";
import { PinDetailScreen } from "../screens/pins/PinDetailScreen";
import { PoiFormScreen } from "../screens/pins/PoiFormScreen";
import { ProjectsScreen } from "../screens/ProjectsScreen";
import { DailyReportScreen } from "../screens/quality/DailyReportScreen";
import { MixesScreen } from "../screens/quality/MixesScreen";
import { MixFormScreen } from "../screens/quality/MixFormScreen";
import { ShiftFormScreen } from "../screens/quality/ShiftFormScreen";
import { TestsScreen } from "../screens/quality/TestsScreen";
import { ChangePasscodeScreen } from "../screens/settings/ChangePasscodeScreen";
import { ConflictScreen } from "../screens/settings/ConflictScreen";
import { OutboxScreen } from "../screens/settings/OutboxScreen";
import { PasswordScreen } from "../screens/settings/PasswordScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { selectDrafts } from "../store/draftSlice";
import type { RouteParams } from "../types/navigation";
import { stackWithDrafts } from "./reopenDrafts";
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

/** Inside the navigator, where there is a stack to open a link on. */
function FollowingLinks({ children }: { children: ReactNode }): ReactNode {
  useAlertLinks();
  return children;
}

export function Routes(): ReactNode {
  const { t } = useTranslation();
  const drafts = useAppSelector(selectDrafts);
  const { notifier } = useDevice();
  useEffect(() => void notifier.askPermission(), [notifier]);

  function titled(key: ParseKeys): { title: string } {
    return { title: t(key) };
  }
  return (
    <NavigationContainer initialState={stackWithDrafts(drafts)}>
      <Navigator
        layout={({ children }) => <FollowingLinks>{children}</FollowingLinks>}
        screenLayout={clearOfTheNotch}
        screenOptions={{ header: (props) => <StackHeader {...props} /> }}
      >
        <Screen
          name="ProjectsScreen"
          component={ProjectsScreen}
          options={titled("projects.title")}
        />
        <Screen
          name="ProjectMapScreen"
          component={ProjectMapScreen}
          options={titled("map.title")}
        />
        <Screen
          name="AlignmentSetupScreen"
          component={AlignmentSetupScreen}
          options={titled("alignment.title")}
        />
        <Screen name="PinDetailScreen" component={PinDetailScreen} options={titled("pin.title")} />
        <Screen name="PoiFormScreen" component={PoiFormScreen} options={titled("poi.title")} />
        <Screen
          name="GaugeFormScreen"
          component={GaugeFormScreen}
          options={titled("gauge.title")}
        />
        <Screen name="CoreFormScreen" component={CoreFormScreen} options={titled("core.title")} />
        <Screen name="AlertsScreen" component={AlertsScreen} options={titled("alerts.title")} />
        <Screen name="TestsScreen" component={TestsScreen} options={titled("tests.title")} />
        <Screen
          name="DailyReportScreen"
          component={DailyReportScreen}
          options={titled("report.title")}
        />
        <Screen
          name="ShiftFormScreen"
          component={ShiftFormScreen}
          options={titled("shift.title")}
        />
        <Screen name="MixesScreen" component={MixesScreen} options={titled("mix.listTitle")} />
        <Screen name="MixFormScreen" component={MixFormScreen} options={titled("mix.title")} />
        <Screen name="CameraScreen" component={CameraScreen} options={{ headerShown: false }} />
        <Screen name="CaptureScreen" component={CaptureScreen} options={titled("pin.type.photo")} />
        <Screen name="GalleryScreen" component={GalleryScreen} options={titled("photos.title")} />
        <Screen name="PhotoScreen" component={PhotoScreen} options={titled("pin.type.photo")} />
        <Screen name="NotesScreen" component={NotesScreen} options={titled("notes.title")} />
        <Screen
          name="NoteEditorScreen"
          component={NoteEditorScreen}
          options={titled("record.note")}
        />
        <Screen
          name="DocumentsScreen"
          component={DocumentsScreen}
          options={titled("documents.title")}
        />
        <Screen
          name="DocumentScreen"
          component={DocumentScreen}
          options={titled("documents.one")}
        />
        <Screen
          name="DocumentFormScreen"
          component={DocumentFormScreen}
          options={titled("documents.one")}
        />
        <Screen
          name="MessagesScreen"
          component={MessagesScreen}
          options={titled("messages.title")}
        />
        <Screen name="ThreadScreen" component={ThreadScreen} options={titled("messages.title")} />
        <Screen
          name="SettingsScreen"
          component={SettingsScreen}
          options={titled("settings.title")}
        />
        <Screen
          name="ChangePasscodeScreen"
          component={ChangePasscodeScreen}
          options={titled("settings.changePin")}
        />
        <Screen
          name="PasswordScreen"
          component={PasswordScreen}
          options={titled("password.title")}
        />
        <Screen name="OutboxScreen" component={OutboxScreen} options={titled("outbox.title")} />
        <Screen
          name="ConflictScreen"
          component={ConflictScreen}
          options={titled("sync.state.conflict")}
        />
        <Screen name="AdminScreen" component={AdminScreen} options={titled("admin.title")} />
        <Screen
          name="ProjectFormScreen"
          component={ProjectFormScreen}
          options={titled("admin.project")}
        />
        <Screen name="InviteScreen" component={InviteScreen} options={titled("admin.invite")} />
        <Screen name="PersonScreen" component={PersonScreen} options={titled("admin.person")} />
        <Screen name="MembersScreen" component={MembersScreen} options={titled("members.title")} />
      </Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
});
