import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/services/files';

/** Reads the browser's own File object, and downloads in place of sharing. */
export const browserFiles: Files = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, byteCount: file.size, readBytes };
  },
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // The browser makes no copies.
  deleteTemporaryFiles: async () => undefined,
};
