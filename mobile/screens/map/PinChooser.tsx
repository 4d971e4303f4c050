import type { Pin, Stationing } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "../../components/AppDialog";
import { PinRow } from "../../components/PinRow";
import { Section } from "../../components/Section";
import { useAppSelector } from "../../hooks/useStore";
import { selectNames } from "../../store/directorySlice";

interface Props {
  pins: Pin[];
  stationing: Stationing | null;
  onChoose(pinId: string): void;
  onClose(): void;
}

export function PinChooser({ pins, stationing, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const names = useAppSelector(selectNames);

  function handleChoose(pinId: string): void {
    onClose();
    onChoose(pinId);
  }

  return (
    <AppDialog
      title={t("map.choosePin")}
      text={pins.length === 0 ? t("map.noPins") : undefined}
      onDismiss={onClose}
    >
      <Section>
        {pins.map((pin) => (
          <PinRow
            key={pin.id}
            pin={pin}
            stationing={stationing}
            author={names[pin.createdBy]}
            onPress={() => handleChoose(pin.id)}
          />
        ))}
      </Section>
    </AppDialog>
  );
}
