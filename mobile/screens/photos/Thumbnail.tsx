import { thumbnailPath } from "@tackline/rules";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { corners, palette } from "../../constants/theme";
import { useMediaFile } from "../../hooks/useMediaFile";

interface Props {
  photoId: string;
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({ photoId, label, onPress, style }: Props): ReactNode {
  const uri = useMediaFile(thumbnailPath(photoId));
  return (
    <Touchable aria-label={label} style={[styles.frame, style]} onPress={onPress}>
      {/* No disk cache, which would keep a copy after signing out. */}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={uri === null ? "image-off-outline" : "image-outline"}
          colour="muted"
          size={36}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: "center",
    overflow: "hidden",
    borderRadius: corners.control,
    backgroundColor: palette.rule,
  },
});
