import { DEFAULT_MIN_PCT, gaugeNumbers, gaugeReading, type GaugeReading } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Columns } from "../../components/Columns";
import { FormField } from "../../components/FormField";
import { GaugeResult } from "../../components/GaugeResult";
import { useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type Typed } from "../../hooks/useEntryForm";
import { COUNT, DENSITY, LENGTH, PERCENT, TEXT } from "../../services/formFields";
import type { PinFormParams, ScreenProps } from "../../types/navigation";
import { PinForm } from "./PinForm";

const FIELDS = {
  wetDensity: DENSITY,
  moisturePct: PERCENT,
  targetDensity: DENSITY,
  testNo: COUNT,
  lift: TEXT,
  depthIn: LENGTH,
  specMinPct: PERCENT,
};

function startOf({ editing, previous, nextTestNo }: PinFormParams): Partial<GaugeReading> {
  if (editing?.gauge) return editing.gauge;
  const { lift, depthIn, targetDensity, specMinPct = DEFAULT_MIN_PCT } = previous?.gauge ?? {};
  return { lift, depthIn, targetDensity, specMinPct, testNo: nextTestNo };
}

export function GaugeFormScreen({ route }: ScreenProps<"GaugeFormScreen">): ReactNode {
  const { t } = useTranslation();
  const form = useEntryForm({
    schema: gaugeReading,
    fields: FIELDS,
    start: startOf(route.params),
    typed: useRestoredDraft<Typed>(),
  });
  return (
    <PinForm
      form={form}
      saveLabel={t("gauge.save")}
      toContent={(gauge) => ({ type: "gauge", gauge })}
    >
      <Columns>
        <FormField
          form={form}
          name="wetDensity"
          label={t("field.wetDensity")}
          autoFocus={!route.params.editing}
        />
        <FormField form={form} name="moisturePct" label={t("field.moisturePct")} />
      </Columns>
      <GaugeResult numbers={gaugeNumbers.safeParse(form.entries).data} units={form.units} />
      <Columns>
        <FormField form={form} name="targetDensity" label={t("field.targetDensity")} />
        <FormField form={form} name="testNo" label={t("field.testNo")} />
      </Columns>
      <Columns>
        <FormField form={form} name="lift" label={t("field.lift")} />
        <FormField form={form} name="depthIn" label={t("field.depthIn")} />
      </Columns>
      <FormField
        form={form}
        name="specMinPct"
        label={t("field.specMinPct")}
        onSubmitEditing={Keyboard.dismiss}
      />
    </PinForm>
  );
}
