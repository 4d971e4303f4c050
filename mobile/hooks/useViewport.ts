import { useMemo, useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import type { Viewport } from "../services/map/region";
import type { Region, Size } from "../types/map";

interface ViewportTracker {
  viewport: Viewport;
  /** For the view around the map. */
  handleLayout(event: LayoutChangeEvent): void;
  handleSettle(region: Region): void;
}

export function useViewport(initialRegion: Region): ViewportTracker {
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [region, setRegion] = useState(initialRegion);
  const viewport = useMemo(() => ({ region, size }), [region, size]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another covers can be laid out at no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return { viewport, handleLayout, handleSettle: setRegion };
}
