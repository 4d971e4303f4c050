import { CommonActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/useStore";
import { attachPhoto, keepCameraPicture, keepLibraryPicture } from "../../store/photoSlice";
import { showSaved } from "../../store/toastSlice";
import type { Capture } from "../../types/media";
import type { ScreenProps } from "../../types/navigation";
import { Viewfinder } from "./Viewfinder";

export function CameraScreen({ route, navigation }: ScreenProps<"CameraScreen">): ReactNode {
  const { projectId, purpose } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function handleCapture(capture: Capture | null): Promise<void> {
    if (!capture) return;
    // The user may have closed the camera while the picture was being shrunk.
    const isOpen = navigation.isFocused();
    if (purpose.type === "place" || purpose.type === "chat") {
      const show = isOpen ? navigation.replace : navigation.push;
      return show("CaptureScreen", { projectId, purpose, capture });
    }

    if (purpose.type === "form") {
      navigation.dispatch({
        ...CommonActions.setParams({ captures: [...purpose.captures, capture] }),
        source: purpose.routeKey,
      });
    } else {
      await dispatch(attachPhoto(capture, { projectId, pinId: purpose.pinId }));
      await dispatch(showSaved(t("photos.attached")));
    }
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Viewfinder
      onPicture={(uri) =>
        dispatch(keepCameraPicture(uri, purpose.type === "place" ? purpose.place : undefined)).then(
          handleCapture,
        )
      }
      onLibrary={() => dispatch(keepLibraryPicture()).then(handleCapture)}
      onClose={navigation.goBack}
    />
  );
}
