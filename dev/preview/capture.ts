import { getDocumentAsync } from "expo-document-picker";
import { PhoneCamera } from "../../mobile/device/PhoneCamera";
import { playAudio } from "../../mobile/device/playAudio";
import { shrink } from "../../mobile/device/shrink";
import type { Device, FilePicker } from "../../mobile/types/device";
import type { Recording } from "../../mobile/types/media";
import type { Switches } from "../standIns/switches";

async function readStart(uri: string, length?: number): Promise<Uint8Array> {
  const content = await (await fetch(uri)).blob();
  return new Uint8Array(await content.slice(0, length).arrayBuffer());
}

const filePicker: FilePicker = {
  async pick(mimeTypes) {
    const [asset] = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets ?? [];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? 0 } : null;
  },
  readBytes: readStart,
  readStart,
};

async function record(switches: Switches): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const recorder = new MediaRecorder(stream, { mimeType: "audio/mp4" });
  const recorded = new Promise<Blob>((resolve) =>
    recorder.addEventListener("dataavailable", ({ data }) => resolve(data)),
  );
  const startedAt = Date.now();
  recorder.start();
  return {
    elapsedMs: () => (switches.get().inACall ? null : Date.now() - startedAt),
    async stop() {
      recorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      return URL.createObjectURL(await recorded);
    },
  };
}

/** The computer's own camera, microphone and file dialog, behind the dev panel's permissions. */
export function browserCapture(
  switches: Switches,
): Pick<Device, "filePicker" | "pictures" | "audio" | "CameraView"> {
  return {
    filePicker,
    CameraView: PhoneCamera,
    pictures: {
      askCameraPermission: async () => switches.get().cameraAllowed,
      hasCameraPermission: async () => switches.get().cameraAllowed,
      async pickFromLibrary() {
        const file = await filePicker.pick(["image/*"]);
        return file && { uri: file.uri, takenAt: null, place: null };
      },
      shrink,
      release: (uri) => URL.revokeObjectURL(uri),
    },
    audio: {
      askMicrophonePermission: async () => switches.get().microphoneAllowed,
      record: () => record(switches),
      play: playAudio,
    },
  };
}
