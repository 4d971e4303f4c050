// Hermes has no `crypto`, and ids and keys need it.
import "react-native-get-random-values";

import { audio } from "./device/audio";
import { backgroundTask } from "./device/backgroundTask";
import { biometrics } from "./device/biometrics";
import { cipher } from "./device/cipher";
import { clock } from "./device/clock";
import { dictation } from "./device/dictation";
import { encryptedDatabases } from "./device/encryptedDatabases";
import { filePicker } from "./device/filePicker";
import { files } from "./device/files";
import { GoogleMap } from "./device/GoogleMap";
import { keychain } from "./device/keychain";
import { lifecycle } from "./device/lifecycle";
import { location } from "./device/location";
import { createNetwork } from "./device/network";
import { notifier } from "./device/notifier";
import { keepPhonesUpright } from "./device/orientation";
import { PhoneCamera } from "./device/PhoneCamera";
import { PhonePdf } from "./device/PhonePdf";
import { pictures } from "./device/pictures";
import { printer } from "./device/printer";
import { serverUrl } from "./device/serverUrl";
import { socketPush } from "./device/socketPush";
import { system } from "./device/system";
import { registerApp } from "./registerApp";

registerApp({
  databases: encryptedDatabases,
  keychain,
  files,
  cipher,
  network: createNetwork(serverUrl),
  openPush: socketPush,
  notifier,
  backgroundTask,
  clock,
  lifecycle,
  system,
  keepPhonesUpright,
  biometrics,
  location,
  filePicker,
  pictures,
  audio,
  dictation,
  printer,
  MapView: GoogleMap,
  CameraView: PhoneCamera,
  PdfView: PhonePdf,
});
