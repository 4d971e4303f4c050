import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";
import { palette } from "../constants/theme";
import type { PdfViewProps } from "../types/media";

// Enough to read the notes on a full-size plan sheet.
const CLOSEST_ZOOM = 12;

export function PhonePdf({ uri, onPage, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      style={styles.pdf}
      maxScale={CLOSEST_ZOOM}
      trustAllCerts={false}
      onLoadComplete={(pages) => onPage(1, pages)}
      onPageChanged={onPage}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: palette.ink },
});
