import type { LatLon, Pin, Stationing } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "../../components/AppDialog";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { useAppDispatch } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { pinName } from "../../services/labels/pinLabels";
import { coordinatesLabel, placeLabel } from "../../services/labels/placeLabels";
import { movePin } from "../../store/pinSlice";
import { showSaved } from "../../store/toastSlice";

interface Props {
  pin: Pin;
  to: LatLon;
  stationing: Stationing | null;
  onMoved(): void;
  onCancel(): void;
}

export function MovePinDialog({ pin, to, stationing, onMoved, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const task = useTask();

  async function handleMove(): Promise<void> {
    await dispatch(movePin(pin.id, to));
    await dispatch(showSaved(t("pin.moved", { name: pinName(pin) })));
    onMoved();
  }

  return (
    <AppDialog
      title={t("pin.moveTitle", { name: pinName(pin) })}
      action={{ label: t("pin.move"), isBusy: task.isBusy, onPress: () => task.run(handleMove) }}
      onDismiss={onCancel}
    >
      <Section>
        <ListRow
          overline={t("pin.moveFrom")}
          title={placeLabel(pin, stationing)}
          detail={coordinatesLabel(pin)}
        />
        <ListRow
          overline={t("pin.moveTo")}
          title={placeLabel(to, stationing)}
          detail={coordinatesLabel(to)}
        />
      </Section>
    </AppDialog>
  );
}
