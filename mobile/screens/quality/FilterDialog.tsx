import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { AppDialog } from "../../components/AppDialog";
import { OptionRow } from "../../components/OptionRow";
import { Section } from "../../components/Section";
import { useLoad } from "../../hooks/useLoad";
import { useAppSelector } from "../../hooks/useStore";
import { filterLabel } from "../../services/labels/filterLabels";
import type { FilterName, TestFilter } from "../../services/testFilterService";
import { loadFilterOptions, selectTestsView, type ViewKey } from "../../store/qualitySlice";

interface Props {
  view: ViewKey;
  name: FilterName;
  filter: TestFilter;
  /** Undefined stands for all. */
  onChoose(value: string | undefined): void;
  onClose(): void;
}

const TITLES = { day: "shift.label", lot: "test.lot", lift: "field.lift" } as const;
const PAGE_SIZE = 30;

export function FilterDialog({ view, name, filter, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE_SIZE);
  const options = useAppSelector((state) => selectTestsView(state, view.viewId).options);
  const values = options?.[name] ?? [];
  useLoad(loadFilterOptions, { ...view, name, day: filter.day, limit: shown + 1 }, ["pin"]);

  return (
    <AppDialog title={t(TITLES[name])} onDismiss={onClose}>
      <Section>
        {[undefined, ...values.slice(0, shown)].map((value) => (
          <OptionRow
            key={value ?? ""}
            title={filterLabel(name, value)}
            isChosen={value === filter[name]}
            onPress={() => onChoose(value)}
          />
        ))}
      </Section>
      {values.length > shown && (
        <ActionButton
          outlined
          label={t("tests.showEarlier")}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </AppDialog>
  );
}
