import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import { momentLabel } from "../../services/labels/dateLabels";
import type { Capture } from "../../types/media";
import { Thumbnail } from "./Thumbnail";

interface Props {
  photos: Capture[];
  onPress(photo: Capture): void;
}

export const PHOTOS_IN_A_ROW = 3;

export function PhotoGrid({ photos, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <View key={photo.id} style={styles.cell}>
          <Thumbnail
            photoId={photo.id}
            label={t("photos.takenAt", { moment: momentLabel(photo.takenAt) })}
            onPress={() => onPress(photo)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.medium / 2 },
  cell: { width: `${99.99 / PHOTOS_IN_A_ROW}%`, padding: space.medium / 2 },
});
