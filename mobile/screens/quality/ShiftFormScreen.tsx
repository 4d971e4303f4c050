import { shiftEntries } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { FormField } from "../../components/FormField";
import { Page } from "../../components/Page";
import { useDraftedForm } from "../../hooks/useDraftedForm";
import { useAppDispatch } from "../../hooks/useStore";
import { COUNT, TEXT } from "../../services/formFields";
import { saveShift } from "../../store/reportSlice";
import { showSaved } from "../../store/toastSlice";
import type { ScreenProps } from "../../types/navigation";
import { ShiftCard } from "./ShiftCard";

const FIELDS = {
  weather: TEXT,
  gaugeSerial: TEXT,
  densityStandard: COUNT,
  moistureStandard: COUNT,
};

export function ShiftFormScreen({ route }: ScreenProps<"ShiftFormScreen">): ReactNode {
  const { projectId, day, editing } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useDraftedForm({ schema: shiftEntries, fields: FIELDS, start: editing });

  function handleSave(): Promise<void> {
    return form.saveAndLeave(async (entries) => {
      await dispatch(saveShift({ ...editing, ...entries, projectId, day }));
      await dispatch(showSaved(t("shift.saved")));
    });
  }

  return (
    <Page
      footer={<ActionButton label={t("shift.save")} isBusy={form.isSaving} onPress={handleSave} />}
    >
      <ShiftCard projectId={projectId} day={day} />
      <FormField form={form} name="weather" label={t("shift.weather")} autoFocus={!editing} />
      <FormField
        form={form}
        name="gaugeSerial"
        label={t("shift.gaugeSerial")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField form={form} name="densityStandard" label={t("shift.densityStandard")} />
      <FormField
        form={form}
        name="moistureStandard"
        label={t("shift.moistureStandard")}
        onSubmitEditing={Keyboard.dismiss}
      />
      {form.leaveDialog}
    </Page>
  );
}
