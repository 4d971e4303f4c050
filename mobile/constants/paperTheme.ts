import { MD3LightTheme, type MD3Theme } from "react-native-paper";
import { palette } from "./theme";

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.action,
    error: palette.fail,
    background: palette.page,
    surface: palette.surface,
    surfaceVariant: palette.rule,
    onSurface: palette.ink,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    elevation: {
      ...MD3LightTheme.colors.elevation,
      level2: palette.surface,
      level3: palette.surface,
    },
  },
};
