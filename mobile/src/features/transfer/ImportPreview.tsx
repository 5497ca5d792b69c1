import { useId, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { useBackButton } from '@/components/useBackButton';
import type { Journey } from '@/domain/journeys';
import { type PhraseText, REQUIRED_PHRASE_FIELDS } from '@/domain/phrases';
import { extractPhrases } from '@/domain/phraseTable';
import { ReadOnlyNotice } from '@/features/journeys/ReadOnlyNotice';
import { useIsJourneyReadOnly } from '@/features/journeys/useIsJourneyReadOnly';
import { PhraseRow } from '@/features/phrases/PhraseRow';
import { useLocalQuery } from '@/providers/queries';
import { classifyPhrases } from '@/storage/phrases';

import { ColumnMappingEditor } from './ColumnMappingEditor';
import type { ImportSource } from './importSource';
import { ImportSummary } from './ImportSummary';
import { SkippedRows } from './SkippedRows';
import { useFieldLabel } from './useFieldLabel';

const SAMPLE_PHRASE_COUNT = 3;

interface ImportPreviewProps {
  journey: Journey;
  source: ImportSource;
  /** Replaces the import button while the phrases are being saved. */
  progress: ReactNode;
  onImport: (phrases: PhraseText[]) => void;
  onBack: () => void;
}

export function ImportPreview({
  journey,
  source,
  progress,
  onImport,
  onBack,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  useBackButton(onBack);
  const getFieldLabel = useFieldLabel(journey);
  const isReadOnly = useIsJourneyReadOnly(journey.id);
  const [table, setTable] = useState(source.table);
  const { phrases, errors } = useMemo(() => extractPhrases(table), [table]);
  // The id stands for the rows, which are too large for a query key. The plan is in `documents`.
  const query = useLocalQuery(
    ['importPreview', useId(), table.header?.line, table.mapping],
    ['phrases', 'documents'],
    (reader) => classifyPhrases(reader, journey.id, phrases),
  );
  const { fitting = [], duplicates = [] } = query.data ?? {};
  const isMapped = REQUIRED_PHRASE_FIELDS.every((field) => table.mapping.includes(field));
  const importCount = isReadOnly ? 0 : fitting.length;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('transfer.import.preview')}
          subtitle={source.fileName ?? t('transfer.import.pastedText')}
          onBack={onBack}
        />
      }
      footer={
        progress || (
          <Button
            label={
              importCount > 0
                ? t('transfer.import.submit', { count: importCount })
                : t('transfer.import.nothing')
            }
            isDisabled={importCount === 0}
            isBusy={query.isPending}
            onPress={() => onImport(fitting)}
          />
        )
      }
    >
      <ReadOnlyNotice journey={journey} />
      {isMapped ? (
        <QueryContent query={query} skeletonHeights={[100]}>
          {(classification) => (
            <ImportSummary classification={classification} errorCount={errors.length} />
          )}
        </QueryContent>
      ) : (
        <Notice tone="streak" message={t('transfer.import.needsColumns')} />
      )}
      <ColumnMappingEditor journey={journey} table={table} onChange={setTable} />
      {fitting.length > 0 && <SectionHeader title={t('transfer.import.firstPhrases')} />}
      {fitting.slice(0, SAMPLE_PHRASE_COUNT).map((phrase) => (
        <PhraseRow key={phrase.target} phrase={phrase} languages={journey} />
      ))}
      <SkippedRows
        title={t('transfer.import.unreadableList')}
        items={isMapped ? errors : errors.filter(({ code }) => code !== 'required')}
        describeItem={(error) => ({
          label: t('transfer.import.line', { line: error.line }),
          detail: t(`transfer.rowErrors.${error.code}`, {
            field: 'field' in error ? getFieldLabel(error.field) : '',
          }),
        })}
      />
      <SkippedRows
        title={t('transfer.import.duplicateList')}
        items={duplicates}
        describeItem={({ target, meaning }) => ({
          label: target,
          detail: meaning,
          labelLanguage: journey.targetLang,
        })}
      />
    </Screen>
  );
}
