import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import type { FilePicker } from "../types/device";

export const filePicker: FilePicker = {
  async pick(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    // Some Android providers state no size, so it is read from the copy.
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size } : null;
  },
  readBytes: (uri) => new File(uri).bytes(),
  async readStart(uri, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
};
