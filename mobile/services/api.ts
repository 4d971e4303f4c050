import { RefusalError, refusalStatus, type Refusal } from "@tackline/rules";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { gzipSync, strToU8 } from "fflate";
import type { Clock, Device } from "../types/device";
import type { DownloadOptions } from "../types/media";
import type { Transfer } from "./events";

/** Nothing answered, or something other than our server did. */
export class NoSignalError extends Error {}

export class TimeoutError extends NoSignalError {}

/** Calls reject with a RefusalError or a NoSignalError. */
export interface Api {
  get<T>(path: string, params?: object): Promise<T>;
  send<T>(method: "POST" | "PUT" | "DELETE", path: string, body?: object): Promise<T>;
  has(path: string): Promise<boolean>;
  upload(form: FormData, onProgress: (progress: Transfer) => void): Promise<void>;
  /** `save` writes the file straight to disk, which axios cannot. */
  download(
    path: string,
    save: (url: string, options: DownloadOptions) => Promise<void>,
    onProgress: (progress: Transfer) => void,
  ): Promise<void>;
}

export interface Credentials {
  token: string;
  onRefused(): void;
}

const PATIENCE_MS = 15_000;
const COMPRESS_ABOVE_CHARACTERS = 1000;

/** Gives up after 15 s without progress, so that a slow transfer that keeps moving can finish. */
async function withPatience<T>(
  clock: Clock,
  transfer: (signal: AbortSignal, onProgress: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let stopTimer = clock.after(PATIENCE_MS, () => controller.abort());
  let isOver = false;
  try {
    return await transfer(controller.signal, () => {
      stopTimer();
      if (!isOver) stopTimer = clock.after(PATIENCE_MS, () => controller.abort());
    });
  } catch (cause) {
    throw controller.signal.aborted ? new TimeoutError() : new NoSignalError("No reply", { cause });
  } finally {
    isOver = true;
    stopTimer();
  }
}

function encodeBody(body: object): AxiosRequestConfig {
  const json = JSON.stringify(body);
  const headers = { "content-type": "application/json" };
  if (json.length <= COMPRESS_ABOVE_CHARACTERS) return { data: json, headers };
  return {
    data: gzipSync(strToU8(json), { level: 1, mtime: 0 }).buffer,
    headers: { ...headers, "content-encoding": "gzip" },
  };
}

/** The body of a good reply. Throws for any other. */
function bodyOf<T>({ status, data }: Pick<AxiosResponse, "status" | "data">): T {
  if (status === 200 && typeof data === "object" && data !== null) return data;
  if (status === refusalStatus.signedOut) throw new RefusalError("signedOut");
  if (status === refusalStatus.tooLarge) throw new RefusalError("tooLarge");

  const refusal: Partial<Refusal> = Object(data);
  if (refusal.code && refusal.code in refusalStatus) throw new RefusalError(refusal.code, refusal);
  throw new NoSignalError(`HTTP ${status}`);
}

export function createApi({ network, clock }: Device, credentials?: Credentials): Api {
  const headers: Record<string, string> = credentials
    ? { authorization: `Bearer ${credentials.token}` }
    : {};
  const client = axios.create({
    baseURL: network.serverUrl,
    adapter: network.httpAdapter,
    headers,
    validateStatus: null,
  });

  function tryOnce(config: AxiosRequestConfig): Promise<AxiosResponse> {
    return withPatience(clock, (signal, onProgress) =>
      client.request({
        ...config,
        signal,
        onUploadProgress(event) {
          onProgress();
          config.onUploadProgress?.(event);
        },
        onDownloadProgress: onProgress,
      }),
    );
  }

  async function call<T>(config: AxiosRequestConfig): Promise<T> {
    const response = await tryOnce(config).catch((error) => {
      if (error instanceof TimeoutError) return tryOnce(config);
      throw error;
    });
    if (response.status === refusalStatus.signedOut) credentials?.onRefused();
    return bodyOf(response);
  }

  return {
    get: (url, params) => call({ url, params }),
    send: (method, url, body = {}) => call({ method, url, ...encodeBody(body) }),
    has: async (url) => (await tryOnce({ method: "HEAD", url })).status === 200,
    upload: (data, onProgress) =>
      call({
        method: "POST",
        url: "/media",
        data,
        // Left to itself, axios calls it a URL-encoded form, which Android refuses to send.
        headers: { "content-type": "multipart/form-data" },
        onUploadProgress: ({ loaded, total = 0 }) =>
          onProgress({ doneBytes: loaded, totalBytes: total }),
      }),
    download: (path, save, onProgress) =>
      withPatience(clock, (signal, keepWaiting) =>
        save(network.serverUrl + path, {
          headers,
          signal,
          onProgress(doneBytes, totalBytes) {
            keepWaiting();
            onProgress({ doneBytes, totalBytes });
          },
        }),
      ),
  };
}
