import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/providers/servicesContext';
import type { ActiveRecording, RecordedClip } from '@/services/microphone';

export const MAX_RECORDING_MS = 30_000;
const MIN_RECORDING_MS = 400;
const METER_INTERVAL_MS = 100;
const SILENT_LEVELS = Array<number>(24).fill(0);

export type CaptureProblem = 'denied' | 'unavailable' | 'tooShort' | 'interrupted';

export interface CaptureProgress {
  elapsedMs: number;
  /** A fixed number of the latest input levels between 0 and 1, oldest first. */
  levels: number[];
}

export interface AudioCapture {
  /** Null unless it is recording. */
  progress: CaptureProgress | null;
  /** Why the latest attempt gave no clip. */
  problem: CaptureProblem | null;
  start: () => Promise<void>;
  stop: () => Promise<void>;
  /** Stops and discards the recording. */
  cancel: () => Promise<void>;
}

interface CaptureOptions {
  onRecorded: (clip: RecordedClip) => void;
  /** Whether a recording that a call or the background cut off is passed to `onRecorded`. */
  keepsInterrupted: boolean;
}

type EndReason = 'stopped' | 'cancelled' | 'interrupted';

/** Records from the microphone. It stops by itself at the length limit and when interrupted. */
export function useAudioCapture(options: CaptureOptions): AudioCapture {
  const { audioPlayer, microphone, speech } = useServices();
  const [progress, setProgress] = useState<CaptureProgress | null>(null);
  const [problem, setProblem] = useState<CaptureProblem | null>(null);
  // Set as soon as the microphone is requested, so that a second tap or an unmount sees it.
  const pendingRecording = useRef<Promise<ActiveRecording | null> | null>(null);
  const meterTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  const latestOptions = useRef(options);
  useEffect(() => {
    latestOptions.current = options;
  });

  const endRecording = useCallback(async (reason: EndReason) => {
    const pending = pendingRecording.current;
    pendingRecording.current = null;
    const recording = await pending;
    if (!recording) {
      return;
    }
    clearInterval(meterTimer.current);
    const clip = await recording.stop().catch(() => null);
    setProgress(null);
    if (reason === 'cancelled') {
      return;
    }
    if (reason === 'interrupted' && !latestOptions.current.keepsInterrupted) {
      setProblem('interrupted');
    } else if (!clip) {
      setProblem('unavailable');
    } else if (clip.durationMs < MIN_RECORDING_MS) {
      setProblem('tooShort');
    } else {
      latestOptions.current.onRecorded(clip);
    }
  }, []);

  useEffect(() => () => void endRecording('cancelled'), [endRecording]);

  const isRecording = progress !== null;
  useEffect(() => {
    if (!isRecording) {
      return;
    }
    // iOS reports the return from its permission prompt after the recording has started.
    return focusManager.subscribe((isFocused) => {
      if (!isFocused) {
        void endRecording('interrupted');
      }
    });
  }, [endRecording, isRecording]);

  function startMeter(recording: ActiveRecording): void {
    const startTime = Date.now();
    let levels = SILENT_LEVELS;
    setProgress({ elapsedMs: 0, levels });
    meterTimer.current = setInterval(() => {
      const elapsedMs = Date.now() - startTime;
      levels = [...levels.slice(1), recording.getLevel()];
      setProgress({ elapsedMs, levels });
      if (recording.isInterrupted()) {
        void endRecording('interrupted');
      } else if (elapsedMs >= MAX_RECORDING_MS) {
        void endRecording('stopped');
      }
    }, METER_INTERVAL_MS);
  }

  async function openMicrophone(): Promise<ActiveRecording | null> {
    try {
      // On Android a needless request can pause the app, which would end a press and hold.
      const isGranted =
        (await microphone.getPermission()) === 'granted' ||
        (await microphone.requestPermission()) === 'granted';
      if (!isGranted) {
        setProblem('denied');
        return null;
      }
      audioPlayer.stop();
      await speech.stop();
      const recording = await microphone.startRecording();
      startMeter(recording);
      return recording;
    } catch {
      setProblem('unavailable');
      return null;
    }
  }

  async function start(): Promise<void> {
    if (pendingRecording.current) {
      return;
    }
    setProblem(null);
    pendingRecording.current = openMicrophone();
    if (!(await pendingRecording.current)) {
      pendingRecording.current = null;
    }
  }

  return {
    progress,
    problem,
    start,
    stop: () => endRecording('stopped'),
    cancel: () => endRecording('cancelled'),
  };
}
