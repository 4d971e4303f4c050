import { gaugeNumbers, gaugeReading } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Columns } from "../../components/Columns";
import { FormField } from "../../components/FormField";
import { GaugeResult } from "../../components/GaugeResult";
import { LoadingPage } from "../../components/LoadingPage";
import { Section } from "../../components/Section";
import { SwitchRow } from "../../components/SwitchRow";
import { COUNT, DENSITY, LENGTH, PERCENT, TEXT } from "../../services/formFields";
import { gaugeStart } from "../../services/testEntries";
import type { ScreenProps } from "../../types/navigation";
import { MixFields } from "./MixFields";
import { PinForm } from "./PinForm";
import { useRetestTitle } from "./useRetestTitle";
import { useTestForm } from "./useTestForm";

const FIELDS = {
  wetDensity: DENSITY,
  moisturePct: PERCENT,
  targetDensity: DENSITY,
  testNo: COUNT,
  depthIn: LENGTH,
  kind: TEXT,
};

export function GaugeFormScreen({ route: { params } }: ScreenProps<"GaugeFormScreen">): ReactNode {
  const { t } = useTranslation();
  const form = useTestForm({
    projectId: params.projectId,
    schema: gaugeReading,
    fields: FIELDS,
    start: gaugeStart(params),
  });
  const { test } = form;
  useRetestTitle(params.retestOf);

  if (form.isLoading) return <LoadingPage />;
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
          autoFocus={!params.editing}
        />
        {test.material !== "asphalt" && (
          <FormField form={form} name="moisturePct" label={t("field.moisturePct")} />
        )}
      </Columns>
      <GaugeResult numbers={gaugeNumbers.safeParse(test).data} units={form.units} />
      {form.usesMixes && !test.retestOf && (
        <Section>
          <SwitchRow
            title={t("test.rollingCheck")}
            detail={t("test.rollingCheckDetail")}
            isOn={test.kind === "rollingCheck"}
            onChange={(isOn) => form.setText("kind", isOn ? "rollingCheck" : "")}
          />
        </Section>
      )}
      {form.usesMixes && <MixFields form={form} />}
      <Columns>
        {!test.mixId && (
          <FormField form={form} name="targetDensity" label={t("field.targetDensity")} />
        )}
        {form.usesMixes && (
          <FormField form={form} name="lot" label={t("test.lot")} autoCapitalize="characters" />
        )}
        <FormField form={form} name="testNo" label={t("field.testNo")} />
      </Columns>
      <Columns>
        <FormField form={form} name="lift" label={t("field.lift")} />
        <FormField
          form={form}
          name="depthIn"
          label={t("field.depthIn")}
          onSubmitEditing={test.mixId ? Keyboard.dismiss : undefined}
        />
      </Columns>
      {!test.mixId && (
        <FormField
          form={form}
          name="specMinPct"
          label={t("field.specMinPct")}
          onSubmitEditing={Keyboard.dismiss}
        />
      )}
    </PinForm>
  );
}
