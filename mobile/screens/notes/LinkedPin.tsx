import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { commonStyles } from "../../constants/styles";
import { useLoad } from "../../hooks/useLoad";
import { useStationing } from "../../hooks/useStationing";
import { useAppSelector } from "../../hooks/useStore";
import { pinName } from "../../services/labels/pinLabels";
import { placeLabel } from "../../services/labels/placeLabels";
import { loadPinDetail, selectPinDetail } from "../../store/pinSlice";
import type { Navigation, PinParams } from "../../types/navigation";

export function LinkedPin({
  projectId,
  pinId,
  onUnlink,
}: PinParams & { onUnlink?(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const stationing = useStationing(projectId);
  const pin = useAppSelector((state) => selectPinDetail(state, pinId)?.pin);
  useLoad(loadPinDetail, pinId, ["pin"]);
  return (
    <View style={[commonStyles.card, commonStyles.row]}>
      <View style={commonStyles.fill}>
        <ListRow
          icon="map-marker"
          title={pin ? pinName(pin) : t("pin.title")}
          detail={pin ? placeLabel(pin, stationing) : undefined}
          onPress={() => navigation.push("PinDetailScreen", { projectId, pinId })}
        />
      </View>
      {onUnlink && (
        <IconButton icon="link-off" colour="action" label={t("notes.unlink")} onPress={onUnlink} />
      )}
    </View>
  );
}
