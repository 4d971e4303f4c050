// Hermes has no `crypto`, and ids and keys need it from the first line on.
import { registerRootComponent } from "expo";
import { createElement } from "react";
import "react-native-get-random-values";
import { App } from "./App";
import { clock } from "./device/clock";
import { encryptedDatabases } from "./device/encryptedDatabases";
import { filePicker } from "./device/filePicker";
import { GoogleMap } from "./device/GoogleMap";
import { keychain } from "./device/keychain";
import { lifecycle } from "./device/lifecycle";
import { location } from "./device/location";
import { createNetwork } from "./device/network";
import { serverUrl } from "./device/serverUrl";
import { system } from "./device/system";
import { createServices } from "./services";
import { createAppStore } from "./store";
import type { Device } from "./types/device";

const device: Device = {
  databases: encryptedDatabases,
  keychain,
  network: createNetwork(serverUrl),
  clock,
  lifecycle,
  location,
  filePicker,
  system,
  MapView: GoogleMap,
};

const store = createAppStore(createServices(device));

registerRootComponent(() => createElement(App, { device, store }));
