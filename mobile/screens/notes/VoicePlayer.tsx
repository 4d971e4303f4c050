import { voicePath, type Note } from "@tackline/rules";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { Meter } from "../../components/Meter";
import { Notice } from "../../components/Notice";
import { Placeholder } from "../../components/Placeholder";
import { commonStyles } from "../../constants/styles";
import { useDevice } from "../../hooks/useDevice";
import { useIsOnScreen } from "../../hooks/useIsOnScreen";
import { useMediaFile } from "../../hooks/useMediaFile";
import { useAppSelector } from "../../hooks/useStore";
import { durationLabel } from "../../services/labels/dateLabels";
import { selectHasSignal } from "../../store/syncSlice";

export function VoicePlayer({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { audio } = useDevice();
  const uri = useMediaFile(voicePath(note.id));
  const hasSignal = useAppSelector(selectHasSignal);
  const isOnScreen = useIsOnScreen();
  const [seconds, setSeconds] = useState(0);
  const [playingFrom, setPlayingFrom] = useState<number | null>(null);
  const isPlaying = playingFrom !== null;
  const duration = note.durationSec ?? 0;
  if (isPlaying && !isOnScreen) setPlayingFrom(null);

  useEffect(() => {
    if (!uri || playingFrom === null) return;
    return audio.play(uri, playingFrom, {
      onProgress: setSeconds,
      onEnd() {
        setPlayingFrom(null);
        setSeconds(0);
      },
    });
  }, [audio, playingFrom, uri]);

  if (uri === undefined) return <Placeholder cards={1} />;
  if (uri === null)
    return (
      <Notice icon="microphone" text={hasSignal ? t("media.notUploaded") : t("media.whenOnline")} />
    );
  return (
    <Card style={commonStyles.row}>
      <IconButton
        floats
        colour="action"
        icon={isPlaying ? "pause" : "play"}
        label={isPlaying ? t("voice.pause") : t("voice.play")}
        onPress={() => setPlayingFrom(isPlaying ? null : seconds)}
      />
      <View style={commonStyles.fill}>
        <Meter
          done={seconds}
          total={duration}
          label={`${durationLabel(seconds)} / ${durationLabel(duration)}`}
        />
      </View>
    </Card>
  );
}
