import type { GpsFix } from "@tackline/rules";
import type { AxiosRequestConfig } from "axios";
import type { ComponentType } from "react";
import type { MapViewProps } from "./map";
import type {
  Audio,
  CameraViewProps,
  Cipher,
  Dictation,
  Files,
  PdfViewProps,
  Pictures,
} from "./media";
import type { Notifier, PushGateway, SocketClient } from "./notifications";
import type { Printer } from "./printer";

/** Ends a subscription or cancels a timer. */
export type Stop = () => void;

export type SqlValue = string | number | null;

export interface Connection {
  exec(statements: string): Promise<void>;
  /** Resolves to the number of rows changed. */
  run(statement: string, values: SqlValue[]): Promise<number>;
  all<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Databases {
  exists(name: string): Promise<boolean>;
  /** `key` is 64 hexadecimal digits. */
  open(name: string, key: string): Promise<Connection>;
}

export interface Keychain {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface SocketListeners {
  onOpen(): void;
  onText(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  serverUrl: string;
  httpAdapter: AxiosRequestConfig["adapter"];
  openSocket(url: string, listeners: SocketListeners): Socket;
  onSignal(listener: (hasSignal: boolean) => void): Stop;
}

export interface Clock {
  now(): number;
  after(delayMs: number, action: () => void): Stop;
}

export interface Lifecycle {
  onChange(listener: (state: "foreground" | "background") => void): Stop;
}

export interface Location {
  /** Prompts if the system still allows that. */
  askPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  watch(listener: (fix: GpsFix) => void): Promise<Stop>;
}

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Null when the user cancels. */
  pick(mimeTypes: string[]): Promise<PickedFile | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  readStart(uri: string, length: number): Promise<Uint8Array>;
}

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  /** True if the face or finger matched. */
  prompt(message: string, cancelLabel: string): Promise<boolean>;
}

export interface BackgroundTask {
  /** Has the system run `work` from time to time. `work` resolves to whether it succeeded. */
  schedule(work: () => Promise<boolean>): Promise<void>;
}

export interface System {
  /** Most wanted first, such as `es-US`. */
  languageTags(): string[];
  usesMetric(): boolean;
  timeZone(): string;
  openSettings(): Promise<void>;
  buzz(outcome: "success" | "error"): void;
}

/** Everything that the app needs from the phone. An entry point builds it and hands it in. */
export interface Device {
  databases: Databases;
  keychain: Keychain;
  files: Files;
  cipher: Cipher;
  network: Network;
  openPush(socket: SocketClient): PushGateway;
  notifier: Notifier;
  backgroundTask: BackgroundTask;
  clock: Clock;
  lifecycle: Lifecycle;
  location: Location;
  filePicker: FilePicker;
  system: System;
  keepPhonesUpright(): Promise<void>;
  biometrics: Biometrics;
  pictures: Pictures;
  audio: Audio;
  dictation: Dictation;
  printer: Printer;
  MapView: ComponentType<MapViewProps>;
  CameraView: ComponentType<CameraViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}
