import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { LatLon, Mix, Pin } from "@tackline/rules";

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
};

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
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type Navigation = ScreenProps<keyof RouteParams>["navigation"];
