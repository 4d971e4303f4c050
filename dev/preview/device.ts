import { createElement } from "react";
import { openSocket } from "../../mobile/device/socket";
import { openConnection } from "../../mobile/device/sqliteConnection";
import { system } from "../../mobile/device/system";
import type { Databases, Device } from "../../mobile/types/device";
import { commonStandIns, type Controls } from "../standIns";
import { fakeKeychain } from "../standIns/keychain";
import { switchedNetwork } from "../standIns/network";
import { withTransfers } from "../standIns/transfers";
import { browserCapture } from "./capture";
import { browserFiles } from "./files";
import { GridMap } from "./GridMap";
import { browserPrinter } from "./printer";

const serverUrl = localStorage.getItem("serverUrl") ?? process.env.EXPO_PUBLIC_SERVER_URL ?? "";

/** Real expo-sqlite, which in a browser has no SQLCipher. */
const plainDatabases: Databases = {
  exists: async (name) => localStorage.getItem(name) !== null,
  open(name) {
    localStorage.setItem(name, "created");
    return openConnection(name);
  },
};

export function previewDevice(controls: Controls): Device {
  const network = switchedNetwork({ serverUrl, httpAdapter: "xhr", openSocket }, controls.switches);
  return {
    ...commonStandIns(controls),
    ...browserCapture(controls.switches),
    network,
    databases: plainDatabases,
    keychain: fakeKeychain(localStorage),
    files: withTransfers(browserFiles, network),
    printer: browserPrinter,
    system: {
      ...system,
      openSettings: async () => alert("A phone would open its settings. Use the Dev panel here."),
    },
    MapView: GridMap,
    PdfView: ({ uri }) =>
      createElement("iframe", {
        src: `${uri}#toolbar=0&view=FitH`,
        title: "PDF",
        style: { flex: 1, border: 0 },
      }),
  };
}
