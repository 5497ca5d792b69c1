import { downloadRecording, uploadRecording } from '@/api/generated';
import type { AppServices } from '@/services/appServices';
import type { AudioClip } from '@/services/audioFiles';
import { cacheRecording, getCachedRecording, pruneRecordings } from '@/storage/recordings';
import type { Account } from '@/stores/accountStore';
import { isAxiosError } from 'axios';

/** Returns the new recording's id. */
export async function uploadClip(
  { withAudioForm }: AppServices,
  { apiClient }: Account,
  clip: AudioClip,
): Promise<string> {
  const { data } = await withAudioForm(clip, (form) =>
    // The generated serializer would turn React Native's file descriptor into JSON text.
    uploadRecording({ client: apiClient, body: { file: new Blob() }, bodySerializer: () => form }),
  );
  return data.id;
}

/** Reads the device's copy of a recording, and downloads it first if there is none. */
export async function loadRecording(
  { apiClient, store }: Account,
  recordingId: string,
): Promise<AudioClip> {
  let bytes = await getCachedRecording(store, recordingId);
  if (!bytes) {
    const { data } = await downloadRecording({
      client: apiClient,
      path: { recording_id: recordingId },
      responseType: 'arraybuffer',
    });
    bytes = new Uint8Array(data as unknown as ArrayBuffer);
    await cacheRecording(store, recordingId, bytes);
  }
  return { bytes, format: 'mp3' };
}

/** Makes the device hold exactly the recordings `recordingIds`, so that they play offline. */
export async function mirrorRecordings(account: Account, recordingIds: string[]): Promise<void> {
  for (const recordingId of await pruneRecordings(account.store, recordingIds)) {
    try {
      await loadRecording(account, recordingId);
    } catch (error) {
      // A deleted recording must not block the others. The body of this error is bytes, not JSON.
      if (!isAxiosError(error) || error.response?.status !== 404) {
        throw error;
      }
    }
  }
}
