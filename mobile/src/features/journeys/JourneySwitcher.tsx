import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { TextButton } from '@/components/TextButton';
import { useFormat } from '@/i18n/useFormat';
import { useAccountState } from '@/providers/accountContext';

import { useSelectJourney } from './useSelectJourney';

interface JourneySwitcherProps {
  isOpen: boolean;
  onClose: () => void;
}

export function JourneySwitcher({ isOpen, onClose }: JourneySwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageLabel } = useFormat();
  const { journeys, activeJourney } = useAccountState();
  const selectJourney = useSelectJourney();

  function openRoute(path: '/journeys' | '/journeys/new'): void {
    onClose();
    router.push(path);
  }

  return (
    <ChoiceSheet
      isOpen={isOpen}
      title={t('journeys.title')}
      choices={journeys
        .filter(({ status }) => status === 'active')
        .map(({ id, name, targetLang }) => ({
          value: id,
          label: name,
          detail: formatLanguageLabel(targetLang),
        }))}
      value={activeJourney?.id ?? ''}
      onChange={selectJourney}
      onClose={onClose}
    >
      <Button label={t('journeys.new')} icon="plus" onPress={() => openRoute('/journeys/new')} />
      <TextButton label={t('journeys.manage')} onPress={() => openRoute('/journeys')} />
    </ChoiceSheet>
  );
}
