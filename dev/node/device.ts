import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import type { Clock, Device, FilePicker } from "../../mobile/types/device";
import { fakeKeychain } from "../standIns/keychain";
import { fakeLifecycle } from "../standIns/lifecycle";
import { fakeLocation } from "../standIns/location";
import { switchedNetwork } from "../standIns/network";
import type { Switches } from "../standIns/switches";
import { nodeDatabases } from "./databases";
import { nodeNetwork } from "./network";

/** What outlives the app on a phone that runs in Node. */
export interface Hardware {
  serverUrl: string;
  folder: string;
  keychainItems: Record<string, string>;
  switches: Switches;
  clock: Clock;
  /** The paths that the file picker answers with, one each time. */
  filesToPick: string[];
}

function scriptedFilePicker(paths: string[]): FilePicker {
  return {
    async pick() {
      const uri = paths.shift();
      return uri ? { uri, name: path.basename(uri), sizeBytes: (await stat(uri)).size } : null;
    },
    readBytes: async (uri) => new Uint8Array(await readFile(uri)),
  };
}

/** A phone for tests and benchmarks. It draws no map. */
export function nodeDevice({
  serverUrl,
  folder,
  keychainItems,
  switches,
  clock,
  filesToPick,
}: Hardware): Device {
  return {
    databases: nodeDatabases(folder),
    keychain: fakeKeychain(keychainItems),
    network: switchedNetwork(nodeNetwork(serverUrl), switches),
    clock,
    lifecycle: fakeLifecycle(switches),
    location: fakeLocation(switches, clock),
    filePicker: scriptedFilePicker(filesToPick),
    system: {
      languageTags: () => ["en-US"],
      usesMetric: () => false,
      openSettings: async () => undefined,
      buzz: () => undefined,
    },
    MapView: () => null,
  };
}
