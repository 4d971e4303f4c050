import type { Envelope } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Columns } from "../../components/Columns";
import { EmptyState } from "../../components/EmptyState";
import { FactGrid } from "../../components/FactGrid";
import { ListRow } from "../../components/ListRow";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { commonStyles } from "../../constants/styles";
import { space } from "../../constants/theme";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import type { Conflict } from "../../services/conflictService";
import { momentLabel } from "../../services/labels/dateLabels";
import { labelsOf } from "../../services/labels/recordLabels";
import { selectNames } from "../../store/directorySlice";
import { resolveConflict, selectConflict } from "../../store/outboxSlice";
import { selectUnits } from "../../store/settingsSlice";
import { showSaved } from "../../store/toastSlice";
import type { ScreenProps } from "../../types/navigation";

export function ConflictScreen({ route, navigation }: ScreenProps<"ConflictScreen">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const conflict = useAppSelector((state) => selectConflict(state, route.params.recordId));
  const names = useAppSelector(selectNames);
  const units = useAppSelector(selectUnits);
  const task = useTask();
  if (!conflict) return <EmptyState icon="check-circle-outline" text={t("conflict.settled")} />;

  const labels = labelsOf(conflict.entity);

  function valuesOf(version: Envelope): Map<string, string> {
    const values = new Map(labels.facts(version, units).map(({ label, value }) => [label, value]));
    return values.set(t("conflict.deleted"), version.deleted ? t("common.yes") : t("common.no"));
  }

  async function choose(chosen: Conflict, choice: "mine" | "theirs"): Promise<void> {
    await dispatch(resolveConflict(chosen, choice));
    await dispatch(showSaved(t("conflict.settled")));
    navigation.goBack();
  }

  const [mine, theirs] = [valuesOf(conflict.mine), valuesOf(conflict.theirs)];
  const fields = [...new Set([...mine.keys(), ...theirs.keys()])].map((label) => ({
    label,
    value: mine.get(label) || "–",
    other: theirs.get(label) || "–",
  }));

  return (
    <Page
      footer={
        <Columns>
          <ActionButton
            label={t("conflict.useMine")}
            style={commonStyles.grow}
            onPress={() => task.run(() => choose(conflict, "mine"))}
          />
          <ActionButton
            label={t("conflict.keepTheirs")}
            style={commonStyles.grow}
            onPress={() => task.run(() => choose(conflict, "theirs"))}
          />
        </Columns>
      }
    >
      <ListRow
        asCard
        icon={labels.icon}
        title={labels.name(conflict.mine)}
        detail={t("conflict.intro")}
      />
      <Section>
        <View style={[styles.field, styles.pair]}>
          {[conflict.mine, conflict.theirs].map((version) => (
            <View key={version.revision} accessible style={commonStyles.fill}>
              <AppText colour="action" bold>
                {version === conflict.mine ? t("conflict.mine") : names[version.updatedBy]}
              </AppText>
              <AppText size="small" colour="muted">
                {momentLabel(version.updatedAt)}
              </AppText>
            </View>
          ))}
        </View>
        {fields
          .filter(({ value, other }) => value !== other)
          .map(({ label, value, other }) => (
            <View
              key={label}
              accessible
              aria-label={t("conflict.difference", { label, mine: value, theirs: other })}
              style={styles.field}
            >
              <AppText size="small" colour="muted">
                {label}
              </AppText>
              <View style={styles.pair}>
                <AppText size="title" style={commonStyles.fill}>
                  {value}
                </AppText>
                <AppText size="title" style={commonStyles.fill}>
                  {other}
                </AppText>
              </View>
            </View>
          ))}
      </Section>
      <AppText role="heading" bold>
        {t("conflict.same")}
      </AppText>
      <FactGrid facts={fields.filter(({ value, other }) => value === other)} />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { padding: space.medium },
  pair: { flexDirection: "row", gap: space.medium },
});
