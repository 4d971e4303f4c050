import { useWindowDimensions } from "react-native";

// A phone on its side is as wide, but too low for two panes.
const SMALLEST_TABLET = { width: 720, height: 500 };

export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= SMALLEST_TABLET.width && height >= SMALLEST_TABLET.height;
}
