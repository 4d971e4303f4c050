import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { PaneHeading } from "../../components/PaneHeading";
import { SplitView } from "../../components/SplitView";
import { useIsWide } from "../../hooks/useIsWide";
import { useAppSelector } from "../../hooks/useStore";
import { selectDocumentName } from "../../store/documentSlice";
import type { ScreenProps } from "../../types/navigation";
import { DocumentList } from "./DocumentList";
import { DocumentViewer } from "./DocumentViewer";

export function DocumentsScreen({ route, navigation }: ScreenProps<"DocumentsScreen">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const [openId, setOpenId] = useState("");
  const openName = useAppSelector((state) => selectDocumentName(state, projectId, openId));
  const isWide = useIsWide();

  if (!isWide)
    return (
      <DocumentList
        projectId={projectId}
        onOpen={(documentId) => navigation.navigate("DocumentScreen", { projectId, documentId })}
      />
    );
  return (
    <SplitView before={<DocumentList projectId={projectId} onOpen={setOpenId} />}>
      {openName ? (
        <>
          <PaneHeading title={openName} />
          <DocumentViewer key={openId} projectId={projectId} documentId={openId} />
        </>
      ) : (
        <EmptyState icon="file-document-outline" text={t("documents.choose")} />
      )}
    </SplitView>
  );
}
