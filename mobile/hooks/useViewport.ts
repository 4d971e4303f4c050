import { useEffect, useRef } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import useLatestCallback from "use-latest-callback";
import type { Viewport } from "../services/map/region";
import type { Region } from "../types/map";

export interface ViewportTracker {
  /** For the view around the map. */
  handleLayout(event: LayoutChangeEvent): void;
  handleSettle(region: Region): void;
}

/** Reports what a map shows: when it is mounted, and after each move or change of size. */
export function useViewport(
  initialRegion: Region,
  onChange: (viewport: Viewport) => void,
): ViewportTracker {
  const { width, height } = useWindowDimensions();
  const viewport = useRef<Viewport>({ region: initialRegion, size: { width, height } });
  const report = useLatestCallback((change: Partial<Viewport>) => {
    viewport.current = { ...viewport.current, ...change };
    onChange(viewport.current);
  });
  useEffect(() => report({}), [report]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another covers can be laid out at no size.
    if (layout.width > 0 && layout.height > 0) report({ size: layout });
  }

  return { handleLayout, handleSettle: (region) => report({ region }) };
}
