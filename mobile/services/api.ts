import {
  GZIPPED_JSON,
  RefusalError,
  refusalStatus,
  type MediaFile,
  type Refusal,
} from "@tackline/rules";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { gzipSync, strToU8 } from "fflate";
import type { Device } from "../types/device";
import type { DownloadOptions } from "../types/media";
import type { Transfer } from "./events";
import { NoSignalError, TimeoutError, withPatience } from "./patience";

export { NoSignalError, TimeoutError };

/** Calls reject with a RefusalError or a NoSignalError. */
export interface Api {
  get<T>(path: string, params?: object): Promise<T>;
  send<T>(method: "POST" | "PUT" | "DELETE", path: string, body?: object): Promise<T>;
  /** Adds `sentAt` afresh to each try. The server would take a stale one for a wrong clock. */
  postWithTime<T>(path: string, body: object): Promise<T>;
  has(file: MediaFile): Promise<boolean>;
  upload(path: string, form: FormData, onProgress: (progress: Transfer) => void): Promise<void>;
  /** `save` writes the file straight to disk, which axios cannot. */
  download(
    path: string,
    save: (url: string, options: DownloadOptions) => Promise<void>,
    onProgress: (progress: Transfer) => void,
  ): Promise<void>;
  /** The phone's clock, put right by the date of the server's last reply. */
  serverNow(): number;
}

export interface Credentials {
  token: string;
  onRefused?(): void;
  /** Breaks off every call, now and later. */
  signal?: AbortSignal;
}

const COMPRESS_ABOVE_CHARACTERS = 1000;
// Progress counts bytes handed to the system. On a weak link the last of them then drain unseen.
const LARGE_BODY_BYTES = 50_000;
const DRAIN_MS = 120_000;

function encodeBody(body: object): AxiosRequestConfig {
  const json = JSON.stringify(body);
  if (json.length <= COMPRESS_ABOVE_CHARACTERS)
    return { data: json, headers: { "content-type": "application/json" } };
  const data = gzipSync(strToU8(json), { level: 1, mtime: 0 }).buffer;
  return { data, headers: { "content-type": GZIPPED_JSON } };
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
  let clockBehindMs = 0;

  function tryOnce(config: AxiosRequestConfig): Promise<AxiosResponse> {
    return withPatience(clock, credentials?.signal, (signal, onProgress) =>
      client.request({
        ...config,
        signal,
        onUploadProgress(event) {
          onProgress(
            event.progress === 1 && event.loaded > LARGE_BODY_BYTES ? DRAIN_MS : undefined,
          );
          config.onUploadProgress?.(event);
        },
        onDownloadProgress: () => onProgress(),
      }),
    );
  }

  async function call<T>(request: () => AxiosRequestConfig): Promise<T> {
    const response = await tryOnce(request()).catch((error) => {
      if (error instanceof TimeoutError) return tryOnce(request());
      throw error;
    });
    if (response.status === refusalStatus.signedOut) credentials?.onRefused?.();
    const repliedAt = Date.parse(response.headers.date);
    if (repliedAt) clockBehindMs = repliedAt - clock.now();
    return bodyOf(response);
  }

  /** A Wi-Fi portal answers 200 to anything, but not with the file's type. */
  async function has({ path, mime }: MediaFile): Promise<boolean> {
    const response = await tryOnce({ method: "HEAD", url: `/media/${path}` });
    return response.status === 200 && response.headers["content-type"] === mime;
  }

  return {
    get: (url, params) => call(() => ({ url, params })),
    send: (method, url, body = {}) => call(() => ({ method, url, ...encodeBody(body) })),
    postWithTime: (url, body) =>
      call(() => {
        const sentAt = new Date(clock.now()).toISOString();
        return { method: "POST", url, ...encodeBody({ ...body, sentAt }) };
      }),
    has,
    serverNow: () => clock.now() + clockBehindMs,
    async upload(path, data, onProgress) {
      const { remotePath } = await call<{ remotePath?: string }>(() => ({
        method: "POST",
        url: "/media",
        data,
        // Left to itself, axios calls it a URL-encoded form, which Android refuses to send.
        headers: { "content-type": "multipart/form-data" },
        onUploadProgress: ({ loaded, total = 0 }) =>
          onProgress({ doneBytes: loaded, totalBytes: total }),
      }));
      if (remotePath !== path) throw new NoSignalError("Not a reply to an upload");
    },
    download: (path, save, onProgress) =>
      withPatience(clock, credentials?.signal, (signal, keepWaiting) =>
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
