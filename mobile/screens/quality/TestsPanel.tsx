import { useNavigation } from "@react-navigation/native";
import { lotsNamedBy } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";
import { ActionButton } from "../../components/ActionButton";
import { CompactionChart } from "../../components/CompactionChart";
import { EmptyState } from "../../components/EmptyState";
import { ListPage } from "../../components/ListPage";
import { Notice } from "../../components/Notice";
import { TestRow } from "../../components/TestRow";
import { useRefresh } from "../../hooks/useRefresh";
import { useStationing } from "../../hooks/useStationing";
import { useAppSelector } from "../../hooks/useStore";
import { selectNames } from "../../store/directorySlice";
import type { Navigation } from "../../types/navigation";
import { LotFiguresSection } from "./LotFiguresSection";
import { TestFilters } from "./TestFilters";
import { useTests } from "./useTests";

interface Props {
  projectId: string;
  onOpenPin(pinId: string): void;
}

/** The body of the Tests screen, which is also the tablet's side panel. */
export function TestsPanel({ projectId, onOpenPin }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const stationing = useStationing(projectId);
  const names = useAppSelector(selectNames);
  const refresh = useRefresh();
  const handleOpenPin = useLatestCallback(onOpenPin);
  const { view, tests, latestDay, hasEarlier, filter, changeFilter, showEarlier } =
    useTests(projectId);
  const day = filter.day ?? latestDay;
  const hasSeveralAuthors = new Set(tests?.map(({ pin }) => pin.createdBy)).size > 1;

  function emptyText(): string {
    if (filter.onlyOpenFailures) return t("tests.noOpenFailures");
    return filter.lot || filter.lift ? t("tests.noMatch") : t("tests.empty");
  }

  const header = tests && (
    <>
      <TestFilters view={view} filter={filter} onChange={changeFilter} />
      {stationing && (
        <CompactionChart tests={tests} stationing={stationing} onOpenPin={onOpenPin} />
      )}
      {stationing && hasEarlier && <Notice text={t("tests.chartOfNewest")} />}
      {!stationing && tests.length > 0 && <Notice text={t("tests.chartNeedsStationing")} />}
      <LotFiguresSection view={view} lots={lotsNamedBy(tests)} />
    </>
  );

  return (
    <ListPage
      ruled
      header={header}
      items={tests}
      keyOf={({ pin }) => pin.id}
      renderItem={(entry) => (
        <TestRow
          entry={entry}
          stationing={stationing}
          names={names}
          showsAuthor={hasSeveralAuthors}
          onOpenPin={handleOpenPin}
        />
      )}
      empty={<EmptyState icon="chart-scatter-plot" text={emptyText()} />}
      footer={
        day && (
          <ActionButton
            icon="file-pdf-box"
            label={t("report.title")}
            onPress={() => navigation.navigate("DailyReportScreen", { projectId, day })}
          />
        )
      }
      onRefresh={refresh}
      onEndReached={showEarlier}
    />
  );
}
