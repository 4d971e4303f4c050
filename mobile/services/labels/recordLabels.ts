import {
  formatStation,
  type Entity,
  type Envelope,
  type Note,
  type Records,
  type UnitSystem,
} from "@tackline/rules";
import type { IconName } from "../../components/Icon";
import type { Fact } from "../../types/fact";
import { t } from "../i18n";
import { durationLabel, momentLabel } from "./dateLabels";
import { dotted } from "./numberLabels";
import { pinFacts, pinName } from "./pinLabels";
import { coordinatesLabel } from "./placeLabels";
import { shiftFacts, shiftName } from "./shiftLabels";
import { mixDetail } from "./testLabels";

/** How a kind of record is shown where any kind can turn up: among unsent work, and in a conflict. */
interface RecordLabels<R> {
  icon: IconName;
  name(record: R): string;
  facts(record: R, units: UnitSystem): Fact[];
}

const EXCERPT_CHARACTERS = 80;

/** The start of a text, on one line. */
function excerptOf(text: string): string {
  const characters = [...text.slice(0, 4 * EXCERPT_CHARACTERS).replace(/\s+/g, " ")];
  return (
    characters.slice(0, EXCERPT_CHARACTERS).join("") +
    (characters.length > EXCERPT_CHARACTERS ? "…" : "")
  );
}

export function noteName({ kind, text, durationSec }: Note): string {
  if (text) return excerptOf(text);
  return kind === "voice"
    ? dotted(t("record.voiceNote"), durationLabel(durationSec ?? 0))
    : t("record.note");
}

const labelsByKind: { [E in Entity]: RecordLabels<Records[E]> } = {
  pin: { icon: "map-marker", name: pinName, facts: pinFacts },
  alignment: {
    icon: "road-variant",
    name: () => t("record.alignment"),
    facts: ({ vertices, unit }) => [
      { label: t("field.stationUnit"), value: t(`units.${unit}`) },
      { label: t("record.alignment"), value: t("alignment.points", { count: vertices.length }) },
      ...[...vertices.slice(0, 1), ...vertices.slice(-1)].map((vertex, index) => ({
        label: index === 0 ? t("field.startStation") : t("record.lastStation"),
        value: dotted(formatStation(vertex.station, unit), coordinatesLabel(vertex)),
      })),
    ],
  },
  mix: {
    icon: "beaker-outline",
    name: (mix) => mix.name,
    facts: (mix, units) => [
      { label: t("field.title"), value: mix.name },
      { label: t("mix.title"), value: mixDetail(mix, units) },
    ],
  },
  shift: { icon: "calendar-clock", name: ({ day }) => shiftName(day), facts: shiftFacts },
  note: {
    icon: "note-text-outline",
    name: noteName,
    facts: (note) => [
      { label: t("record.note"), value: note.text },
      { label: t("record.linkedPin"), value: note.pinId ? t("common.yes") : t("common.no") },
    ],
  },
  photo: {
    icon: "camera",
    name: () => t("pin.type.photo"),
    facts: (photo) => [{ label: t("pin.type.photo"), value: momentLabel(photo.takenAt) }],
  },
  document: {
    icon: "file-document-outline",
    name: (document) => document.name,
    facts: (document) => [
      { label: t("field.title"), value: document.name },
      { label: t("field.folder"), value: document.folder },
    ],
  },
  // These two are never edited, so they have no versions to compare.
  message: {
    icon: "message-outline",
    name: (message) => excerptOf(message.text) || t("pin.type.photo"),
    facts: () => [],
  },
  alert: { icon: "bell-outline", name: (alert) => alert.name, facts: () => [] },
};

export function labelsOf(entity: Entity): RecordLabels<Envelope> {
  return labelsByKind[entity];
}
