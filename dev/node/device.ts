import type { Device } from "../../mobile/types/device";
import { commonStandIns, type Controls } from "../standIns";
import { fakeKeychain } from "../standIns/keychain";
import { switchedNetwork } from "../standIns/network";
import { withTransfers } from "../standIns/transfers";
import { nodeCapture } from "./capture";
import { nodeDatabases } from "./databases";
import { nodeFiles } from "./files";
import { nodeNetwork } from "./network";
import { recordingPrinter } from "./printer";

/** What outlives the app on a phone that runs in Node. */
export interface Hardware extends Controls {
  serverUrl: string;
  folder: string;
  keychainItems: Record<string, string>;
  languageTags: string[];
  /** The paths that the file picker answers with, one each time. */
  filesToPick: string[];
}

/** A phone for tests and benchmarks. It draws no map and no PDF. */
export function nodeDevice(hardware: Hardware): Device {
  const { serverUrl, folder, keychainItems, switches } = hardware;
  const network = switchedNetwork(nodeNetwork(serverUrl), switches);
  return {
    ...commonStandIns(hardware),
    ...nodeCapture(hardware),
    network,
    databases: nodeDatabases(folder),
    keychain: fakeKeychain(keychainItems),
    files: withTransfers(nodeFiles(folder), network),
    printer: recordingPrinter(),
    system: {
      languageTags: () => hardware.languageTags,
      usesMetric: () => false,
      timeZone: () => "America/Chicago",
      openSettings: async () => undefined,
      buzz: () => undefined,
    },
    MapView: () => null,
    PdfView: () => null,
  };
}
