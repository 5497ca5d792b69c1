import { exportAccount } from '@/api/generated';
import type { Journey } from '@/domain/journeys';
import { formatAnkiText, formatPhraseCsv } from '@/domain/phraseExport';
import type { TextFile } from '@/services/files';
import { getToday, type LocalStore } from '@/storage/localStore';
import { listAllPhrases } from '@/storage/phraseQueries';
import type { Account } from '@/stores/accountStore';

const ACCOUNT_EXPORT_TIMEOUT_MS = 120_000;

const PHRASE_FORMATS = {
  csv: { extension: 'csv', mimeType: 'text/csv', formatText: formatPhraseCsv },
  anki: { extension: 'txt', mimeType: 'text/plain', formatText: formatAnkiText },
};

export type PhraseFormat = keyof typeof PHRASE_FORMATS;

/** Keeps letters and digits only, since a journey's name can contain any character. */
function buildFileName(store: LocalStore, subject: string, extension: string): string {
  const words = subject.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${['Pairakeet', ...words, getToday(store)].join('-')}.${extension}`;
}

export async function buildJourneyFile(
  store: LocalStore,
  journey: Journey,
  format: PhraseFormat,
): Promise<TextFile> {
  const { extension, mimeType, formatText } = PHRASE_FORMATS[format];
  const text = formatText(await listAllPhrases(store, journey.id));
  return { name: buildFileName(store, journey.name, extension), mimeType, text };
}

export async function fetchAccountFile({
  store,
  apiClient,
  syncEngine,
}: Account): Promise<TextFile> {
  // The server can export only the writes that it has received.
  await syncEngine.requestSync();
  const { data } = await exportAccount({ client: apiClient, timeout: ACCOUNT_EXPORT_TIMEOUT_MS });
  const text = JSON.stringify(data, null, 2);
  return { name: buildFileName(store, '', 'json'), mimeType: 'application/json', text };
}
