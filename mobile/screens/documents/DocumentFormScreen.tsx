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
import { useDraft, useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type Typed } from "../../hooks/useEntryForm";
import { useLoad } from "../../hooks/useLoad";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { TEXT } from "../../services/formFields";
import { sizeLabel } from "../../services/labels/numberLabels";
import { loadDocuments, saveDocument, selectDocuments } from "../../store/documentSlice";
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
  const form = useEntryForm({
    schema: documentEntries,
    fields: { name: TEXT, folder: TEXT },
    start: document,
    typed: useRestoredDraft<Typed>(),
  });
  const draft = useDraft({ texts: form.texts }, isNew || form.isChanged);
  const task = useTask();
  const folders = [...new Set(entries.map((entry) => entry.document.folder))].filter(Boolean);
  useLoad(loadDocuments, projectId, []);

  async function save(values: z.infer<typeof documentEntries>): Promise<void> {
    await dispatch(saveDocument({ ...document, ...values }));
    await draft.leaveSaved(t("pin.saved", { name: values.name }));
  }

  return (
    <Page
      footer={
        <ActionButton
          label={t("common.save")}
          isBusy={task.isBusy}
          onPress={() => task.run(() => form.submit(save))}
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
          onDelete={() => dispatch(saveDocument({ ...document, deleted: true })).then(draft.finish)}
          onDeleted={() => navigation.popTo("DocumentsScreen", { projectId })}
        />
      )}
      {draft.leaveDialog}
    </Page>
  );
}
