import type { PastVersion, Pin, UnitSystem } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { momentLabel } from "../../services/labels/dateLabels";
import { pinFacts, recordedStationLabel } from "../../services/labels/pinLabels";

interface Props {
  pin: Pin;
  history: PastVersion<Pin>[];
  names: Record<string, string>;
  units: UnitSystem;
}

/** Every version, newest first, each with what it changed. */
export function PinHistory({ pin, history, names, units }: Props): ReactNode {
  const { t } = useTranslation();
  const versions = [{ record: pin, lost: false }, ...history];

  function changesOf(version: Pin): string[] {
    const base = versions.find(({ record }) => record.revision === version.baseRevision)?.record;
    if (!base)
      return version.station === null
        ? []
        : [t("history.recordedAt", { place: recordedStationLabel(version) })];

    const before = new Map(pinFacts(base, units).map(({ label, value }) => [label, value]));
    return pinFacts(version, units)
      .filter(({ label, value }) => before.get(label) !== value)
      .map(({ label, value }) =>
        t("history.change", { label, before: before.get(label) ?? "–", after: value }),
      );
  }

  function titleOf({ deleted, baseRevision, updatedBy }: Pin): string {
    const name = names[updatedBy];
    if (deleted) return t("history.deleted", { name });
    return baseRevision === null ? t("history.created", { name }) : t("history.edited", { name });
  }

  return (
    <Section title={t("history.title")}>
      {versions.map(({ record, lost }) => (
        <ListRow
          key={record.revision}
          title={titleOf(record)}
          detail={[
            momentLabel(record.updatedAt),
            ...changesOf(record),
            ...(lost ? [t("history.lost")] : []),
          ].join("\n")}
        />
      ))}
    </Section>
  );
}
