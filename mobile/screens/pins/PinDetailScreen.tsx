import { type ReactNode } from "react";
import { useAppSelector } from "../../hooks/useStore";
import { useTitle } from "../../hooks/useTitle";
import { pinName } from "../../services/labels/pinLabels";
import { selectPinDetail } from "../../store/pinSlice";
import type { ScreenProps } from "../../types/navigation";
import { PinDetail } from "./PinDetail";

export function PinDetailScreen({ route, navigation }: ScreenProps<"PinDetailScreen">): ReactNode {
  const pin = useAppSelector((state) => selectPinDetail(state, route.params.pinId)?.pin);
  useTitle(pin && pinName(pin));

  return (
    <PinDetail
      {...route.params}
      onOpenPin={(pinId) => navigation.push("PinDetailScreen", { ...route.params, pinId })}
      onDeleted={navigation.goBack}
    />
  );
}
