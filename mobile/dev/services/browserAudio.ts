import type { WithAudioForm } from '@/services/audioFiles';
import type { AudioPlayer } from '@/services/audioPlayer';
import type { Microphone, MicrophonePermission } from '@/services/microphone';

const PERMISSIONS: Record<PermissionState, MicrophonePermission> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

let currentAudio: HTMLAudioElement | undefined;

/** expo-file-system, which the device's audio services need, does not run in a browser. */
export const browserAudioPlayer: AudioPlayer = {
  async play(clip, rate = 1) {
    currentAudio?.pause();
    const audio = new Audio(URL.createObjectURL(new Blob([clip.bytes])));
    currentAudio = audio;
    audio.playbackRate = rate;
    try {
      await new Promise((resolve, reject) => {
        audio.onpause = resolve;
        audio.play().catch(reject);
      });
    } finally {
      URL.revokeObjectURL(audio.src);
    }
  },
  stop: () => currentAudio?.pause(),
};

export const withBrowserAudioForm: WithAudioForm = (clip, upload) => {
  const form = new FormData();
  form.append('file', new Blob([clip.bytes]), `recording.${clip.format}`);
  return upload(form);
};

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

export const browserMicrophone: Microphone = {
  async isPresent() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices.some(({ kind }) => kind === 'audioinput');
  },
  async getPermission() {
    return PERMISSIONS[(await navigator.permissions.query({ name: 'microphone' })).state];
  },
  async requestPermission() {
    try {
      closeStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
      return 'granted';
    } catch (error) {
      // Any other error means that there is no microphone, which startRecording reports.
      return (error as DOMException).name === 'NotAllowedError' ? 'denied' : 'granted';
    }
  },
  async openSettings() {
    alert('A phone opens its system settings here. In the preview, use the site permissions.');
  },
  async startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream);
    const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();
    const startTime = performance.now();
    return {
      getLevel() {
        const samples = new Float32Array(analyser.fftSize);
        analyser.getFloatTimeDomainData(samples);
        return Math.min(1, Math.max(0, ...samples) ** 0.5);
      },
      isInterrupted: () => !stream.active,
      async stop() {
        const durationMs = Math.round(performance.now() - startTime);
        recorder.stop();
        const bytes = new Uint8Array(await (await recorded).data.arrayBuffer());
        closeStream(stream);
        await context.close();
        return { bytes, format: 'webm', durationMs };
      },
    };
  },
};
