import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import type { Journey } from '@/domain/journeys';
import { assignColumn, PHRASE_FIELDS } from '@/domain/phraseColumns';
import { type PhraseTable, toggleHeader } from '@/domain/phraseTable';

import { useFieldLabel } from './useFieldLabel';

const MAX_SAMPLE_LENGTH = 100;

interface ColumnMappingEditorProps {
  journey: Journey;
  table: PhraseTable;
  onChange: (table: PhraseTable) => void;
}

export function ColumnMappingEditor({
  journey,
  table,
  onChange,
}: ColumnMappingEditorProps): ReactNode {
  const { t } = useTranslation();
  const getFieldLabel = useFieldLabel(journey);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const getHeading = (index: number): string =>
    table.header?.cells[index]?.trim() || t('transfer.import.column', { number: index + 1 });
  const getSample = (index: number): string | undefined =>
    table.rows
      .find((row) => row.cells[index]?.trim())
      ?.cells[index]?.trim()
      .slice(0, MAX_SAMPLE_LENGTH);
  const columns = table.mapping
    .map((field, index) => ({ field, index, sample: getSample(index) }))
    .filter(({ sample }) => sample !== undefined);

  return (
    <>
      <RowGroup title={t('transfer.import.columns')}>
        {columns.map(({ field, index, sample }) => (
          <Pressable
            key={index}
            role="button"
            aria-label={`${getHeading(index)}, ${sample}, ${getFieldLabel(field)}`}
            onPress={() => setEditedIndex(index)}
            className="min-h-16 flex-row items-center gap-2.5 py-2.5 active:opacity-60"
          >
            <View className="flex-1">
              <Text variant="small" color="muted" numberOfLines={1}>
                {getHeading(index)}
              </Text>
              <Text
                variant="button"
                numberOfLines={1}
                language={field === 'target' ? journey.targetLang : undefined}
              >
                {sample}
              </Text>
            </View>
            <View className="max-w-[55%] flex-row">
              <Badge label={getFieldLabel(field)} tone={field ? 'primary' : undefined} />
            </View>
            <Icon name="chevron-down" size={14} color="muted" />
          </Pressable>
        ))}
      </RowGroup>
      {!table.isAnki && (
        <ChoiceRow
          role="checkbox"
          label={t('transfer.import.hasHeader')}
          isSelected={table.header !== null}
          onPress={() => onChange(toggleHeader(table))}
        />
      )}
      {editedIndex !== null && (
        <ChoiceSheet
          isOpen
          title={getHeading(editedIndex)}
          choices={[...PHRASE_FIELDS, null].map((value) => ({
            value,
            label: getFieldLabel(value),
          }))}
          value={table.mapping[editedIndex] ?? null}
          onChange={(field) =>
            onChange({ ...table, mapping: assignColumn(table.mapping, editedIndex, field) })
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
