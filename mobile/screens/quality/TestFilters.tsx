import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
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

export function TestFilters({ view, filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<FilterName | null>(null);
  const { onlyOpenFailures = false } = filter;
  const shiftLabel = filterLabel("day", filter.day);

  function handleChoose(name: FilterName, value: string | undefined): void {
    setChoosing(null);
    onChange({ [name]: value });
  }

  function dropDown(name: "lot" | "lift", title: string): ReactNode {
    const isOn = filter[name] !== undefined;
    return (
      <FilterChip
        label={isOn ? filterLabel(name, filter[name]) : title}
        trailingIcon="menu-down"
        isOn={isOn}
        onPress={() => setChoosing(name)}
      />
    );
  }

  const lotChip = dropDown("lot", t("test.lot"));
  const liftChip = dropDown("lift", t("field.lift"));
  return (
    <>
      <ScrollView horizontal style={styles.edgeToEdge} contentContainerStyle={styles.chips}>
        <FilterChip icon="calendar" label={shiftLabel} onPress={() => setChoosing("day")} />
        {lotChip}
        <FilterChip
          role="checkbox"
          aria-checked={onlyOpenFailures}
          icon={onlyOpenFailures ? "check" : undefined}
          label={t("tests.failing")}
          isOn={onlyOpenFailures}
          onPress={() => onChange({ onlyOpenFailures: !onlyOpenFailures })}
        />
        {liftChip}
      </ScrollView>
      {choosing && (
        <FilterDialog
          view={view}
          name={choosing}
          filter={filter}
          onChoose={(value) => handleChoose(choosing, value)}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A chip that the screen's edge cuts shows that the row scrolls.
  edgeToEdge: { marginHorizontal: -space.large },
  chips: { gap: space.small, paddingHorizontal: space.large },
});
