import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { TransferMeter } from "../../components/TransferMeter";
import { ZoomableImage } from "../../components/ZoomableImage";
import { commonStyles } from "../../constants/styles";
import { corners, palette, space } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";
import { useMediaFile } from "../../hooks/useMediaFile";
import { useAppSelector } from "../../hooks/useStore";
import { selectTransfer } from "../../store/mediaSlice";
import { selectHasSignal } from "../../store/syncSlice";

interface Props {
  path: string;
  label: string;
  /** A smaller picture to show until the real one is here. */
  previewUri?: string | null;
}

/** A photo or a document, filling its space, with each way in which it can be missing. */
export function MediaView({ path, label, previewUri }: Props): ReactNode {
  const { t } = useTranslation();
  const { PdfView } = useDevice();
  const fileUri = useMediaFile(path);
  const hasSignal = useAppSelector(selectHasSignal);
  const transfer = useAppSelector((state) => selectTransfer(state, path));
  const [isBroken, setBroken] = useState(false);
  const [position, setPosition] = useState({ page: 1, pages: 1 });
  const uri = fileUri || previewUri;

  if (isBroken || !uri) {
    return (
      <View style={[commonStyles.column, styles.waiting]}>
        {isBroken && <EmptyState icon="image-broken-variant" text={t("media.broken")} />}
        {fileUri === null && (
          <EmptyState
            icon="cloud-download-outline"
            text={hasSignal ? t("media.notUploaded") : t("media.whenOnline")}
          />
        )}
        {fileUri === undefined &&
          (transfer ? (
            <TransferMeter {...transfer} />
          ) : (
            <ActivityIndicator
              size="large"
              color={palette.action}
              aria-label={t("common.loading")}
            />
          ))}
      </View>
    );
  }
  if (!path.endsWith(".pdf"))
    return <ZoomableImage uri={uri} label={label} onError={() => setBroken(true)} />;
  return (
    <View style={commonStyles.fill}>
      <PdfView
        uri={uri}
        onPage={(page, pages) => setPosition({ page, pages })}
        onError={() => setBroken(true)}
      />
      {position.pages > 1 && (
        <AppText size="small" colour="surface" bold style={styles.page}>
          {t("media.page", position)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: space.loose,
    overflow: "hidden",
  },
  page: {
    position: "absolute",
    top: space.small,
    right: space.small,
    padding: space.small,
    borderRadius: corners.control,
    backgroundColor: palette.ink,
  },
});
