import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import type { Stop } from "../types/device";
import type { PlayerListeners } from "../types/media";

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
    // Otherwise an iPhone that is set to silent plays nothing.
    await Promise.all([setAudioModeAsync({ playsInSilentMode: true }), player.seekTo(fromSeconds)]);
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
