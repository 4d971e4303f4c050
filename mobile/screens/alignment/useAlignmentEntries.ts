import {
  createStationing,
  distance,
  formatStation,
  isUsableLine,
  type Alignment,
  type Stationing,
  type StationUnit,
  type Vertex,
} from "@tackline/rules";
import { useMemo, useState } from "react";
import * as z from "zod";
import { useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type EntryForm, type Typed } from "../../hooks/useEntryForm";
import { NO_LINE, pointsOf, verticesOf, type Line } from "./line";

interface AlignmentDraft extends Typed {
  line: Line;
  unit: StationUnit;
}

interface AlignmentEntries {
  draft: AlignmentDraft;
  form: EntryForm<"startStation", unknown>;
  isChanged: boolean;
  /** As they would be saved. */
  vertices: Vertex[];
  /** Null until the line is long enough to save. */
  stationing: Stationing | null;
  setLine(line: Line): void;
  setUnit(unit: StationUnit): void;
}

const schema = z.object({ startStation: distance });

/** The line, its unit and its starting station, and the alignment that they make together. */
export function useAlignmentEntries(
  saved: Alignment | null,
  savedUnit: StationUnit,
): AlignmentEntries {
  const restored = useRestoredDraft<AlignmentDraft>();
  const [savedLine] = useState<Line>(
    saved ? { kind: "stationed", unit: saved.unit, vertices: saved.vertices } : NO_LINE,
  );
  const [line, keepLine] = useState(restored?.line ?? savedLine);
  const [unit, setUnit] = useState(restored?.unit ?? savedUnit);
  const form = useEntryForm({
    schema,
    fields: { startStation: { type: "station", unit } },
    start: { startStation: saved?.vertices[0]?.station ?? 0 },
    typed: restored,
  });

  const startStation = schema.safeParse(form.entries).data?.startStation ?? 0;
  const vertices = useMemo(() => verticesOf(line, unit, startStation), [line, unit, startStation]);
  const isUsable = useMemo(() => isUsableLine(pointsOf(line)), [line]);
  const stationing = useMemo(
    () => (isUsable ? createStationing(vertices, unit) : null),
    [isUsable, vertices, unit],
  );

  /** A line that has stations brings its unit and its starting station with it. */
  function setLine(next: Line): void {
    keepLine(next);
    if (next.kind !== "stationed") return;
    setUnit(next.unit);
    form.setText("startStation", formatStation(next.vertices[0]?.station ?? 0, next.unit));
  }

  return {
    draft: { line, unit, texts: form.texts, units: form.units },
    form,
    isChanged: line !== savedLine || unit !== savedUnit || form.isChanged,
    vertices,
    stationing,
    setLine,
    setUnit,
  };
}
