import type { ReactNode } from "react";
import { useAppSelector } from "../../hooks/useStore";
import { useTitle } from "../../hooks/useTitle";
import { selectDocumentName } from "../../store/documentSlice";
import type { ScreenProps } from "../../types/navigation";
import { DocumentViewer } from "./DocumentViewer";

export function DocumentScreen({ route: { params } }: ScreenProps<"DocumentScreen">): ReactNode {
  useTitle(
    useAppSelector((state) => selectDocumentName(state, params.projectId, params.documentId)),
  );
  return <DocumentViewer {...params} />;
}
