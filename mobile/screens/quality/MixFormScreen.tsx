import { DEFAULT_MIN_PCT, materials, mixEntries } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Choices } from "../../components/Choices";
import { Columns } from "../../components/Columns";
import { FormField } from "../../components/FormField";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { useDraftedForm } from "../../hooks/useDraftedForm";
import { useAppDispatch } from "../../hooks/useStore";
import { DENSITY, PERCENT, TEXT } from "../../services/formFields";
import { saveMix } from "../../store/mixSlice";
import { showSaved } from "../../store/toastSlice";
import type { ScreenProps } from "../../types/navigation";
import { DeleteButton } from "../DeleteButton";

const FIELDS = {
  name: TEXT,
  material: TEXT,
  targetDensity: DENSITY,
  matMinPct: PERCENT,
  jointMinPct: PERCENT,
  maxPct: PERCENT,
};
const NEW_MIX = { material: "asphalt", matMinPct: DEFAULT_MIN_PCT, jointMinPct: DEFAULT_MIN_PCT };

export function MixFormScreen({ route }: ScreenProps<"MixFormScreen">): ReactNode {
  const { projectId, mixId, editing } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useDraftedForm({ schema: mixEntries, fields: FIELDS, start: editing ?? NEW_MIX });

  function handleSave(): Promise<void> {
    return form.saveAndLeave(async (entries) => {
      await dispatch(saveMix({ ...editing, ...entries, id: mixId, projectId }));
      await dispatch(showSaved(t("mix.saved", { name: entries.name })));
    });
  }

  return (
    <Page
      footer={<ActionButton label={t("mix.save")} isBusy={form.isSaving} onPress={handleSave} />}
    >
      {editing && <Notice text={t("mix.keepsResults")} />}
      <FormField form={form} name="name" label={t("mix.name")} autoFocus={!editing} />
      <Choices
        label={t("mix.materialLabel")}
        options={materials}
        labelOf={(material) => t(`mix.material.${material}`)}
        value={form.texts.material}
        onChange={(material) => form.setText("material", material)}
      />
      <AppText size="small" colour="muted">
        {form.texts.material === "asphalt" ? t("mix.judgedOn.asphalt") : t("mix.judgedOn.soil")}
      </AppText>
      <FormField form={form} name="targetDensity" label={t("field.targetDensity")} />
      <Columns>
        <FormField form={form} name="matMinPct" label={t("mix.matMinPct")} />
        <FormField form={form} name="jointMinPct" label={t("mix.jointMinPct")} />
      </Columns>
      <FormField
        form={form}
        name="maxPct"
        label={t("mix.maxPct")}
        onSubmitEditing={Keyboard.dismiss}
      />
      {editing && (
        <DeleteButton
          name={editing.name}
          onDelete={() => dispatch(saveMix({ ...editing, deleted: true }))}
          onDeleted={form.leave}
        />
      )}
      {form.leaveDialog}
    </Page>
  );
}
