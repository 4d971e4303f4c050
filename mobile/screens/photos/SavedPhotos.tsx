import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useLoad } from "../../hooks/useLoad";
import { useAppSelector } from "../../hooks/useStore";
import { loadPhotos, selectPhotos } from "../../store/photoSlice";
import type { Navigation } from "../../types/navigation";
import { PhotoGrid } from "./PhotoGrid";

/** The photos of a pin or a note. */
export function SavedPhotos({
  projectId,
  ownerId,
}: {
  projectId: string;
  ownerId: string;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const photos = useAppSelector((state) => selectPhotos(state, ownerId));
  useLoad(loadPhotos, { ownerId }, ["photo"]);
  return (
    <PhotoGrid
      photos={photos ?? []}
      onPress={({ id }) =>
        navigation.navigate("PhotoScreen", { projectId, photoId: id, listKey: ownerId })
      }
    />
  );
}
