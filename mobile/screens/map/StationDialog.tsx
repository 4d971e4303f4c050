import {
  distance,
  FARTHEST_OFFSET,
  formatStation,
  type LatLon,
  type Stationing,
  type StationOffset,
  type StationUnit,
} from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { AppDialog } from "../../components/AppDialog";
import { Choices } from "../../components/Choices";
import { Columns } from "../../components/Columns";
import { FormField } from "../../components/FormField";
import { useEntryForm } from "../../hooks/useEntryForm";
import { TEXT } from "../../services/formFields";

interface Props {
  title: string;
  actionLabel: string;
  stationing: Stationing | null;
  unit: StationUnit;
  /** With this, the dialog asks for an offset too, and starts from these values. */
  start?: Partial<StationOffset>;
  onFound(point: LatLon): void;
  onClose(): void;
}

// A number pad has no minus sign, so the side is a choice of its own.
const SIDES = ["left", "right"] as const;

const typedPlace = z.object({
  station: distance,
  offset: z.number().min(0).max(FARTHEST_OFFSET).nullable(),
  side: z.enum(SIDES),
});

/** Turns a typed station into a place on the ground. */
export function StationDialog({
  title,
  actionLabel,
  stationing,
  unit,
  start,
  onFound,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const startOffset = Number(start?.offset?.toFixed(2) ?? 0);
  const form = useEntryForm({
    schema: typedPlace,
    fields: {
      station: { type: "station", unit },
      offset: { type: "decimal", decimals: 0, unit: t(`units.${unit}`) },
      side: TEXT,
    },
    start: {
      station: start?.station,
      offset: Math.abs(startOffset),
      side: startOffset < 0 ? "left" : "right",
    },
  });

  function find({ station, offset, side }: z.infer<typeof typedPlace>): void {
    if (!stationing) return form.setError("station", t("station.none"));

    const [point] = stationing.pointsAt(station, (offset ?? 0) * (side === "left" ? -1 : 1));
    if (!point) {
      const range = {
        first: formatStation(stationing.firstStation, unit),
        last: formatStation(stationing.lastStation, unit),
      };
      return form.setError("station", t("station.outOfRange", range));
    }
    onClose();
    onFound(point);
  }

  function handleSubmit(): Promise<void> {
    return form.submit(find);
  }

  return (
    <AppDialog
      title={title}
      action={{ label: actionLabel, onPress: handleSubmit }}
      onDismiss={onClose}
    >
      <Columns>
        <FormField
          form={form}
          name="station"
          label={t("field.station")}
          autoFocus
          onSubmitEditing={start ? undefined : handleSubmit}
        />
        {start && (
          <FormField
            form={form}
            name="offset"
            label={t("field.offset")}
            onSubmitEditing={handleSubmit}
          />
        )}
      </Columns>
      {start && (
        <Choices
          label={t("station.sideLabel")}
          options={SIDES}
          labelOf={(side) => t(`station.side.${side}`)}
          value={form.texts.side}
          onChange={(side) => form.setText("side", side)}
        />
      )}
    </AppDialog>
  );
}
