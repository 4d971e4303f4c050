import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PasscodePad } from "../../components/PasscodePad";

/** Asks for a new passcode twice. */
export function NewPasscode({ onChosen }: { onChosen(passcode: string): void }): ReactNode {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string | null>(null);
  const [didDiffer, setDidDiffer] = useState(false);

  function handleComplete(passcode: string): boolean {
    const differs = first !== null && passcode !== first;
    setDidDiffer(differs);
    setFirst(differs ? null : passcode);
    if (passcode === first) onChosen(passcode);
    return !differs;
  }

  return (
    <PasscodePad
      title={first === null ? t("lock.choose") : t("lock.repeat")}
      hint={t("lock.why")}
      error={didDiffer ? t("lock.differed") : undefined}
      onComplete={handleComplete}
    />
  );
}
