import { StyleSheet } from "react-native";
import { COLUMN_WIDTH, corners, palette, space } from "./theme";

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  cover: { position: "absolute", inset: 0, backgroundColor: palette.surface },
  row: { flexDirection: "row", alignItems: "center", gap: space.medium },
  stack: { gap: space.medium },
  centredText: { textAlign: "center" },
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.rule,
    borderWidth: 1,
    borderRadius: corners.card,
  },
});
