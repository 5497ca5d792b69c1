import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ChoiceRow';
import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/SearchInput';
import { SelectField } from '@/components/SelectField';
import { Sheet } from '@/components/Sheet';
import { getAutonymLabel } from '@/i18n/languageNames';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme/useTheme';

import { searchLanguages } from './searchLanguages';

interface LanguageListProps {
  /** A language tag, or an empty string for none. */
  value: string;
  onChange: (tag: string) => void;
}

function LanguageList({ value, onChange }: LanguageListProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useTheme();
  const { formatLanguageLabel } = useFormat();
  const [query, setQuery] = useState('');
  return (
    <>
      <View className="px-4 pb-3">
        <SearchInput
          label={t('onboarding.languages.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={searchLanguages(query, locale)}
        keyExtractor={({ tag }) => tag}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState message={t('onboarding.languages.empty')} />}
        renderItem={({ item: { tag } }) => (
          <View className="px-4 pb-2">
            <ChoiceRow
              label={formatLanguageLabel(tag)}
              detail={getAutonymLabel(tag)}
              detailLanguage={tag}
              isSelected={tag === value}
              onPress={() => onChange(tag)}
            />
          </View>
        )}
      />
    </>
  );
}

interface LanguageFieldProps extends LanguageListProps {
  label: string;
  error?: string;
}

export function LanguageField({ label, value, error, onChange }: LanguageFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageLabel } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        valueLabel={value ? formatLanguageLabel(value) : undefined}
        placeholder={t('onboarding.languages.choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} isFullHeight title={label} onClose={() => setIsOpen(false)}>
        <LanguageList
          value={value}
          onChange={(tag) => {
            setIsOpen(false);
            onChange(tag);
          }}
        />
      </Sheet>
    </>
  );
}
