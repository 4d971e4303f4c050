import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  documentMimes,
  documentPath,
  limits,
  SNIFF_BYTES,
  sniffMime,
  type ProjectDocument,
  type Unstamped,
} from "@tackline/rules";
import { v4 as newId } from "uuid";
import type { Thunk } from ".";
import { listDocuments, setKeepOffline, type ListedDocument } from "../services/documentService";
import { removeDownload } from "../services/downloadCleanup";
import { editRecords } from "../services/editService";
import { t } from "../services/i18n";
import { WordedError } from "../services/labels/errorLabels";
import { sizeLabel } from "../services/labels/numberLabels";

export interface DocumentEntry extends ListedDocument {
  /** Marked to be kept, and here in whole. */
  opensOffline: boolean;
}

/** By project id. */
const initialState: Record<string, DocumentEntry[]> = {};

export const documentSlice = createSlice({
  name: "documents",
  initialState,
  reducers: {
    documentsLoaded(
      state,
      { payload }: PayloadAction<{ projectId: string; entries: DocumentEntry[] }>,
    ) {
      state[payload.projectId] = payload.entries;
    },
  },
  selectors: {
    selectDocuments: (state, projectId: string) => state[projectId],
    selectDocumentName: (state, projectId: string, id: string) =>
      state[projectId]?.find(({ document }) => document.id === id)?.document.name,
  },
});

const { documentsLoaded } = documentSlice.actions;
export const { selectDocuments, selectDocumentName } = documentSlice.selectors;

export function loadDocuments(projectId: string): Thunk {
  return async (dispatch, _getState, { session }) => {
    const { database, folder } = session();
    const entries = (await listDocuments(database, projectId)).map(async (listed) => ({
      ...listed,
      opensOffline:
        listed.keepOffline && (await folder.find(documentPath(listed.document))) !== null,
    }));
    dispatch(documentsLoaded({ projectId, entries: await Promise.all(entries) }));
  };
}

/** Checks the chosen file and moves it out of the cache. Null if the user chose none. */
export function pickDocument(projectId: string): Thunk<Unstamped<ProjectDocument> | null> {
  return async (_dispatch, _getState, { session, device }) => {
    const file = await device.filePicker.pick([...documentMimes]);
    if (!file) return null;
    const { uri, name, sizeBytes } = file;
    if (sizeBytes > limits.fileBytes) {
      throw new WordedError(
        t("documents.tooLarge", { size: sizeLabel(sizeBytes), limit: sizeLabel(limits.fileBytes) }),
      );
    }
    const sniffed = sniffMime(await device.filePicker.readStart(uri, SNIFF_BYTES));
    const mime = documentMimes.find((known) => known === sniffed);
    if (!mime) throw new WordedError(t("refusal.wrongFileType"));

    const document = {
      id: newId(),
      projectId,
      folder: "",
      name: name.replace(/\.\w+$/, ""),
      mime,
      sizeBytes,
    };
    await session().folder.adopt(uri, documentPath(document));
    return document;
  };
}

export function saveDocument(document: Unstamped<ProjectDocument>): Thunk {
  return async (_dispatch, _getState, { session }) =>
    editRecords(session(), async ({ sql, save }) => {
      const saved = await save("document", document);
      if (saved.baseRevision === null) await setKeepOffline(sql, saved.id, true);
    });
}

export function keepDocument(document: ProjectDocument, keepOffline: boolean): Thunk {
  return async (_dispatch, _getState, { session, events }) => {
    const { database, folder } = session();
    await setKeepOffline(database, document.id, keepOffline);
    if (!keepOffline) await removeDownload(database, folder, documentPath(document));
    events.emit({ type: "changed", topics: ["document"] });
  };
}
