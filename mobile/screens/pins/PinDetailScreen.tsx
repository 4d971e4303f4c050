import { useEffect, type ReactNode } from "react";
import { useAppSelector } from "../../hooks/useStore";
import { pinName } from "../../services/labels/pinLabels";
import { selectPinDetail } from "../../store/pinSlice";
import type { ScreenProps } from "../../types/navigation";
import { PinDetail } from "./PinDetail";

export function PinDetailScreen({ route, navigation }: ScreenProps<"PinDetailScreen">): ReactNode {
  const pin = useAppSelector((state) => selectPinDetail(state, route.params.pinId)?.pin);
  const title = pin && pinName(pin);

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return <PinDetail {...route.params} onDeleted={navigation.goBack} />;
}
