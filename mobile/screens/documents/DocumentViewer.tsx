import { useNavigation } from "@react-navigation/native";
import { canEdit, documentPath } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { Footer } from "../../components/Footer";
import { IconButton } from "../../components/IconButton";
import { SwitchRow } from "../../components/SwitchRow";
import { commonStyles } from "../../constants/styles";
import { space } from "../../constants/theme";
import { useLoad } from "../../hooks/useLoad";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { dayLabel } from "../../services/labels/dateLabels";
import { dotted, sizeLabel } from "../../services/labels/numberLabels";
import { selectActor, selectIsProjectOpen } from "../../store/directorySlice";
import { keepDocument, loadDocuments, selectDocuments } from "../../store/documentSlice";
import { selectHasSignal } from "../../store/syncSlice";
import type { Navigation, RouteParams } from "../../types/navigation";
import { MediaView } from "../photos/MediaView";

export function DocumentViewer({
  projectId,
  documentId,
}: RouteParams["DocumentScreen"]): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const entries = useAppSelector((state) => selectDocuments(state, projectId));
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  const user = useAppSelector(selectActor);
  const hasSignal = useAppSelector(selectHasSignal);
  // A sheet that is being read stays up when the signal drops.
  const [hadSignal, setHadSignal] = useState(hasSignal);
  if (hasSignal && !hadSignal) setHadSignal(true);
  const task = useTask();
  useLoad(loadDocuments, projectId, ["document"]);

  const entry = entries?.find(({ document }) => document.id === documentId);
  if (!entry)
    return entries && <EmptyState icon="file-remove-outline" text={t("documents.wasDeleted")} />;
  const { document, keepOffline, opensOffline } = entry;

  return (
    <>
      <View style={commonStyles.fill}>
        {opensOffline || hadSignal ? (
          <MediaView path={documentPath(document)} label={document.name} />
        ) : (
          <EmptyState icon="cloud-download-outline" text={t("media.whenOnline")} />
        )}
      </View>
      <Footer>
        <View style={styles.bar}>
          <View style={commonStyles.fill}>
            <SwitchRow
              title={t("documents.keep")}
              detail={dotted(sizeLabel(document.sizeBytes), dayLabel(document.createdAt))}
              isOn={keepOffline}
              onChange={(isOn) => task.run(() => dispatch(keepDocument(document, isOn)))}
            />
          </View>
          {isOpen && canEdit(user, document) && (
            <IconButton
              icon="pencil-outline"
              colour="action"
              label={t("common.edit")}
              onPress={() => navigation.navigate("DocumentFormScreen", { projectId, document })}
            />
          )}
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", margin: -space.medium },
});
