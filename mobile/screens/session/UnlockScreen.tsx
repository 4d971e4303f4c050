import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { commonStyles } from "../../constants/styles";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectUsesBiometrics, tryBiometrics } from "../../store/lockSlice";
import { PasscodeCheck } from "./PasscodeCheck";

/** Android's back button must not reach the screens underneath. */
function leaveApp(): boolean {
  BackHandler.exitApp();
  return true;
}

export function UnlockScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const usesBiometrics = useAppSelector(selectUsesBiometrics);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", leaveApp);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (usesBiometrics) void dispatch(tryBiometrics());
  }, [dispatch, usesBiometrics]);

  return (
    <SafeAreaView aria-modal style={commonStyles.cover}>
      <PasscodeCheck onBiometrics={usesBiometrics ? () => dispatch(tryBiometrics()) : undefined} />
    </SafeAreaView>
  );
}
