import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import type { Stop } from "../types/device";
import type { PlayerListeners } from "../types/media";

// Without these an iPhone plays nothing when set to silent, and only faintly after a dictation.
const MODE = { playsInSilentMode: true, interruptionMode: "doNotMix" } as const;

export function playAudio(
  uri: string,
  fromSeconds: number,
  { onProgress, onEnd }: PlayerListeners,
): Stop {
  const player = createAudioPlayer({ uri }, { updateInterval: 200 });
  let isStopped = false;
  const subscription = player.addListener(
    "playbackStatusUpdate",
    ({ playing, currentTime, didJustFinish }) => {
      if (didJustFinish) onEnd();
      else if (playing) onProgress(currentTime);
    },
  );

  async function start(): Promise<void> {
    await Promise.all([setAudioModeAsync(MODE), player.seekTo(fromSeconds)]);
    if (!isStopped) player.play();
  }

  start().catch(onEnd);
  return () => {
    isStopped = true;
    subscription.remove();
    player.pause();
    player.release();
  };
}
