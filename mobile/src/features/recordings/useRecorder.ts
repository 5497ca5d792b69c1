import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/providers/servicesContext';
import type { ActiveRecording, RecordedClip } from '@/services/microphone';

export const MAX_RECORDING_MS = 30_000;
const MIN_RECORDING_MS = 400;
const METER_INTERVAL_MS = 100;
export const METER_LEVEL_COUNT = 24;

export type RecorderProblem = 'denied' | 'unavailable' | 'tooShort';

export interface RecorderProgress {
  elapsedMs: number;
  /** The latest input levels between 0 and 1, oldest first. */
  levels: number[];
}

export interface Recorder {
  /** The latest complete recording. A failed attempt to replace it keeps it. */
  clip: RecordedClip | null;
  /** Null unless it is recording. */
  progress: RecorderProgress | null;
  problem: RecorderProblem | null;
  start: () => Promise<void>;
  stop: () => Promise<void>;
  discard: () => void;
}

/** Records one clip. It stops by itself at the length limit, in the background and on unmount. */
export function useRecorder(): Recorder {
  const { audioPlayer, microphone, speech } = useServices();
  const [clip, setClip] = useState<RecordedClip | null>(null);
  const [progress, setProgress] = useState<RecorderProgress | null>(null);
  const [problem, setProblem] = useState<RecorderProblem | null>(null);
  // Set as soon as the microphone is requested, so that a second tap or an unmount sees it.
  const pendingRecording = useRef<Promise<ActiveRecording | null> | null>(null);
  const meterTimer = useRef<ReturnType<typeof setInterval>>(undefined);

  const stop = useCallback(async () => {
    const pending = pendingRecording.current;
    pendingRecording.current = null;
    const recording = await pending;
    clearInterval(meterTimer.current);
    try {
      const recordedClip = await recording?.stop();
      if (recordedClip && recordedClip.durationMs < MIN_RECORDING_MS) {
        setProblem('tooShort');
      } else if (recordedClip) {
        setClip(recordedClip);
      }
    } catch {
      setProblem('unavailable');
    }
    setProgress(null);
  }, []);

  useEffect(() => () => void stop(), [stop]);

  const isRecording = progress !== null;
  useEffect(
    () => (isRecording ? focusManager.subscribe(() => void stop()) : undefined),
    [isRecording, stop],
  );

  function startMeter(recording: ActiveRecording): void {
    const startTime = Date.now();
    let levels: number[] = [];
    setProgress({ elapsedMs: 0, levels });
    meterTimer.current = setInterval(() => {
      const elapsedMs = Date.now() - startTime;
      levels = [...levels, recording.getLevel()].slice(-METER_LEVEL_COUNT);
      setProgress({ elapsedMs, levels });
      if (elapsedMs >= MAX_RECORDING_MS) {
        void stop();
      }
    }, METER_INTERVAL_MS);
  }

  async function openMicrophone(): Promise<ActiveRecording | null> {
    try {
      if ((await microphone.requestPermission()) !== 'granted') {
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

  return { clip, progress, problem, start, stop, discard: () => setClip(null) };
}
