import { useNavigation } from "@react-navigation/native";
import type { Pin, PinType } from "@tackline/rules";
import { v4 as newId } from "uuid";
import { startPinForm } from "../store/pinSlice";
import type { Navigation, Place } from "../types/navigation";
import { useAppDispatch } from "./useStore";

const FORMS = {
  poi: "PoiFormScreen",
  photo: "PoiFormScreen",
  gauge: "GaugeFormScreen",
  core: "CoreFormScreen",
} as const;

interface PinFormOpener {
  openNew(projectId: string, type: PinType, place: Place, retestOf?: Pin): Promise<void>;
  openEdit(pin: Pin): void;
}

export function useOpenPinForm(): PinFormOpener {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  return {
    async openNew(projectId, type, place, retestOf) {
      const start = await dispatch(startPinForm(projectId, type));
      navigation.push(FORMS[type], { projectId, pinId: newId(), place, retestOf, ...start });
    },
    openEdit(pin) {
      const { projectId, id, lat, lon } = pin;
      navigation.push(FORMS[pin.type], { projectId, pinId: id, place: { lat, lon }, editing: pin });
    },
  };
}
