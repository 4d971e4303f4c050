import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppDialog } from "../../components/AppDialog";
import { commonStyles } from "../../constants/styles";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { askBiometrics, choosePasscode, selectHasBiometrics } from "../../store/lockSlice";
import { NewPasscode } from "./NewPasscode";

export function PasscodeSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasBiometrics = useAppSelector(selectHasBiometrics);
  const [chosen, setChosen] = useState<string | null>(null);
  const task = useTask();

  function handleFinish(passcode: string, wantsBiometrics: boolean = false): Promise<void> {
    return task.run(async () =>
      dispatch(choosePasscode(passcode, wantsBiometrics && (await dispatch(askBiometrics())))),
    );
  }

  return (
    <SafeAreaView style={commonStyles.cover}>
      <NewPasscode onChosen={hasBiometrics ? setChosen : handleFinish} />
      {chosen !== null && (
        <AppDialog
          title={t("lock.biometrics")}
          text={t("lock.offer")}
          action={{ label: t("lock.turnOn"), onPress: () => handleFinish(chosen, true) }}
          dismissLabel={t("lock.notNow")}
          onDismiss={() => handleFinish(chosen)}
        />
      )}
    </SafeAreaView>
  );
}
