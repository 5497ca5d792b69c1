import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhraseSnapshot } from '@/api/generated';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { SearchInput } from '@/components/SearchInput';
import { Sheet } from '@/components/Sheet';
import type { Journey } from '@/domain/journeys';
import type { Phrase } from '@/domain/phrases';
import { usePhraseSearch } from '@/features/phrases/queries';
import { showToast } from '@/stores/toastStore';

import { toSnapshot } from './drafts';

interface LogPickerSheetProps {
  journey: Journey;
  selection: PhraseSnapshot[];
  maxCount: number;
  onChange: (selection: PhraseSnapshot[]) => void;
  onClose: () => void;
}

export function LogPickerSheet({
  journey,
  selection,
  maxCount,
  onChange,
  onClose,
}: LogPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = usePhraseSearch(journey.id, { query });
  const isSelected = (phrase: Phrase): boolean =>
    selection.some(({ target }) => target === phrase.target);

  function togglePhrase(phrase: Phrase): void {
    if (isSelected(phrase)) {
      onChange(selection.filter(({ target }) => target !== phrase.target));
    } else if (selection.length < maxCount) {
      onChange([...selection, toSnapshot(phrase)]);
    } else {
      showToast('info', t('partner.compose.tooManyPhrases', { count: maxCount }));
    }
    if (maxCount === 1) {
      onClose();
    }
  }

  return (
    <Sheet isOpen isFullHeight title={t('partner.compose.fromLog')} onClose={onClose}>
      <View className="flex-1 gap-3 px-4 pb-4">
        <SearchInput label={t('phrases.search')} value={query} onChangeText={setQuery} />
        <QueryContent query={search}>
          {(phrases) => (
            <FlashList
              data={phrases}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <View className="pb-2">
                  <ChoiceRow
                    role="checkbox"
                    label={item.meaning}
                    detail={item.target}
                    detailLanguage={journey.targetLang}
                    isSelected={isSelected(item)}
                    onPress={() => togglePhrase(item)}
                  />
                </View>
              )}
              onEndReached={() => void search.fetchNextPage({ cancelRefetch: false })}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              ListEmptyComponent={<EmptyState message={t('partner.compose.noPhrases')} />}
            />
          )}
        </QueryContent>
        {maxCount > 1 && (
          <Button
            label={t('partner.compose.doneSelecting', { count: selection.length })}
            onPress={onClose}
          />
        )}
      </View>
    </Sheet>
  );
}
