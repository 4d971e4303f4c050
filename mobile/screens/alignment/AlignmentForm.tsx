import {
  checkAlignmentFileSize,
  distance,
  formatStation,
  isUsableLine,
  readAlignmentFile,
  startingAt,
  stationByDistance,
  stationUnits,
  type Alignment,
  type LatLon,
  type StationUnit,
  type Vertex,
} from "@tackline/rules";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import * as z from "zod";
import { ActionButton } from "../../components/ActionButton";
import { Choices } from "../../components/Choices";
import { Columns } from "../../components/Columns";
import { FormField } from "../../components/FormField";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { commonStyles } from "../../constants/styles";
import { useDevice } from "../../hooks/useDevice";
import { useDraft, useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type Typed } from "../../hooks/useEntryForm";
import { useAppDispatch } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { errorLabel } from "../../services/labels/errorLabels";
import { saveAlignment } from "../../store/alignmentSlice";
import { showSaved } from "../../store/toastSlice";
import { AlignmentMap } from "./AlignmentMap";

interface Props {
  projectId: string;
  saved: Alignment | null;
  savedUnit: StationUnit;
  onSaved(): void;
}

/** A line that came with its stations, or points tapped on the map. */
type Line = { unit: StationUnit; vertices: Vertex[] } | { tapped: LatLon[] };

interface AlignmentDraft extends Typed {
  line: Line;
  unit: StationUnit;
}

const NO_LINE: Line = { tapped: [] };
const schema = z.object({ startStation: distance });

function verticesOf(line: Line, unit: StationUnit, startStation: number): Vertex[] {
  if ("tapped" in line) return stationByDistance(line.tapped, startStation, unit);
  return line.unit === unit
    ? startingAt(line.vertices, startStation)
    : stationByDistance(line.vertices, startStation, unit);
}

export function AlignmentForm({ projectId, saved, savedUnit, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useDevice();
  const dispatch = useAppDispatch();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const restored = useRestoredDraft<AlignmentDraft>();
  const [editing] = useState(saved);
  const [line, setLine] = useState<Line>(restored?.line ?? editing ?? NO_LINE);
  const [unit, setUnit] = useState(restored?.unit ?? savedUnit);
  const [failure, setFailure] = useState<unknown>(null);
  const form = useEntryForm({
    schema,
    fields: { startStation: { type: "station", unit } },
    start: { startStation: editing?.vertices[0]?.station ?? 0 },
    typed: restored,
  });
  const draft = useDraft(
    { line, unit, texts: form.texts, units: form.units },
    line !== (editing ?? NO_LINE) || unit !== savedUnit || form.isChanged,
  );
  const importing = useTask(setFailure);
  const saving = useTask();

  const startStation = schema.safeParse(form.entries).data?.startStation ?? 0;
  const vertices = useMemo(() => verticesOf(line, unit, startStation), [line, unit, startStation]);
  const isUsable = useMemo(() => isUsableLine(vertices), [vertices]);
  const tapped = "tapped" in line ? line.tapped : null;
  const range = {
    first: formatStation(startStation, unit),
    last: formatStation(vertices.at(-1)?.station ?? 0, unit),
  };

  async function handleImport(): Promise<void> {
    // Phones disagree on a CSV's type, so every file is offered and the reader decides.
    const file = await filePicker.pick(["*/*"]);
    if (!file) return;
    setFailure(null);
    checkAlignmentFileSize(file.sizeBytes);
    const read = await readAlignmentFile(
      { name: file.name, bytes: await filePicker.readBytes(file.uri) },
      { unit },
    );
    setLine({ unit, vertices: read });
    form.setText("startStation", formatStation(read[0]?.station ?? 0, unit));
  }

  async function save(): Promise<void> {
    await dispatch(saveAlignment({ projectId, revision: editing?.revision, unit, vertices }));
    await draft.finish();
    await dispatch(showSaved(t("alignment.saved")));
    onSaved();
  }

  return (
    <View style={commonStyles.fill}>
      <View style={isTyping ? styles.hiddenMap : styles.map}>
        <AlignmentMap
          vertices={vertices}
          unit={unit}
          framed={"vertices" in line ? line.vertices : null}
          tapped={tapped ?? []}
          onTap={tapped ? (point) => setLine({ tapped: [...tapped, point] }) : undefined}
        />
      </View>
      <Page
        footer={
          <ActionButton
            label={t("alignment.save")}
            disabled={!isUsable}
            isBusy={saving.isBusy}
            onPress={() => saving.run(() => form.submit(save))}
          />
        }
      >
        {failure !== null && <Notice isError text={errorLabel(failure)} />}
        {isUsable && (
          <ListRow
            asCard
            icon="road-variant"
            title={t("alignment.range", range)}
            detail={t("alignment.points", { count: vertices.length })}
          />
        )}
        {!isUsable && failure === null && <Notice text={t("alignment.intro")} />}
        <Columns>
          <ActionButton
            outlined
            label={t("alignment.import")}
            isBusy={importing.isBusy}
            onPress={() => importing.run(handleImport)}
          />
          {tapped ? (
            <ActionButton
              outlined
              icon="undo"
              label={t("alignment.undo")}
              disabled={tapped.length === 0}
              onPress={() => setLine({ tapped: tapped.slice(0, -1) })}
            />
          ) : (
            <ActionButton
              outlined
              label={t("alignment.tapPoints")}
              onPress={() => setLine({ tapped: [] })}
            />
          )}
        </Columns>
        <Choices
          label={t("field.stationUnit")}
          options={stationUnits}
          labelOf={(option) => t(`alignment.unit.${option}`)}
          value={unit}
          onChange={setUnit}
        />
        <FormField
          form={form}
          name="startStation"
          label={t("field.startStation")}
          onSubmitEditing={Keyboard.dismiss}
        />
        {draft.leaveDialog}
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: "38%" },
  hiddenMap: { height: 1 },
});
