import {
  documentPath,
  RefusalError,
  refusalStatus,
  type Refusal,
  type RefusalCode,
} from "@tackline/rules";
import { listKeptDocuments } from "./documentService";
import type { Transfer } from "./events";
import { createQueue } from "./queue";
import { createRetryLoop, type RetryLoop } from "./retryLoop";
import type { SyncContext } from "./syncWorker";
import { countUploadAttempt, getNextUpload, removeUpload, type Upload } from "./uploadQueueService";

/** Moves files, apart from the sync worker, so that a slow one never holds up a reading. */
export interface MediaService {
  uploads: RetryLoop;
  /** Runs `uploads`, unless all that waits has just failed and is due for its retry later. */
  sendWhatIsNew(): Promise<void>;
  /** Fetches the documents that are marked to be kept offline. */
  keeper: RetryLoop;
  /** The file's address on this phone, after downloading it if need be. */
  fetch(path: string): Promise<string | null>;
}

// A restored server lacks a file's record only until the phone has sent that again.
const PASSING_TROUBLES: RefusalCode[] = ["signedOut", "tooManyTries", "missingRecord"];

/** A refusal of the file itself. Anything else is worth another try. */
function refusalOfFile(error: unknown): Refusal | null {
  if (!(error instanceof RefusalError)) return null;
  const { code } = error.refusal;
  return refusalStatus[code] < 500 && !PASSING_TROUBLES.includes(code) ? error.refusal : null;
}

export function createMediaService({
  database,
  api,
  folder,
  clock,
  events,
}: SyncContext): MediaService {
  const uploads = createRetryLoop(clock, { work: uploadAll });
  const downloads = new Map<string, Promise<void>>();
  // A grid asks for dozens of thumbnails at once. In turn, they leave room on a weak link.
  const inTurn = createQueue();

  async function reported(
    path: string,
    transfer: (onProgress: (progress: Transfer) => void) => Promise<void>,
  ): Promise<void> {
    let isOver = false;
    try {
      await transfer((progress) => isOver || events.emit({ type: "transfer", path, progress }));
    } finally {
      isOver = true;
      events.emit({ type: "transfer", path, progress: null });
    }
  }

  async function send({ path, mime, resent }: Upload): Promise<void> {
    if (resent && (await api.has({ path, mime }))) return;
    const form = await folder.formWith(path, mime);
    await reported(path, (onProgress) => api.upload(path, form, onProgress));
  }

  async function uploadAll(): Promise<void> {
    for (
      let upload = await getNextUpload(database);
      upload;
      upload = await getNextUpload(database)
    ) {
      try {
        await send(upload);
        await removeUpload(database, upload.path);
      } catch (error) {
        const refusal = refusalOfFile(error);
        await countUploadAttempt(database, upload.path, refusal);
        if (!refusal) throw error;
      }
      events.emit({ type: "changed", topics: ["outbox"] });
    }
  }

  async function sendWhatIsNew(): Promise<void> {
    const next = await getNextUpload(database);
    if (next && (next.attempts === 0 || !uploads.isBackingOff())) await uploads.run();
  }

  function download(path: string): Promise<void> {
    const start = (): Promise<void> =>
      reported(path, (onProgress) =>
        api.download(
          `/media/${path}`,
          (url, options) => folder.download(url, path, options),
          onProgress,
        ),
      );
    return path.startsWith("thumbnail") ? inTurn(start) : start();
  }

  async function fetch(path: string): Promise<string | null> {
    const uri = await folder.find(path);
    if (uri) return uri;
    if (!downloads.has(path))
      downloads.set(
        path,
        download(path).finally(() => downloads.delete(path)),
      );
    await downloads.get(path);
    return folder.find(path);
  }

  async function fetchKeptDocuments(): Promise<void> {
    const paths = (await listKeptDocuments(database)).map(documentPath);
    await Promise.all(
      paths.map(async (path) => {
        if (await folder.find(path)) return;
        await fetch(path);
        events.emit({ type: "changed", topics: ["document"] });
      }),
    );
  }

  return {
    uploads,
    sendWhatIsNew,
    keeper: createRetryLoop(clock, { work: fetchKeptDocuments }),
    fetch,
  };
}
