import { canEdit, photoPath, thumbnailPath } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { commonStyles } from "../../constants/styles";
import { palette, space } from "../../constants/theme";
import { useLoad } from "../../hooks/useLoad";
import { useMediaFile } from "../../hooks/useMediaFile";
import { useStationing } from "../../hooks/useStationing";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { momentLabel } from "../../services/labels/dateLabels";
import { dotted } from "../../services/labels/numberLabels";
import { placeLabel } from "../../services/labels/placeLabels";
import { selectActor, selectIsProjectOpen, selectNames } from "../../store/directorySlice";
import {
  deletePhoto,
  loadPhotoDetail,
  selectPhotoDetail,
  selectPhotos,
} from "../../store/photoSlice";
import type { ScreenProps } from "../../types/navigation";
import { DeleteButton } from "../DeleteButton";
import { MediaView } from "./MediaView";

export function PhotoScreen({ route, navigation }: ScreenProps<"PhotoScreen">): ReactNode {
  const { projectId, photoId, listKey = "" } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stationing = useStationing(projectId);
  const { photo, pin } = useAppSelector((state) => selectPhotoDetail(state, photoId)) ?? {};
  const list = useAppSelector((state) => selectPhotos(state, listKey)) ?? [];
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  const user = useAppSelector(selectActor);
  const names = useAppSelector(selectNames);
  const thumbnailUri = useMediaFile(thumbnailPath(photoId));
  useLoad(loadPhotoDetail, photoId, ["photo", "pin"]);

  const name = t("pin.type.photo");
  if (photo?.deleted) return <EmptyState icon="image-remove" text={t("delete.done", { name })} />;

  const index = list.findIndex(({ id }) => id === photoId);
  const [previous, next] = [list[index - 1], list[index + 1]];
  const ownPlace =
    photo && photo.lat !== null && photo.lon !== null ? { lat: photo.lat, lon: photo.lon } : null;
  // A pin can be moved to where it belongs, so it knows better than the GPS did.
  const place = pin ?? ownPlace;

  return (
    <View style={commonStyles.fill}>
      <MediaView key={photoId} path={photoPath(photoId)} label={name} previewUri={thumbnailUri} />
      {photo && (
        <SafeAreaView edges={["bottom"]} style={styles.caption}>
          <View style={[commonStyles.column, commonStyles.stack]}>
            <View style={commonStyles.row}>
              {previous && (
                <IconButton
                  icon="chevron-left"
                  colour="surface"
                  label={t("common.previous")}
                  onPress={() => navigation.setParams({ photoId: previous.id })}
                />
              )}
              <View accessible style={commonStyles.fill}>
                {place && (
                  <AppText colour="surface" bold>
                    {placeLabel(place, stationing)}
                  </AppText>
                )}
                <AppText size="small" colour="surface">
                  {dotted(momentLabel(photo.takenAt), names[photo.createdBy])}
                </AppText>
              </View>
              {next && (
                <IconButton
                  icon="chevron-right"
                  colour="surface"
                  label={t("common.next")}
                  onPress={() => navigation.setParams({ photoId: next.id })}
                />
              )}
            </View>
            {isOpen && index >= 0 && canEdit(user, photo) && (
              <DeleteButton
                name={name}
                onDelete={() => dispatch(deletePhoto(photo))}
                onDeleted={navigation.goBack}
              />
            )}
          </View>
        </SafeAreaView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { padding: space.medium, backgroundColor: palette.ink },
});
