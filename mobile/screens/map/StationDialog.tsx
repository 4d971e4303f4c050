import {
  distance,
  FARTHEST_OFFSET,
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
import { useStationLookup } from "../alignment/useStationLookup";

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
  const lookup = useStationLookup(stationing);

  function find({ station, offset, side }: z.infer<typeof typedPlace>): void {
    lookup.find({
      station,
      offset: (offset ?? 0) * (side === "left" ? -1 : 1),
      onMissing: (reason) => form.setError("station", reason),
      onFound({ point }) {
        onClose();
        onFound(point);
      },
    });
  }

  function handleSubmit(): Promise<void> {
    return form.submit(find);
  }

  if (lookup.question) return lookup.question;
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
