import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type {
  LatLon,
  Mix,
  Note,
  Pin,
  Project,
  ProjectDocument,
  Shift,
  Unstamped,
  User,
} from "@tackline/rules";
import type { Capture } from "./media";

/** Where a new pin goes. */
export interface Place extends LatLon {
  /** Present when it comes from a GPS fix that cannot be trusted. */
  weakFix?: { accuracyMetres: number | null };
}

export type ProjectParams = { projectId: string };
export type PinParams = ProjectParams & { pinId: string };

/** A form keeps what it started from, so that it means the same when a draft reopens it. */
export type PinFormParams = PinParams & {
  place: Place;
  /** The version being edited. Without it the pin is new. */
  editing?: Pin;
  /** The user's last pin of this type, whose settings carry over to a new one. */
  previous?: Pin | null;
  nextTestNo?: number;
  /** The failed test that a new one repeats. */
  retestOf?: Pin;
  captures?: Capture[];
};

/** A photo for these is reviewed, and can be given a caption, before it is saved. */
type ReviewedPurpose = { type: "place"; place: Place } | { type: "chat"; otherId: string | null };

/** What the camera was opened for. */
type CameraPurpose =
  | ReviewedPurpose
  | { type: "pin"; pinId: string }
  | { type: "form"; routeKey: string; captures: Capture[] };

export type RouteParams = {
  ProjectsScreen: undefined;
  ProjectMapScreen: ProjectParams & { moving?: Pin };
  AlignmentSetupScreen: ProjectParams;
  PinDetailScreen: PinParams;
  PoiFormScreen: PinFormParams;
  GaugeFormScreen: PinFormParams;
  CoreFormScreen: PinFormParams;
  TestsScreen: ProjectParams;
  DailyReportScreen: ProjectParams & { day: string };
  MixesScreen: ProjectParams;
  MixFormScreen: ProjectParams & { mixId: string; editing?: Mix };
  ShiftFormScreen: ProjectParams & { day: string; editing?: Shift };
  CameraScreen: ProjectParams & { purpose: CameraPurpose };
  CaptureScreen: ProjectParams & { purpose: ReviewedPurpose; capture: Capture };
  GalleryScreen: ProjectParams;
  /** `listKey` names the project, pin or note whose photos the arrows step through. */
  PhotoScreen: ProjectParams & { photoId: string; listKey?: string };
  NotesScreen: ProjectParams;
  NoteEditorScreen: ProjectParams & {
    noteId: string;
    editing?: Note;
    pinId?: string;
    captures?: Capture[];
    addedText?: string;
  };
  DocumentsScreen: ProjectParams;
  DocumentScreen: ProjectParams & { documentId: string };
  DocumentFormScreen: ProjectParams & { document: Unstamped<ProjectDocument> };
  MessagesScreen: ProjectParams;
  ThreadScreen: ProjectParams & { otherId: string | null };
  AlertsScreen: { feed: "important" | "pins" };
  SettingsScreen: undefined;
  ChangePasscodeScreen: undefined;
  PasswordScreen: undefined;
  OutboxScreen: undefined;
  ConflictScreen: ProjectParams & { recordId: string };
  AdminScreen: undefined;
  ProjectFormScreen: { id: string; editing?: Project };
  InviteScreen: undefined;
  PersonScreen: { person: User };
  MembersScreen: ProjectParams;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type Navigation = ScreenProps<keyof RouteParams>["navigation"];
