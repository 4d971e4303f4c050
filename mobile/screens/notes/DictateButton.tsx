import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { useDictation } from "../../hooks/useDictation";
import { DeniedNotice } from "../DeniedNotice";

export function DictateButton({
  text,
  onText,
}: {
  text: string;
  onText(text: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const { isListening, problem, toggle } = useDictation(text, onText);
  return (
    <>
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
