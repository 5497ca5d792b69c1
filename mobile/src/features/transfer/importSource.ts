import type { Journey } from '@/domain/journeys';
import { getLanguage } from '@/domain/languages';
import type { ExtraHeadings } from '@/domain/phraseColumns';
import {
  decodeTableFile,
  type FileErrorCode,
  IMPORT_LIMITS,
  type PhraseTable,
  readPhraseTable,
} from '@/domain/phraseTable';
import { getLanguageName } from '@/i18n/languageNames';
import type { UiLocale } from '@/i18n/uiLocales';
import type { PickedFile } from '@/services/files';

export interface ImportSource {
  /** Null for pasted text. */
  fileName: string | null;
  table: PhraseTable;
}

export type SourceResult = ImportSource | { code: FileErrorCode };

/** People often head their columns with the languages' names, such as "French" and "English". */
export function getLanguageHeadings(journey: Journey, locale: UiLocale): ExtraHeadings {
  function listNames(tag: string): string[] {
    const names = [
      getLanguageName(tag, locale),
      getLanguageName(tag, 'en'),
      getLanguage(tag).autonym,
    ];
    // "Simplified Chinese" and "Brazilian Portuguese" are usually written as their last word.
    return [...names, ...getLanguageName(tag, 'en').split(' ').slice(-1)];
  }
  return { target: listNames(journey.targetLang), meaning: listNames(journey.baseLang) };
}

export function readSourceText(
  text: string,
  fileName: string | null,
  headings: ExtraHeadings,
): SourceResult {
  const table = readPhraseTable(text, headings);
  return 'code' in table ? table : { fileName, table };
}

export async function readSourceFile(
  file: PickedFile,
  headings: ExtraHeadings,
): Promise<SourceResult> {
  if (file.byteCount > IMPORT_LIMITS.byteCount) return { code: 'tooLarge' };
  const decoded = decodeTableFile(await file.readBytes());
  return 'code' in decoded ? decoded : readSourceText(decoded.text, file.name, headings);
}
