import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { Columns } from "../../components/Columns";
import { FactGrid } from "../../components/FactGrid";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { Placeholder } from "../../components/Placeholder";
import { commonStyles } from "../../constants/styles";
import { useLoad } from "../../hooks/useLoad";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { shiftFacts } from "../../services/labels/shiftLabels";
import { tallyFacts } from "../../services/report/dailyReport";
import { selectIsProjectOpen } from "../../store/directorySlice";
import { loadShiftWork, selectShiftWork, shareReport } from "../../store/reportSlice";
import type { ScreenProps } from "../../types/navigation";
import { ShiftCard } from "./ShiftCard";

export function DailyReportScreen({
  route: { params },
  navigation,
}: ScreenProps<"DailyReportScreen">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const work = useAppSelector((state) => selectShiftWork(state, params));
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, params.projectId));
  const pdfTask = useTask();
  const csvTask = useTask();
  useLoad(loadShiftWork, params, ["pin", "shift"]);

  function handleEdit(): void {
    navigation.navigate("ShiftFormScreen", { ...params, editing: work?.shift ?? undefined });
  }

  // The phone shows one share sheet at a time.
  const footer = (
    <Columns>
      <ActionButton
        outlined
        label={t("report.shareCsv")}
        isBusy={csvTask.isBusy}
        disabled={pdfTask.isBusy}
        onPress={() => csvTask.run(() => dispatch(shareReport(params, "csv")))}
        style={commonStyles.grow}
      />
      <ActionButton
        label={t("report.sharePdf")}
        isBusy={pdfTask.isBusy}
        disabled={csvTask.isBusy}
        onPress={() => pdfTask.run(() => dispatch(shareReport(params, "pdf")))}
        style={commonStyles.grow}
      />
    </Columns>
  );

  return (
    <Page footer={footer}>
      <ShiftCard {...params} />
      {work?.shift === null && isOpen && (
        <Notice
          text={t("shift.missing")}
          action={{ label: t("shift.enter"), onPress: handleEdit }}
        />
      )}
      {work ? <FactGrid facts={tallyFacts(work)} /> : <Placeholder />}
      {work?.shift && <FactGrid facts={shiftFacts(work.shift)} />}
      {work?.shift && isOpen && (
        <ActionButton outlined icon="pencil-outline" label={t("shift.edit")} onPress={handleEdit} />
      )}
    </Page>
  );
}
