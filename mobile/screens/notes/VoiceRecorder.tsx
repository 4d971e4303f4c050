import { limits } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { commonStyles } from "../../constants/styles";
import { corners, palette, space } from "../../constants/theme";
import { useRecorder } from "../../hooks/useRecorder";
import { durationLabel } from "../../services/labels/dateLabels";
import { dotted, unbroken } from "../../services/labels/numberLabels";
import type { Recorded } from "../../store/noteSlice";
import { DeniedNotice } from "../DeniedNotice";

// A glove wanders while its owner talks. Only sliding this far off the button counts as meaning to.
const HOLD_AREA = 60;
// A scroll that starts on the button must not start a recording.
const SCROLL_GRACE_MS = 200;

/** Hold to record, and let go to save. A tap, or sliding off the button, locks it hands-free. */
export function VoiceRecorder({
  onRecorded,
}: {
  onRecorded(recorded: Recorded): Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { seconds, isDenied, start, finish } = useRecorder(onRecorded);
  const [isHeld, setHeld] = useState(false);
  const isRecording = seconds !== null;
  const elapsed = `${durationLabel(seconds ?? 0)} / ${durationLabel(limits.voiceSeconds)}`;

  function handlePressIn(): void {
    setHeld(true);
    void start();
  }

  /** Comes when the finger lifts on the button, and on its own from a screen reader. */
  function handleRelease(): void {
    void (isRecording && seconds >= 1 ? finish() : start());
  }

  if (isRecording && !isHeld)
    return (
      <ActionButton
        destroys
        icon="stop"
        label={dotted(t("voice.stop"), unbroken(elapsed))}
        onPress={finish}
      />
    );
  const colour = isRecording ? "surface" : "action";
  return (
    <>
      {isDenied && <DeniedNotice of="microphone" />}
      <Touchable
        aria-label={t("voice.hold")}
        accessibilityHint={t("voice.orTap")}
        pressRetentionOffset={HOLD_AREA}
        unstable_pressDelay={SCROLL_GRACE_MS}
        style={[commonStyles.row, styles.button, isRecording && styles.recording]}
        onPressIn={handlePressIn}
        onPressOut={() => setHeld(false)}
        onPress={handleRelease}
      >
        <Icon name="microphone" colour={colour} />
        <View style={styles.texts}>
          <AppText size="title" colour={colour}>
            {isRecording ? elapsed : t("voice.hold")}
          </AppText>
          <AppText size="small" colour={colour}>
            {isRecording ? t("voice.slide") : t("voice.orTap")}
          </AppText>
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: space.medium,
    paddingVertical: space.tight,
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: corners.control,
  },
  recording: { backgroundColor: palette.fail, borderColor: palette.fail },
  texts: { flexShrink: 1 },
});
