import { formatStation, type Occurrence, type Stationing } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "../../components/AppDialog";
import { ListRow } from "../../components/ListRow";
import { equationLabel, missingStationLabel } from "./labels";

interface Search {
  station: number;
  offset?: number;
  onFound(occurrence: Occurrence): void;
  onMissing(reason: string): void;
}

interface StationLookup {
  find(search: Search): void;
  /** Render this when there is one. It asks which place a repeated station means. */
  question: ReactNode;
}

/** Finds a typed station, which an equation may have skipped or repeated. */
export function useStationLookup(stationing: Stationing | null): StationLookup {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<{ search: Search; occurrences: Occurrence[] } | null>(null);

  function find(search: Search): void {
    if (!stationing) return search.onMissing(t("station.none"));

    const occurrences = stationing.occurrencesOf(search.station, search.offset);
    if (occurrences.length > 1) setAsked({ search, occurrences });
    else if (occurrences[0]) search.onFound(occurrences[0]);
    else search.onMissing(missingStationLabel(search.station, stationing));
  }

  const question = stationing && asked && (
    <AppDialog
      title={t("equation.which", { station: formatStation(asked.search.station, stationing.unit) })}
      onDismiss={() => setAsked(null)}
    >
      {asked.occurrences.map((occurrence, index) => {
        const isBefore = index === 0;
        const equation = stationing.equations[isBefore ? occurrence.region : occurrence.region - 1];
        return (
          <ListRow
            key={occurrence.region}
            asCard
            icon={isBefore ? "ray-end" : "ray-start"}
            title={t(isBefore ? "equation.before" : "equation.after")}
            detail={equation && equationLabel(equation, stationing.unit)}
            onPress={() => asked.search.onFound(occurrence)}
          />
        );
      })}
    </AppDialog>
  );
  return { find, question };
}
