import type { LatLon, Pin, Stationing } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Columns } from "../../components/Columns";
import { commonStyles } from "../../constants/styles";
import { useAppDispatch } from "../../hooks/useStore";
import { pinName } from "../../services/labels/pinLabels";
import { takePlace } from "../../store/mapSlice";
import { MovePinDialog } from "./MovePinDialog";

interface Props {
  pin: Pin;
  stationing: Stationing | null;
  onDone(): void;
}

/** Moving a pin without dragging it, which is hard in gloves and impossible with a screen reader. */
export function MoveToCrosshair({ pin, stationing, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [to, setTo] = useState<LatLon | null>(null);
  return (
    <>
      <AppText bold>{t("pin.aim", { name: pinName(pin) })}</AppText>
      <Columns>
        <ActionButton
          outlined
          label={t("common.cancel")}
          onPress={onDone}
          style={commonStyles.grow}
        />
        <ActionButton
          label={t("pin.moveToCrosshair")}
          onPress={async () => setTo(await dispatch(takePlace()))}
        />
      </Columns>
      {to && (
        <MovePinDialog
          pin={pin}
          to={to}
          stationing={stationing}
          onMoved={onDone}
          onCancel={() => setTo(null)}
        />
      )}
    </>
  );
}
