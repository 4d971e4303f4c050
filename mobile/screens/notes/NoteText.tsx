import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { FormField } from "../../components/FormField";
import { Notice } from "../../components/Notice";
import { useDictation } from "../../hooks/useDictation";
import type { EntryForm } from "../../hooks/useEntryForm";
import { DeniedNotice } from "../DeniedNotice";

/** A note's text, typed or dictated. Not both at once: each phrase heard rewrites the field. */
export function NoteText<Output>({ form }: { form: EntryForm<"text", Output> }): ReactNode {
  const { t } = useTranslation();
  const { isListening, problem, toggle } = useDictation(form.texts.text ?? "", (text) =>
    form.setText("text", text),
  );
  return (
    <>
      <FormField form={form} name="text" label={t("notes.text")} multiline readOnly={isListening} />
      <ActionButton
        outlined={!isListening}
        destroys={isListening}
        icon={isListening ? "stop" : "microphone-message"}
        label={isListening ? t("voice.stopDictating") : t("voice.dictate")}
        onPress={toggle}
      />
      {problem === "denied" && <DeniedNotice of="microphone" />}
      {problem === "unavailable" && <Notice text={t("voice.noDictation")} />}
    </>
  );
}
