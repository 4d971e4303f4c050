import { documentPath } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Touchable } from "../../components/Touchable";
import { TransferMeter } from "../../components/TransferMeter";
import { commonStyles } from "../../constants/styles";
import { space } from "../../constants/theme";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { dotted, sizeLabel } from "../../services/labels/numberLabels";
import { keepDocument, type DocumentEntry } from "../../store/documentSlice";
import { selectTransfer } from "../../store/mediaSlice";
import { selectHasSignal, selectSyncState } from "../../store/syncSlice";

export function DocumentRow({
  document,
  keepOffline,
  opensOffline,
  onOpen,
}: DocumentEntry & { onOpen(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSignal = useAppSelector(selectHasSignal);
  const syncState = useAppSelector((state) => selectSyncState(state, document.id));
  const transfer = useAppSelector((state) => selectTransfer(state, documentPath(document)));
  const task = useTask();

  function availability(): string | null {
    if (syncState !== "synced") return t(`sync.state.${syncState}`);
    if (opensOffline) return t("documents.kept");
    if (!hasSignal) return t("media.whenOnline");
    return keepOffline ? t("documents.fetching") : null;
  }

  return (
    <>
      <View style={styles.row}>
        <View style={commonStyles.fill}>
          <ListRow
            icon={document.mime === "application/pdf" ? "file-pdf-box" : "file-image-outline"}
            title={document.name}
            detail={dotted(sizeLabel(document.sizeBytes), availability())}
            onPress={onOpen}
          />
        </View>
        <Touchable
          role="switch"
          aria-checked={keepOffline}
          aria-label={dotted(t("documents.keep"), document.name)}
          style={styles.keep}
          onPress={() => task.run(() => dispatch(keepDocument(document, !keepOffline)))}
        >
          {opensOffline ? (
            <Icon name="check-circle" colour="pass" size={30} />
          ) : (
            <Icon
              name={keepOffline ? "progress-download" : "download-circle-outline"}
              colour="action"
              size={30}
            />
          )}
        </Touchable>
      </View>
      {transfer && (
        <View style={styles.meter}>
          <TransferMeter {...transfer} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  keep: { alignItems: "center" },
  meter: { paddingHorizontal: space.medium, paddingBottom: space.small },
});
