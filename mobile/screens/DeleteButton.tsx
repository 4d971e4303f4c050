import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../components/ActionButton";
import { AppDialog } from "../components/AppDialog";
import { useAppDispatch } from "../hooks/useStore";
import { useTask } from "../hooks/useTask";
import { showSaved } from "../store/toastSlice";

interface Props {
  /** What is being deleted, as the user knows it. */
  name: string;
  onDelete(): Promise<unknown>;
  onDeleted?(): void;
}

/** Asks, deletes, and says that it did. */
export function DeleteButton({ name, onDelete, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const task = useTask();

  async function handleDelete(): Promise<void> {
    setAsking(false);
    await onDelete();
    await dispatch(showSaved(t("delete.done", { name })));
    onDeleted?.();
  }

  return (
    <>
      <ActionButton
        outlined
        destroys
        icon="delete-outline"
        label={t("delete.action")}
        isBusy={task.isBusy}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <AppDialog
          title={t("delete.title", { name })}
          text={t("delete.text")}
          action={{
            label: t("delete.action"),
            destroys: true,
            onPress: () => task.run(handleDelete),
          }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
