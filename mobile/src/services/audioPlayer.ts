import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { withTemporaryFile, type AudioClip } from './audioFiles';

export interface AudioPlayer {
  /** Stops the current clip first. Resolves when `clip` ends or is stopped. */
  play(clip: AudioClip, rate?: number): Promise<void>;
  stop(): void;
}

let currentPlayback: AbortController | undefined;

async function playFile(uri: string, rate: number, signal: AbortSignal): Promise<void> {
  // Recording mode would route playback to the earpiece on iOS.
  await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
  if (signal.aborted) {
    return;
  }
  // By default iOS deactivates the audio session 100 ms after a player stops, which would cut off
  // the recording or speech that stopped it.
  const player = createAudioPlayer(uri, { keepAudioSessionActive: true });
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) {
          reject(new Error(error));
        } else if (didJustFinish) {
          resolve();
        }
      });
      player.setPlaybackRate(rate, 'high');
      player.play();
    });
  } finally {
    player.pause();
    player.remove();
    player.release();
  }
}

export const deviceAudioPlayer: AudioPlayer = {
  play(clip, rate = 1) {
    currentPlayback?.abort();
    currentPlayback = new AbortController();
    const { signal } = currentPlayback;
    return withTemporaryFile(clip, ({ uri }) => playFile(uri, rate, signal));
  },
  stop: () => currentPlayback?.abort(),
};
