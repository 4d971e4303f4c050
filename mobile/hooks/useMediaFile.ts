import { useEffect, useState } from "react";
import { fetchMedia } from "../store/mediaSlice";
import { selectChangeCount, selectHasSignal } from "../store/syncSlice";
import { useAppDispatch, useAppSelector } from "./useStore";

/** A file's address: undefined while it is fetched, and null while it cannot be had. */
export function useMediaFile(path: string): string | null | undefined {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  const uri = found?.path === path ? found.uri : undefined;
  // Signal returning, or its author's upload finishing, gives a missing file a new chance.
  const chance = useAppSelector((state) =>
    uri
      ? null
      : `${selectHasSignal(state)} ${selectChangeCount(state, ["photo", "note", "document"])}`,
  );

  useEffect(() => {
    if (chance === null) return;
    let isWanted = true;
    void dispatch(fetchMedia(path)).then((fetched) => isWanted && setFound({ path, uri: fetched }));
    return () => {
      isWanted = false;
    };
  }, [chance, dispatch, path]);

  return uri;
}
