import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PasscodePad } from "../../components/PasscodePad";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectTriesLeft, tryPasscode } from "../../store/lockSlice";

interface Props {
  onRight?(): void;
  onBiometrics?(): void;
}

/** Asks for the passcode. Every wrong one counts towards the lockout. */
export function PasscodeCheck({ onRight, onBiometrics }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const triesLeft = useAppSelector(selectTriesLeft);

  async function handleComplete(passcode: string): Promise<boolean> {
    const isRight = await dispatch(tryPasscode(passcode));
    if (isRight) onRight?.();
    return isRight;
  }

  function warning(): string | undefined {
    if (triesLeft === null) return undefined;
    return triesLeft === 1 ? t("lock.lastTry") : t("lock.triesLeft", { count: triesLeft });
  }

  return (
    <PasscodePad
      title={t("lock.enter")}
      error={warning()}
      onComplete={handleComplete}
      onBiometrics={onBiometrics}
    />
  );
}
