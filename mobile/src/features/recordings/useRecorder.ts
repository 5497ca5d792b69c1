import { useState } from 'react';

import type { RecordedClip } from '@/services/microphone';

import { useAudioCapture, type AudioCapture } from './useAudioCapture';

export interface Recorder extends AudioCapture {
  /** The latest complete recording. A failed attempt to replace it keeps it. */
  clip: RecordedClip | null;
  discard: () => void;
}

/** Records one clip and holds it, for the user to listen to before it is sent. */
export function useRecorder(): Recorder {
  const [clip, setClip] = useState<RecordedClip | null>(null);
  const capture = useAudioCapture({ onRecorded: setClip, keepsInterrupted: true });
  return { ...capture, clip, discard: () => setClip(null) };
}
