import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FilterChip } from "../../components/FilterChip";
import { space } from "../../constants/theme";
import { filterLabel } from "../../services/labels/filterLabels";
import type { FilterName, TestFilter } from "../../services/testFilterService";
import type { ViewKey } from "../../store/qualitySlice";
import { FilterDialog } from "./FilterDialog";

interface Props {
  view: ViewKey;
  filter: TestFilter;
  onChange(changes: TestFilter): void;
}

const BY_NAME = ["lot", "lift"] as const;

export function TestFilters({ view, filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<FilterName | null>(null);
  const { onlyOpenFailures = false } = filter;
  const shiftLabel = filterLabel("day", filter.day);

  function handleChoose(name: FilterName, value: string | undefined): void {
    setChoosing(null);
    onChange({ [name]: value });
  }

  return (
    <View style={styles.rows}>
      <View style={styles.chips}>
        <FilterChip icon="calendar" label={shiftLabel} onPress={() => setChoosing("day")} />
        <FilterChip
          role="checkbox"
          aria-checked={onlyOpenFailures}
          icon={onlyOpenFailures ? "checkbox-marked" : "checkbox-blank-outline"}
          label={t("tests.failing")}
          isOn={onlyOpenFailures}
          onPress={() => onChange({ onlyOpenFailures: !onlyOpenFailures })}
        />
      </View>
      <View style={styles.chips}>
        {BY_NAME.map((name) => (
          <FilterChip
            key={name}
            icon="filter-variant"
            label={filterLabel(name, filter[name])}
            isOn={filter[name] !== undefined}
            onPress={() => setChoosing(name)}
          />
        ))}
      </View>
      {choosing && (
        <FilterDialog
          view={view}
          name={choosing}
          filter={filter}
          onChoose={(value) => handleChoose(choosing, value)}
          onClose={() => setChoosing(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.small },
  chips: { flexDirection: "row", gap: space.small },
});
