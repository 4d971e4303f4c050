import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { useEffect, useImperativeHandle } from "react";
import type { Device } from "../../mobile/types/device";
import type { CameraViewProps } from "../../mobile/types/media";
import type { Hardware } from "./device";

// Just enough of each format for its type to be told.
const JPEG = Buffer.from("\xff\xd8\xff\xe0 a picture of the mat", "latin1");
const M4A = Buffer.from("\0\0\0\x1cftypM4A a few spoken words", "latin1");

/** A camera, a recorder and pickers that leave their files in a cache folder, as a phone's do. */
export function nodeCapture({
  folder,
  switches,
  clock,
  filesToPick,
}: Hardware): Pick<Device, "filePicker" | "pictures" | "audio" | "CameraView"> {
  function cached(bytes: Buffer): string {
    const uri = path.join(folder, "cache", randomUUID());
    mkdirSync(path.dirname(uri), { recursive: true });
    writeFileSync(uri, bytes);
    return uri;
  }

  function CameraView({ ref, onReady }: CameraViewProps): null {
    useImperativeHandle(ref, () => ({ take: async () => cached(JPEG) }));
    useEffect(onReady, [onReady]);
    return null;
  }

  return {
    CameraView,
    filePicker: {
      async pick() {
        const file = filesToPick.shift();
        return file
          ? {
              uri: cached(readFileSync(file)),
              name: path.basename(file),
              sizeBytes: statSync(file).size,
            }
          : null;
      },
      readBytes: async (uri) => new Uint8Array(readFileSync(uri)),
      readStart: async (uri, length) => new Uint8Array(readFileSync(uri).subarray(0, length)),
    },
    pictures: {
      askCameraPermission: async () => switches.get().cameraAllowed,
      hasCameraPermission: async () => switches.get().cameraAllowed,
      pickFromLibrary: async () => ({ uri: cached(JPEG), takenAt: null, place: null }),
      shrink: async (uri, longEdge) => ({
        uri: cached(readFileSync(uri)),
        width: longEdge,
        height: 0.75 * longEdge,
      }),
      release: (uri) => rmSync(uri),
    },
    audio: {
      askMicrophonePermission: async () => switches.get().microphoneAllowed,
      async record() {
        const startedAt = clock.now();
        return {
          elapsedMs: () => (switches.get().inACall ? null : clock.now() - startedAt),
          stop: async () => cached(M4A),
        };
      },
      play: (_uri, fromSeconds, { onProgress }) =>
        clock.after(1000, () => onProgress(fromSeconds + 1)),
    },
  };
}
