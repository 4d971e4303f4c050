import { pinEntries } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { FormField } from "../../components/FormField";
import { useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type Typed } from "../../hooks/useEntryForm";
import { TEXT } from "../../services/formFields";
import type { ScreenProps } from "../../types/navigation";
import { PinForm } from "./PinForm";

const schema = pinEntries.pick({ title: true });

export function PoiFormScreen({ route }: ScreenProps<"PoiFormScreen">): ReactNode {
  const { editing } = route.params;
  const { t } = useTranslation();
  const form = useEntryForm({
    schema,
    fields: { title: TEXT },
    start: editing,
    typed: useRestoredDraft<Typed>(),
  });
  return (
    <PinForm
      form={form}
      saveLabel={t("poi.save")}
      toContent={({ title }) => ({ type: editing?.type ?? "poi", title })}
    >
      <FormField
        form={form}
        name="title"
        label={t("field.title")}
        autoFocus
        onSubmitEditing={Keyboard.dismiss}
      />
    </PinForm>
  );
}
