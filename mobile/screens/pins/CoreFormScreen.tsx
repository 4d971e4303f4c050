import { coreSample, labStatuses } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Choices } from "../../components/Choices";
import { Columns } from "../../components/Columns";
import { CoreResult } from "../../components/CoreResult";
import { FormField } from "../../components/FormField";
import { LoadingPage } from "../../components/LoadingPage";
import { LENGTH, TEXT, type FieldSpec } from "../../services/formFields";
import { coreStart } from "../../services/testEntries";
import type { ScreenProps } from "../../types/navigation";
import { MixFields } from "./MixFields";
import { PinForm } from "./PinForm";
import { useRetestTitle } from "./useRetestTitle";
import { useTestForm } from "./useTestForm";

const GRAVITY: FieldSpec = { type: "decimal", decimals: 3 };
const FIELDS = {
  coreId: TEXT,
  thickness: LENGTH,
  bulkSG: GRAVITY,
  maxSG: GRAVITY,
  labStatus: TEXT,
};

export function CoreFormScreen({ route: { params } }: ScreenProps<"CoreFormScreen">): ReactNode {
  const { t } = useTranslation();
  const start = coreStart(params);
  const form = useTestForm({
    projectId: params.projectId,
    schema: coreSample,
    fields: FIELDS,
    start,
  });
  useRetestTitle(params.retestOf);

  if (form.isLoading) return <LoadingPage />;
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
          autoFocus={!params.editing}
        />
      </Columns>
      <Columns>
        <FormField form={form} name="bulkSG" label={t("field.bulkSG")} />
        <FormField form={form} name="maxSG" label={t("field.maxSG")} />
      </Columns>
      <CoreResult core={coreSample.safeParse({ ...form.test, coreId: start.coreId }).data} />
      <Choices
        label={t("field.labStatus")}
        options={labStatuses}
        labelOf={(status) => t(`core.lab.${status}`)}
        value={form.texts.labStatus}
        onChange={(status) => form.setText("labStatus", status)}
      />
      {form.usesMixes && (
        <>
          <MixFields form={form} />
          <Columns>
            <FormField form={form} name="lot" label={t("test.lot")} autoCapitalize="characters" />
            <FormField
              form={form}
              name="lift"
              label={t("field.lift")}
              onSubmitEditing={Keyboard.dismiss}
            />
          </Columns>
        </>
      )}
      {!form.test.mixId && (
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
