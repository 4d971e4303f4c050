import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "../../components/Page";
import { useDraft } from "../../hooks/useDraft";
import type { EntryForm } from "../../hooks/useEntryForm";
import { useAppDispatch } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import type { Thunk } from "../../store";
import { showSaved } from "../../store/toastSlice";
import { DeleteButton } from "../DeleteButton";
import { OnlineAction } from "./OnlineAction";

interface Props<Name extends string, Output> {
  form: EntryForm<Name, Output>;
  send(values: Output): Thunk;
  saveLabel?: string;
  savedText?: string;
  /** Goes back unless this says otherwise. */
  onSaved?(): void;
  deletion?: { name: string; thunk: Thunk };
  children: ReactNode;
}

/** A form that is saved on the server itself, not through the outbox. */
export function OnlineForm<Name extends string, Output>({
  form,
  send,
  saveLabel,
  savedText,
  onSaved,
  deletion,
  children,
}: Props<Name, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const draft = useDraft({ texts: form.texts, units: form.units }, form.isChanged);
  const task = useTask();

  async function save(values: Output): Promise<void> {
    await dispatch(send(values));
    await draft.finish();
    await dispatch(showSaved(savedText ?? t("common.saved")));
    (onSaved ?? navigation.goBack)();
  }

  return (
    <Page
      footer={
        <OnlineAction
          label={saveLabel ?? t("common.save")}
          isBusy={task.isBusy}
          onPress={() => task.run(() => form.submit(save))}
        />
      }
    >
      {children}
      {deletion && (
        <DeleteButton
          name={deletion.name}
          onDelete={() => dispatch(deletion.thunk).then(draft.finish)}
          onDeleted={navigation.goBack}
        />
      )}
      {draft.leaveDialog}
    </Page>
  );
}
