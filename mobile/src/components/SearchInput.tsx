import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ label, value, onChangeText }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnifying-glass" size={16} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton icon="xmark" label={t('common.clear')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
