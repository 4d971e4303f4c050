import { useNavigation, useRoute } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { AppDialog } from "../../components/AppDialog";
import { useAppDispatch } from "../../hooks/useStore";
import { discardCaptures } from "../../store/photoSlice";
import type { Capture } from "../../types/media";
import type { ScreenProps } from "../../types/navigation";
import { PhotoGrid } from "./PhotoGrid";
import { SavedPhotos } from "./SavedPhotos";

type FormProps = ScreenProps<"PoiFormScreen" | "NoteEditorScreen">;

/** New photos wait in the form's route, and so in its draft, until they are saved with it. */
export function FormPhotos({ ownerId }: { ownerId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<FormProps["navigation"]>();
  const {
    key,
    params: { projectId, captures = [] },
  } = useRoute<FormProps["route"]>();
  const dispatch = useAppDispatch();
  const [unwanted, setUnwanted] = useState<Capture | null>(null);

  function handleRemove(capture: Capture): void {
    setUnwanted(null);
    navigation.setParams({ captures: captures.filter(({ id }) => id !== capture.id) });
    void dispatch(discardCaptures([capture]));
  }

  return (
    <>
      <SavedPhotos projectId={projectId} ownerId={ownerId} />
      <PhotoGrid photos={captures} onPress={setUnwanted} />
      <ActionButton
        outlined
        icon="camera-plus-outline"
        label={t("photos.add")}
        onPress={() =>
          navigation.navigate("CameraScreen", {
            projectId,
            purpose: { type: "form", routeKey: key, captures },
          })
        }
      />
      {unwanted && (
        <AppDialog
          title={t("photos.removeTitle")}
          action={{
            label: t("common.remove"),
            destroys: true,
            onPress: () => handleRemove(unwanted),
          }}
          onDismiss={() => setUnwanted(null)}
        />
      )}
    </>
  );
}
