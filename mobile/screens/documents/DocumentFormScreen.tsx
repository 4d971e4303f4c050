import { documentEntries } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type * as z from "zod";
import { ActionButton } from "../../components/ActionButton";
import { FormField } from "../../components/FormField";
import { ListRow } from "../../components/ListRow";
import { OptionRow } from "../../components/OptionRow";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { useDraftedForm } from "../../hooks/useDraftedForm";
import { useLoad } from "../../hooks/useLoad";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { TEXT } from "../../services/formFields";
import { sizeLabel } from "../../services/labels/numberLabels";
import { loadDocuments, saveDocument, selectDocuments } from "../../store/documentSlice";
import { showSaved } from "../../store/toastSlice";
import type { ScreenProps } from "../../types/navigation";
import { DeleteButton } from "../DeleteButton";

export function DocumentFormScreen({
  route,
  navigation,
}: ScreenProps<"DocumentFormScreen">): ReactNode {
  const { projectId, document } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isNew = document.revision === undefined;
  const entries = useAppSelector((state) => selectDocuments(state, projectId)) ?? [];
  const form = useDraftedForm(
    {
      schema: documentEntries,
      fields: { name: TEXT, folder: TEXT },
      start: document,
    },
    isNew,
  );
  const folders = [...new Set(entries.map((entry) => entry.document.folder))].filter(Boolean);
  useLoad(loadDocuments, projectId, []);

  async function save(values: z.infer<typeof documentEntries>): Promise<void> {
    await dispatch(saveDocument({ ...document, ...values }));
    await dispatch(showSaved(t("pin.saved", { name: values.name })));
  }

  return (
    <Page
      footer={
        <ActionButton
          label={t("common.save")}
          isBusy={form.isSaving}
          onPress={() => form.saveAndLeave(save)}
        />
      }
    >
      <ListRow
        asCard
        icon="file-document-outline"
        title={document.name}
        detail={sizeLabel(document.sizeBytes)}
      />
      <FormField form={form} name="name" label={t("field.title")} />
      <FormField
        form={form}
        name="folder"
        label={t("field.folder")}
        onSubmitEditing={Keyboard.dismiss}
      />
      <Section>
        {folders.map((folder) => (
          <OptionRow
            key={folder}
            title={folder}
            isChosen={folder === form.texts.folder}
            onPress={() => form.setText("folder", folder)}
          />
        ))}
      </Section>
      {!isNew && (
        <DeleteButton
          name={document.name}
          onDelete={() => dispatch(saveDocument({ ...document, deleted: true })).then(form.leave)}
          onDeleted={() => navigation.popTo("DocumentsScreen", { projectId })}
        />
      )}
      {form.leaveDialog}
    </Page>
  );
}
