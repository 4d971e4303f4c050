import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { choosePasscode, selectUsesBiometrics } from "../../store/lockSlice";
import { showSaved } from "../../store/toastSlice";
import type { ScreenProps } from "../../types/navigation";
import { NewPasscode } from "../session/NewPasscode";
import { PasscodeCheck } from "../session/PasscodeCheck";

export function ChangePasscodeScreen({
  navigation,
}: ScreenProps<"ChangePasscodeScreen">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const usesBiometrics = useAppSelector(selectUsesBiometrics);
  const [knowsOld, setKnowsOld] = useState(false);
  const task = useTask();

  async function save(passcode: string): Promise<void> {
    await dispatch(choosePasscode(passcode, usesBiometrics));
    await dispatch(showSaved(t("settings.pinChanged")));
    navigation.goBack();
  }

  if (!knowsOld) return <PasscodeCheck onRight={() => setKnowsOld(true)} />;
  return <NewPasscode onChosen={(passcode) => task.run(() => save(passcode))} />;
}
