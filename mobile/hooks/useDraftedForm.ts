import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useDraft, useRestoredDraft } from "./useDraft";
import { useEntryForm, type EntryForm, type Typed } from "./useEntryForm";
import { useTask } from "./useTask";

interface DraftedForm<Name extends string, Output> extends EntryForm<Name, Output> {
  /** Render this. It asks before the screen is left with unsaved changes. */
  leaveDialog: ReactNode;
  isSaving: boolean;
  saveAndLeave(save: (values: Output) => Promise<void>): Promise<void>;
  /** Goes back without a question. */
  leave(): Promise<void>;
}

/** A form that fills a screen, keeps a draft, and closes once it is saved. */
export function useDraftedForm<Name extends string, Output>(
  options: Parameters<typeof useEntryForm<Name, Output>>[0],
  /** For a form that has something to lose before anything is typed. */
  startsChanged: boolean = false,
): DraftedForm<Name, Output> {
  const navigation = useNavigation();
  const typed = useRestoredDraft<Typed>();
  const form = useEntryForm({ ...options, typed });
  const draft = useDraft(
    { texts: form.texts, units: form.units },
    startsChanged || typed !== undefined || form.isChanged,
  );
  const task = useTask();

  async function leave(): Promise<void> {
    await draft.finish();
    navigation.goBack();
  }

  return {
    ...form,
    leaveDialog: draft.leaveDialog,
    isSaving: task.isBusy,
    saveAndLeave: (save) => task.run(() => form.submit((values) => save(values).then(leave))),
    leave,
  };
}
