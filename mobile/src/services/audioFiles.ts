import { randomUUID } from 'expo-crypto';
import type { File } from 'expo-file-system';

import { createTemporaryFile } from './temporaryFiles';

/** Encoded audio. Clips are at most 30 seconds long, so they are passed around in memory. */
export interface AudioClip {
  bytes: Uint8Array<ArrayBuffer>;
  /** The container's file extension. */
  format: 'm4a' | 'mp3' | 'wav' | 'webm';
}

/** Calls `upload` with a multipart body whose `file` field is `clip`. */
export type WithAudioForm = <Result>(
  clip: AudioClip,
  upload: (form: FormData) => Promise<Result>,
) => Promise<Result>;

/** The native player and React Native's FormData both take a file, not bytes. */
export async function withTemporaryFile<Result>(
  clip: AudioClip,
  action: (file: File) => Promise<Result>,
): Promise<Result> {
  const file = createTemporaryFile(`${randomUUID()}.${clip.format}`);
  try {
    file.write(clip.bytes);
    return await action(file);
  } finally {
    // A sign-out during `action` has already deleted it.
    if (file.exists) {
      file.delete();
    }
  }
}

export const withDeviceAudioForm: WithAudioForm = (clip, upload) =>
  withTemporaryFile(clip, ({ uri, name }) => {
    const form = new FormData();
    // React Native takes this descriptor where the DOM types expect a Blob.
    form.append('file', { uri, name, type: 'application/octet-stream' } as unknown as Blob);
    return upload(form);
  });
