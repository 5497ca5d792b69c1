import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import type { Choice } from '@/components/ChoiceChips';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import type { PhraseSource } from '@/domain/phrases';

import { useTags } from './queries';

export interface LogFilter {
  isDue: true | null;
  source: PhraseSource | null;
  tag: string | null;
}

export const NO_FILTER: LogFilter = { isDue: null, source: null, tag: null };

const SOURCES = ['coach', 'partner', 'manual', 'dictionary'] as const;

interface MenuChipProps<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function MenuChip<Value>({ title, choices, value, onChange }: MenuChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={choices.find((choice) => choice.value === value)?.label ?? title}
        hasMenu
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet<Value | null>
        isOpen={isOpen}
        title={title}
        choices={[{ value: null, label: t('phrases.filters.all') }, ...choices]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface LogFiltersProps {
  journeyId: string;
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

export function LogFilters({ journeyId, filter, onChange }: LogFiltersProps): ReactNode {
  const { t } = useTranslation();
  const tags = useTags(journeyId).data ?? [];
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label={t('phrases.filters.all')}
        isSelected={Object.values(filter).every((value) => value === null)}
        onPress={() => onChange(NO_FILTER)}
      />
      <Chip
        role="checkbox"
        label={t('phrases.due')}
        isSelected={filter.isDue === true}
        onPress={() => onChange({ ...filter, isDue: filter.isDue ? null : true })}
      />
      <MenuChip
        title={t('phrases.filters.source')}
        choices={SOURCES.map((value) => ({ value, label: t(`phrases.sources.${value}`) }))}
        value={filter.source}
        onChange={(source) => onChange({ ...filter, source })}
      />
      {(tags.length > 0 || filter.tag !== null) && (
        <MenuChip
          title={t('phrases.fields.tags')}
          choices={tags.map((tag) => ({ value: tag, label: tag }))}
          value={filter.tag}
          onChange={(tag) => onChange({ ...filter, tag })}
        />
      )}
    </ChipRow>
  );
}
