import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PaneHeading } from "../../components/PaneHeading";
import { commonStyles } from "../../constants/styles";
import { useAppSelector } from "../../hooks/useStore";
import { pinName } from "../../services/labels/pinLabels";
import { selectPinDetail } from "../../store/pinSlice";
import { NotesPanel } from "../notes/NotesPanel";
import { PinDetail } from "../pins/PinDetail";
import { TestsPanel } from "../quality/TestsPanel";

interface Props {
  projectId: string;
  list: "tests" | "notes";
  /** The pin that is open over the list. */
  pinId: string | null;
  onPin(pinId: string | null): void;
}

/** Beside the map on a tablet. */
export const SidePanel = memo(function SidePanel({
  projectId,
  list,
  pinId,
  onPin,
}: Props): ReactNode {
  const { t } = useTranslation();
  const pin = useAppSelector((state) => selectPinDetail(state, pinId ?? "")?.pin);
  return (
    <>
      {/* Hidden and not unmounted, so that its filters and scroll position are there on return. */}
      <View style={pinId ? styles.hidden : commonStyles.fill}>
        {list === "tests" ? (
          <TestsPanel projectId={projectId} onOpenPin={onPin} />
        ) : (
          <NotesPanel projectId={projectId} />
        )}
      </View>
      {pinId && (
        <>
          <PaneHeading title={pin ? pinName(pin) : t("pin.title")} onClose={() => onPin(null)} />
          <PinDetail
            key={pinId}
            projectId={projectId}
            pinId={pinId}
            onOpenPin={onPin}
            onDeleted={() => onPin(null)}
          />
        </>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  hidden: { display: "none" },
});
