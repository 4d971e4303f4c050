import { useNavigation } from "@react-navigation/native";
import { isForemanOrOffice } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { EmptyState } from "../../components/EmptyState";
import { Icon } from "../../components/Icon";
import { ListPage } from "../../components/ListPage";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { useLoad } from "../../hooks/useLoad";
import { useRefresh } from "../../hooks/useRefresh";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { selectActor, selectIsProjectOpen } from "../../store/directorySlice";
import { loadDocuments, pickDocument, selectDocuments } from "../../store/documentSlice";
import type { Navigation, ProjectParams } from "../../types/navigation";
import { DocumentRow } from "./DocumentRow";

export function DocumentList({
  projectId,
  onOpen,
}: ProjectParams & { onOpen(documentId: string): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const entries = useAppSelector((state) => selectDocuments(state, projectId));
  const mayUpload = useAppSelector(
    (state) => selectIsProjectOpen(state, projectId) && isForemanOrOffice(selectActor(state)),
  );
  const [closedFolders, setClosedFolders] = useState<string[]>([]);
  const handleRefresh = useRefresh();
  const task = useTask();
  useLoad(loadDocuments, projectId, ["document"]);

  async function handleUpload(): Promise<void> {
    const document = await dispatch(pickDocument(projectId));
    if (document) navigation.navigate("DocumentFormScreen", { projectId, document });
  }

  function renderFolder(folder: string): ReactNode {
    const inside = entries?.filter(({ document }) => document.folder === folder) ?? [];
    const isOpen = !closedFolders.includes(folder);
    return (
      <Section>
        <ListRow
          icon={isOpen ? "folder-open" : "folder"}
          title={folder || t("documents.noFolder")}
          detail={t("documents.count", { count: inside.length })}
          aria-expanded={isOpen}
          end={<Icon name={isOpen ? "chevron-up" : "chevron-down"} colour="muted" size={32} />}
          onPress={() =>
            setClosedFolders(
              isOpen ? [...closedFolders, folder] : closedFolders.filter((name) => name !== folder),
            )
          }
        />
        {isOpen &&
          inside.map((entry) => (
            <DocumentRow
              key={entry.document.id}
              {...entry}
              onOpen={() => onOpen(entry.document.id)}
            />
          ))}
      </Section>
    );
  }

  return (
    <ListPage
      items={entries && [...new Set(entries.map(({ document }) => document.folder))]}
      keyOf={(folder) => `/${folder}`}
      renderItem={renderFolder}
      empty={<EmptyState icon="folder-outline" text={t("documents.empty")} />}
      onRefresh={handleRefresh}
      footer={
        mayUpload && (
          <ActionButton
            icon="upload"
            label={t("documents.upload")}
            isBusy={task.isBusy}
            onPress={() => task.run(handleUpload)}
          />
        )
      }
    />
  );
}
