import type { Photo } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { ListPage } from "../../components/ListPage";
import { useGrowingLimit } from "../../hooks/useGrowingLimit";
import { useLoad } from "../../hooks/useLoad";
import { useRefresh } from "../../hooks/useRefresh";
import { useAppSelector } from "../../hooks/useStore";
import { dayLabel } from "../../services/labels/dateLabels";
import { loadPhotos, selectPhotos } from "../../store/photoSlice";
import type { ScreenProps } from "../../types/navigation";
import { PhotoGrid, PHOTOS_IN_A_ROW } from "./PhotoGrid";

interface Row {
  day: string;
  startsDay: boolean;
  photos: Photo[];
}

function rowsByDay(photos: Photo[]): Row[] {
  const rows: Row[] = [];
  for (const photo of photos) {
    const day = dayLabel(photo.takenAt);
    const last = rows.at(-1);
    if (last?.day === day && last.photos.length < PHOTOS_IN_A_ROW) last.photos.push(photo);
    else rows.push({ day, startsDay: last?.day !== day, photos: [photo] });
  }
  return rows;
}

export function GalleryScreen({ route, navigation }: ScreenProps<"GalleryScreen">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const photos = useAppSelector((state) => selectPhotos(state, projectId));
  const [limit, handleEndReached] = useGrowingLimit(photos?.length);
  const handleRefresh = useRefresh();
  useLoad(loadPhotos, { projectId, limit }, ["photo", "pin", "note"]);

  return (
    <ListPage
      items={photos && rowsByDay(photos)}
      keyOf={(row) => row.photos[0]?.id ?? row.day}
      renderItem={(row) => (
        <>
          {row.startsDay && (
            <AppText role="heading" bold>
              {row.day}
            </AppText>
          )}
          <PhotoGrid
            photos={row.photos}
            onPress={({ id }) =>
              navigation.navigate("PhotoScreen", { projectId, photoId: id, listKey: projectId })
            }
          />
        </>
      )}
      empty={<EmptyState icon="image-multiple-outline" text={t("photos.empty")} />}
      onRefresh={handleRefresh}
      onEndReached={handleEndReached}
    />
  );
}
