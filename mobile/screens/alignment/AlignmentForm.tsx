import { stationUnits, type Alignment, type StationUnit } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Choices } from "../../components/Choices";
import { FormField } from "../../components/FormField";
import { useDraft } from "../../hooks/useDraft";
import { useAppDispatch } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { saveAlignment } from "../../store/alignmentSlice";
import { showSaved } from "../../store/toastSlice";
import { AlignmentMap } from "./AlignmentMap";
import { Equations } from "./Equations";
import { ImportSteps } from "./ImportSteps";
import { restationed } from "./line";
import { LineControls } from "./LineControls";
import { MapPage } from "./MapPage";
import { useAlignmentEntries } from "./useAlignmentEntries";
import { useImport } from "./useImport";

interface Props {
  projectId: string;
  saved: Alignment | null;
  savedUnit: StationUnit;
  onSaved(): void;
}

export function AlignmentForm({ projectId, saved, savedUnit, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [editing] = useState(saved);
  const { draft, form, isChanged, vertices, stationing, setLine, setUnit } = useAlignmentEntries(
    editing,
    savedUnit,
  );
  const { line, unit } = draft;
  const importer = useImport(projectId, unit, setLine);
  const { leaveDialog, finish } = useDraft(
    draft,
    isChanged,
    importer.question && importer.stepBack,
  );
  const saving = useTask();

  async function save(): Promise<void> {
    await dispatch(saveAlignment({ projectId, revision: editing?.revision, unit, vertices }));
    await finish();
    await dispatch(showSaved(t("alignment.saved")));
    onSaved();
  }

  return (
    <>
      {!importer.question && (
        <MapPage
          map={
            <AlignmentMap
              line={line}
              vertices={vertices}
              stationing={stationing}
              onChange={setLine}
            />
          }
          footer={
            <ActionButton
              label={t("alignment.save")}
              disabled={!stationing}
              isBusy={saving.isBusy}
              onPress={() => saving.run(() => form.submit(save))}
            />
          }
        >
          <LineControls
            line={line}
            stationing={stationing}
            importer={importer}
            onChange={setLine}
          />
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
          {stationing && (
            <Equations
              vertices={vertices}
              stationing={stationing}
              onChange={(equated) => setLine(restationed(line, unit, equated))}
            />
          )}
        </MapPage>
      )}
      <ImportSteps importer={importer} unit={unit} />
      {leaveDialog}
    </>
  );
}
