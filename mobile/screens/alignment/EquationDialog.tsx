import { distance, isJump, type Equation, type Stationing } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { AppDialog } from "../../components/AppDialog";
import { FormField } from "../../components/FormField";
import { useEntryForm } from "../../hooks/useEntryForm";
import { useStationLookup } from "./useStationLookup";

interface Props {
  stationing: Stationing;
  onAdd(region: number, equation: Equation): void;
  onClose(): void;
}

const schema = z.object({ back: distance, ahead: distance });

export function EquationDialog({ stationing, onAdd, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { unit } = stationing;
  const form = useEntryForm({
    schema,
    fields: { back: { type: "station", unit }, ahead: { type: "station", unit } },
  });
  const lookup = useStationLookup(stationing);

  function add(equation: Equation): void {
    if (!isJump(equation)) return form.setError("ahead", t("equation.same"));
    lookup.find({
      station: equation.back,
      onMissing: (reason) => form.setError("back", reason),
      onFound({ region }) {
        onClose();
        onAdd(region, equation);
      },
    });
  }

  function handleSubmit(): Promise<void> {
    return form.submit(add);
  }

  if (lookup.question) return lookup.question;
  return (
    <AppDialog
      title={t("equation.add")}
      action={{ label: t("equation.confirm"), onPress: handleSubmit }}
      onDismiss={onClose}
    >
      <FormField form={form} name="back" label={t("equation.back")} autoFocus />
      <FormField
        form={form}
        name="ahead"
        label={t("equation.ahead")}
        onSubmitEditing={handleSubmit}
      />
    </AppDialog>
  );
}
