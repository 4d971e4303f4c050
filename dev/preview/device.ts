import { getDocumentAsync } from "expo-document-picker";
import { clock } from "../../mobile/device/clock";
import { openSocket } from "../../mobile/device/socket";
import { openConnection } from "../../mobile/device/sqliteConnection";
import { system } from "../../mobile/device/system";
import type { Databases, Device, FilePicker } from "../../mobile/types/device";
import { fakeKeychain } from "../standIns/keychain";
import { fakeLifecycle } from "../standIns/lifecycle";
import { fakeLocation } from "../standIns/location";
import { switchedNetwork } from "../standIns/network";
import type { Switches } from "../standIns/switches";
import { GridMap } from "./GridMap";

const serverUrl = localStorage.getItem("serverUrl") ?? process.env.EXPO_PUBLIC_SERVER_URL ?? "";

/** Real expo-sqlite, which in a browser has no SQLCipher. */
const plainDatabases: Databases = {
  exists: async (name) => localStorage.getItem(name) !== null,
  open(name) {
    localStorage.setItem(name, "created");
    return openConnection(name);
  },
};

const browserFilePicker: FilePicker = {
  async pick(mimeTypes) {
    const [asset] = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets ?? [];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? 0 } : null;
  },
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};

export function previewDevice(switches: Switches): Device {
  return {
    databases: plainDatabases,
    keychain: fakeKeychain(localStorage),
    network: switchedNetwork({ serverUrl, httpAdapter: "xhr", openSocket }, switches),
    clock,
    lifecycle: fakeLifecycle(switches),
    location: fakeLocation(switches, clock),
    filePicker: browserFilePicker,
    system: {
      ...system,
      openSettings: async () => alert("A phone would open its settings. Use the Dev panel here."),
    },
    MapView: GridMap,
  };
}
