import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { CameraViewProps } from "../types/media";

export function PhoneCamera({ ref, hasTorchOn, onReady, onError }: CameraViewProps): ReactNode {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async take() {
      const picture = await camera.current?.takePictureAsync();
      if (!picture) throw new Error("The camera gave no picture");
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={hasTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
