import { Directory, File, Paths } from 'expo-file-system';

const OWN_DIRECTORY_NAME = 'Temporary';
/** expo-document-picker's copies, and expo-audio's recordings on Android and on iOS. */
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'Audio', 'ExpoAudio'];

/** Creates an empty file in the cache directory, replacing any with the same `name`. */
export function createTemporaryFile(name: string): File {
  const file = new File(Paths.cache, OWN_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Deletes every cached file that can hold the user's text or voice. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [OWN_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }
}
