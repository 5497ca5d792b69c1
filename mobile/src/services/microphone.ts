import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { AudioClip } from './audioFiles';

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface RecordedClip extends AudioClip {
  durationMs: number;
}

export interface ActiveRecording {
  /** The current input level, between 0 and 1. */
  getLevel(): number;
  /** True once the system has taken the microphone away, as for a call. */
  isInterrupted(): boolean;
  /** Releases the microphone. Call it exactly once, also to discard the recording. */
  stop(): Promise<RecordedClip>;
}

export interface Microphone {
  /** Whether the device has a microphone. Needs no permission. */
  isPresent(): Promise<boolean>;
  /** Never prompts. */
  getPermission(): Promise<MicrophonePermission>;
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<MicrophonePermission>;
  /** Opens the system settings in which a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Rejects when the device has no microphone or another app holds it. */
  startRecording(): Promise<ActiveRecording>;
}

const SILENCE_DECIBELS = -60;

// LOW_QUALITY would record AMR on Android.
const { ios, android, ...commonOptions } = RecordingPresets.HIGH_QUALITY;
const RECORDING_OPTIONS = {
  ...commonOptions,
  ...(Platform.OS === 'ios' ? ios : android),
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
}

async function stopRecorder(recorder: AudioRecorder): Promise<RecordedClip> {
  try {
    const durationMs = recorder.getStatus().durationMillis;
    await recorder.stop();
    if (!recorder.uri) {
      throw new Error('AudioRecorder has no uri after stop');
    }
    const file = new File(recorder.uri);
    const bytes = await file.bytes();
    file.delete();
    return { bytes, format: 'm4a', durationMs };
  } finally {
    await releaseRecorder(recorder);
  }
}

async function hasMicrophone(): Promise<boolean> {
  // Every iOS device has one, and iOS lists it only in recording mode.
  if (Platform.OS === 'ios') {
    return true;
  }
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    return recorder.getAvailableInputs().length > 0;
  } finally {
    recorder.release();
  }
}

export const deviceMicrophone: Microphone = {
  isPresent: hasMicrophone,
  async getPermission() {
    const { status, canAskAgain } = await getRecordingPermissionsAsync();
    // Android reports an expired "Only this time" grant as denied, although it prompts again.
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
  async startRecording() {
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true });
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
    return {
      getLevel() {
        const decibels = recorder.getStatus().metering ?? SILENCE_DECIBELS;
        return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
      },
      // On iOS, getStatus() misses a recording that a change of the audio mode has stopped.
      isInterrupted: () => !recorder.isRecording,
      stop: () => stopRecorder(recorder),
    };
  },
};
