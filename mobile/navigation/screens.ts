import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";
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
import type { RouteParams, ScreenProps } from "../types/navigation";

type Screens = {
  [Name in keyof RouteParams]: [
    component: ComponentType<ScreenProps<Name>>,
    title: ParseKeys | null,
  ];
};

/** The stack starts at the first. One without a title has no top bar. */
export const screens: Screens = {
  ProjectsScreen: [ProjectsScreen, "projects.title"],
  ProjectMapScreen: [ProjectMapScreen, "map.title"],
  AlignmentSetupScreen: [AlignmentSetupScreen, "alignment.title"],
  PinDetailScreen: [PinDetailScreen, "pin.title"],
  PoiFormScreen: [PoiFormScreen, "poi.title"],
  GaugeFormScreen: [GaugeFormScreen, "gauge.title"],
  CoreFormScreen: [CoreFormScreen, "core.title"],
  AlertsScreen: [AlertsScreen, "alerts.title"],
  TestsScreen: [TestsScreen, "tests.title"],
  DailyReportScreen: [DailyReportScreen, "report.title"],
  ShiftFormScreen: [ShiftFormScreen, "shift.title"],
  MixesScreen: [MixesScreen, "mix.listTitle"],
  MixFormScreen: [MixFormScreen, "mix.title"],
  CameraScreen: [CameraScreen, null],
  CaptureScreen: [CaptureScreen, "pin.type.photo"],
  GalleryScreen: [GalleryScreen, "photos.title"],
  PhotoScreen: [PhotoScreen, "pin.type.photo"],
  NotesScreen: [NotesScreen, "notes.title"],
  NoteEditorScreen: [NoteEditorScreen, "record.note"],
  DocumentsScreen: [DocumentsScreen, "documents.title"],
  DocumentScreen: [DocumentScreen, "documents.one"],
  DocumentFormScreen: [DocumentFormScreen, "documents.one"],
  MessagesScreen: [MessagesScreen, "messages.title"],
  ThreadScreen: [ThreadScreen, "messages.title"],
  SettingsScreen: [SettingsScreen, "settings.title"],
  ChangePasscodeScreen: [ChangePasscodeScreen, "settings.changePin"],
  PasswordScreen: [PasswordScreen, "password.title"],
  OutboxScreen: [OutboxScreen, "outbox.title"],
  ConflictScreen: [ConflictScreen, "sync.state.conflict"],
  AdminScreen: [AdminScreen, "admin.title"],
  ProjectFormScreen: [ProjectFormScreen, "admin.project"],
  InviteScreen: [InviteScreen, "admin.invite"],
  PersonScreen: [PersonScreen, "admin.person"],
  MembersScreen: [MembersScreen, "members.title"],
};
