import {
  coreSample,
  DEFAULT_MIN_PCT,
  labStatuses,
  nextCoreId,
  type CoreSample,
} from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Choices } from "../../components/Choices";
import { Columns } from "../../components/Columns";
import { CoreResult } from "../../components/CoreResult";
import { FormField } from "../../components/FormField";
import { useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type Typed } from "../../hooks/useEntryForm";
import { LENGTH, PERCENT, TEXT, type FieldSpec } from "../../services/formFields";
import type { PinFormParams, ScreenProps } from "../../types/navigation";
import { PinForm } from "./PinForm";

const GRAVITY: FieldSpec = { type: "decimal", decimals: 3 };
const FIELDS = {
  coreId: TEXT,
  thickness: LENGTH,
  bulkSG: GRAVITY,
  maxSG: GRAVITY,
  specMinPct: PERCENT,
  labStatus: TEXT,
};

function startOf({ editing, previous }: PinFormParams): Partial<CoreSample> {
  if (editing?.core) return editing.core;
  const { coreId, specMinPct = DEFAULT_MIN_PCT } = previous?.core ?? {};
  return { coreId: nextCoreId(coreId), specMinPct, labStatus: "field" };
}

export function CoreFormScreen({ route }: ScreenProps<"CoreFormScreen">): ReactNode {
  const { t } = useTranslation();
  const start = startOf(route.params);
  const form = useEntryForm({
    schema: coreSample,
    fields: FIELDS,
    start,
    typed: useRestoredDraft<Typed>(),
  });
  return (
    <PinForm form={form} saveLabel={t("core.save")} toContent={(core) => ({ type: "core", core })}>
      <Columns>
        <FormField
          form={form}
          name="coreId"
          label={t("field.coreId")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          form={form}
          name="thickness"
          label={t("field.thickness")}
          autoFocus={!route.params.editing}
        />
      </Columns>
      <Columns>
        <FormField form={form} name="bulkSG" label={t("field.bulkSG")} />
        <FormField form={form} name="maxSG" label={t("field.maxSG")} />
      </Columns>
      <CoreResult core={coreSample.safeParse({ ...form.entries, coreId: start.coreId }).data} />
      <Choices
        label={t("field.labStatus")}
        options={labStatuses}
        labelOf={(status) => t(`core.lab.${status}`)}
        value={form.texts.labStatus}
        onChange={(status) => form.setText("labStatus", status)}
      />
      <FormField
        form={form}
        name="specMinPct"
        label={t("field.specMinPct")}
        onSubmitEditing={Keyboard.dismiss}
      />
    </PinForm>
  );
}
