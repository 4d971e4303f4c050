import { StatusBar } from "expo-status-bar";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Touchable } from "../../components/Touchable";
import { commonStyles } from "../../constants/styles";
import { palette, space } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";
import { useIsOnScreen } from "../../hooks/useIsOnScreen";
import { useTask } from "../../hooks/useTask";
import type { CameraHandle } from "../../types/media";
import { DeniedNotice } from "../DeniedNotice";

interface Props {
  onPicture(uri: string): Promise<void>;
  onLibrary(): Promise<void>;
  onClose(): void;
}

export function Viewfinder({ onPicture, onLibrary, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { CameraView, pictures, lifecycle } = useDevice();
  const isOnScreen = useIsOnScreen();
  const camera = useRef<CameraHandle>(null);
  const [isAllowed, setAllowed] = useState<boolean | null>(null);
  const [state, setState] = useState<"starting" | "ready" | "broken">("starting");
  const [hasTorchOn, setTorchOn] = useState(false);
  const task = useTask();

  useEffect(() => {
    void pictures.askCameraPermission().then(setAllowed);
    return lifecycle.onChange(
      (next) => next === "foreground" && pictures.hasCameraPermission().then(setAllowed),
    );
  }, [lifecycle, pictures]);

  async function handleShutter(): Promise<void> {
    if (camera.current) await onPicture(await camera.current.take());
  }

  return (
    <View style={styles.screen}>
      {isOnScreen && <StatusBar style="light" />}
      {isAllowed && isOnScreen && (
        <CameraView
          ref={camera}
          hasTorchOn={hasTorchOn}
          onReady={() => setState("ready")}
          onError={() => setState("broken")}
        />
      )}
      <SafeAreaView style={styles.controls}>
        <View style={commonStyles.row}>
          <IconButton floats icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <View style={commonStyles.column}>
          {isAllowed === false && <DeniedNotice of="camera" />}
          {state === "broken" && <Notice isError text={t("camera.broken")} />}
        </View>
        <View style={[commonStyles.column, styles.bottom]}>
          <IconButton
            floats
            icon="image-multiple-outline"
            label={t("camera.library")}
            onPress={() => task.run(onLibrary)}
          />
          <Touchable
            aria-label={t("camera.shutter")}
            disabled={!isAllowed || state !== "ready" || task.isBusy}
            style={styles.shutter}
            onPress={() => task.run(handleShutter)}
          >
            <View style={styles.shutterFace} />
          </Touchable>
          <IconButton
            floats
            icon={hasTorchOn ? "flashlight" : "flashlight-off"}
            label={hasTorchOn ? t("camera.torchOff") : t("camera.torchOn")}
            onPress={() => setTorchOn(!hasTorchOn)}
          />
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ink },
  controls: { flex: 1, justifyContent: "space-between", padding: space.large },
  bottom: { flexDirection: "row", alignItems: "center", justifyContent: "space-around" },
  shutter: {
    width: 104,
    height: 104,
    padding: 6,
    borderRadius: 52,
    borderWidth: 5,
    borderColor: palette.surface,
  },
  shutterFace: { flex: 1, borderRadius: 52, backgroundColor: palette.surface },
});
