import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createTemporaryFile, deleteTemporaryFiles } from './temporaryFiles';

export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file is refused without loading it. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet, from which the file can be saved or sent. */
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the copies that picking, sharing and recording leave on the device. */
  deleteTemporaryFiles(): Promise<void>;
}

export const deviceFiles: Files = {
  async pickFile() {
    // Any type: Android's file providers disagree on the MIME type of CSV and TSV files.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
  async shareFile({ name, mimeType, text }) {
    // The file stays, because on Android the receiving app may read it after the sheet closes.
    const file = createTemporaryFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  deleteTemporaryFiles,
};
