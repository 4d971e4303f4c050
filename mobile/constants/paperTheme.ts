import { DefaultTheme, type MD3Theme } from "react-native-paper";
import { palette } from "./theme";

// `DefaultTheme` is `MD3LightTheme`. Imported by that name, it brings all of Paper into the bundle.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.action,
    error: palette.fail,
    background: palette.page,
    surface: palette.surface,
    surfaceVariant: palette.rule,
    onSurface: palette.ink,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    elevation: {
      ...DefaultTheme.colors.elevation,
      level2: palette.surface,
      level3: palette.surface,
    },
  },
};
