import { Camera } from "expo-camera";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { Pictures } from "../types/media";
import { readExif } from "./exif";
import { ensurePermission } from "./permission";
import { shrink } from "./shrink";

export const pictures: Pictures = {
  askCameraPermission: () =>
    ensurePermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,

  async pickFromLibrary() {
    // The system's picker needs no permission, and hands over a copy.
    const [asset] =
      (await launchImageLibraryAsync({ mediaTypes: "images", exif: true })).assets ?? [];
    return asset ? { uri: asset.uri, ...readExif(asset.exif ?? {}) } : null;
  },

  shrink,

  release(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
