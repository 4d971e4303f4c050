import { useNavigation } from "@react-navigation/native";
import { filesOf, type Mix, type Note, type Pin } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppDialog } from "../../components/AppDialog";
import { AppText } from "../../components/AppText";
import { Columns } from "../../components/Columns";
import { ListRow } from "../../components/ListRow";
import { SyncBadge } from "../../components/SyncBadge";
import { TransferMeter } from "../../components/TransferMeter";
import { commonStyles } from "../../constants/styles";
import { space } from "../../constants/theme";
import { useOpenPinForm } from "../../hooks/useOpenPinForm";
import { useRefresh } from "../../hooks/useRefresh";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { shortMomentLabel } from "../../services/labels/dateLabels";
import { refusalLabel } from "../../services/labels/errorLabels";
import { dotted } from "../../services/labels/numberLabels";
import { labelsOf } from "../../services/labels/recordLabels";
import type { UnsentWork } from "../../services/unsentService";
import { selectProject } from "../../store/directorySlice";
import { selectTransfer } from "../../store/mediaSlice";
import { discardWork } from "../../store/outboxSlice";
import type { Navigation } from "../../types/navigation";

/** Opens the record's form, for the kinds that have one. */
function useCorrection({ entity, record }: UnsentWork): (() => void) | undefined {
  const navigation = useNavigation<Navigation>();
  const { openEdit } = useOpenPinForm();
  const { id, projectId } = record;
  if (entity === "pin") return () => openEdit(record as Pin);
  if (entity === "note")
    return () =>
      navigation.navigate("NoteEditorScreen", { projectId, noteId: id, editing: record as Note });
  if (entity === "mix")
    return () =>
      navigation.navigate("MixFormScreen", { projectId, mixId: id, editing: record as Mix });
  if (entity === "alignment")
    return () => navigation.navigate("AlignmentSetupScreen", { projectId });
}

export function UnsentCard({ work }: { work: UnsentWork }): ReactNode {
  const { entity, record, refusal, isBlocked } = work;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const project = useAppSelector((state) => selectProject(state, record.projectId));
  const transfer = useAppSelector((state) =>
    selectTransfer(state, filesOf(entity, record).at(-1)?.path),
  );
  const [isDiscarding, setDiscarding] = useState(false);
  const handleCorrect = useCorrection(work);
  const refresh = useRefresh();
  const task = useTask();
  // A note whose pin was discarded can go once it is unlinked.
  const isCorrectable =
    refusal?.code === "invalid" || (refusal?.code === "missingRecord" && entity === "note");
  const name = labelsOf(entity).name(record);

  return (
    <View style={commonStyles.card}>
      <ListRow
        icon={labelsOf(entity).icon}
        title={record.deleted ? t("delete.done", { name }) : name}
        detail={dotted(
          project?.name,
          isBlocked ? t("outbox.blocked") : shortMomentLabel(record.updatedAt),
        )}
        end={<SyncBadge state={refusal ? "failed" : "pending"} />}
      />
      {transfer && (
        <View style={styles.below}>
          <TransferMeter {...transfer} />
        </View>
      )}
      {refusal && (
        <View style={styles.below}>
          <AppText colour="fail">{refusalLabel(refusal)}</AppText>
          {isCorrectable && handleCorrect && (
            <ActionButton label={t("outbox.correct")} onPress={handleCorrect} />
          )}
          <Columns>
            <ActionButton
              outlined
              label={t("common.retry")}
              isBusy={task.isBusy}
              onPress={() => task.run(refresh)}
            />
            <ActionButton
              outlined
              destroys
              label={t("common.discard")}
              onPress={() => setDiscarding(true)}
            />
          </Columns>
        </View>
      )}
      {isDiscarding && (
        <AppDialog
          title={t("outbox.discardTitle", { name })}
          text={t("outbox.discardText")}
          action={{
            label: t("common.discard"),
            destroys: true,
            onPress: () => task.run(() => dispatch(discardWork(work))),
          }}
          onDismiss={() => setDiscarding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  below: { padding: space.medium, paddingTop: 0, gap: space.small },
});
