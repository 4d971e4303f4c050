import type { LatLon } from "@tackline/rules";
import type { Ref } from "react";
import type { Stop } from "./device";

export interface DownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(doneBytes: number, totalBytes: number): void;
}

/** The app's documents folder. Paths are relative to it, because an update can move it. */
export interface Files {
  /** An address that views can load. Null if there is no such file. */
  find(path: string): Promise<string | null>;
  /** File names. A missing folder has none. */
  list(folder: string): Promise<string[]>;
  read(path: string): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Takes a file out of the cache, where the camera, recorder and pickers leave theirs. */
  adopt(uri: string, path: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Does nothing if it is gone already. */
  remove(path: string): Promise<void>;
  /** Removes what pickers, the camera, the recorder and shared reports have left in the cache. */
  clearCache(): Promise<void>;
  /** A multipart body whose `file` part is this file. */
  formWith(path: string, name: string, mime: string): Promise<FormData>;
  /** Rejects unless the server answers with the file. */
  download(url: string, path: string, options: DownloadOptions): Promise<void>;
}

/** AES-GCM with a key of 64 hexadecimal digits. */
export interface Cipher {
  seal(bytes: Uint8Array, key: string): Promise<Uint8Array>;
  unseal(bytes: Uint8Array, key: string): Promise<Uint8Array>;
}

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** A picture from the library, with the time and place that it states. */
export interface LibraryPicture {
  uri: string;
  takenAt: number | null;
  place: LatLon | null;
}

export interface Pictures {
  askCameraPermission(): Promise<boolean>;
  hasCameraPermission(): Promise<boolean>;
  pickFromLibrary(): Promise<LibraryPicture | null>;
  /** A JPEG no larger than `longEdge`. A small picture is not enlarged. */
  shrink(uri: string, longEdge: number, quality: number): Promise<Picture>;
  /** Removes an original from the cache. */
  release(uri: string): void;
}

export interface CameraHandle {
  /** Resolves to the picture's address. */
  take(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  hasTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface PdfViewProps {
  uri: string;
  onPage(page: number, pages: number): void;
  onError(): void;
}

export interface Recording {
  /** Null once something, such as a call, has interrupted it. */
  elapsedMs(): number | null;
  /** Resolves to the address of an m4a file. */
  stop(): Promise<string>;
}

export interface PlayerListeners {
  onProgress(seconds: number): void;
  onEnd(): void;
}

export interface Audio {
  askMicrophonePermission(): Promise<boolean>;
  record(): Promise<Recording>;
  play(uri: string, fromSeconds: number, listeners: PlayerListeners): Stop;
}

export type DictationProblem = "denied" | "unavailable";

export interface DictationListeners {
  /** A final phrase is over. Until then, each call replaces the one before. */
  onPhrase(text: string, isFinal: boolean): void;
  onEnd(problem: DictationProblem | null): void;
}

export interface Dictation {
  /** The returned function asks it to finish. `onEnd` follows, after any last phrase. */
  start(languageTag: string, hasSignal: boolean, listeners: DictationListeners): Promise<Stop>;
}

/** A photo whose files are safe in the user's folder, before it has a record. */
export interface Capture {
  id: string;
  width: number;
  height: number;
  takenAt: string;
  lat: number | null;
  lon: number | null;
}
