import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import type { Phrase } from '@/domain/phrases';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { CompareVoiceSheet } from '@/features/recordings/CompareVoiceSheet';
import { useAccountState } from '@/providers/accountContext';

import { AskPartnerButton } from './compose/AskPartnerButton';
import { usePartnerLink } from './link/queries';
import { openCompose } from './routes';

interface PhraseActionsProps {
  phrase: Phrase;
  languages: PhraseLanguages;
}

/** Phrase Detail's ways to say a phrase, send it and have it checked. */
export function PhraseActions({ phrase, languages }: PhraseActionsProps): ReactNode {
  const { t } = useTranslation();
  const link = usePartnerLink();
  const { partnerItemTypes } = useAccountState().entitlement.limits;
  const [isComparing, setIsComparing] = useState(false);
  // On the free plan, a phrase travels as a note's attachment.
  const type = partnerItemTypes.includes('word') ? 'word' : 'note';
  return (
    <>
      <Button
        label={t('partner.compare.title')}
        icon="microphone"
        appearance="surface"
        onPress={() => setIsComparing(true)}
      />
      <View className="flex-row gap-3">
        <Button
          label={
            link
              ? t('partner.compose.title', { name: link.partnerName })
              : t('partner.sendToPartner')
          }
          icon="paper-plane"
          appearance="surface"
          tone="partner"
          className="flex-1"
          onPress={() => openCompose({ type, phraseId: phrase.id })}
        />
        <AskPartnerButton phrase={phrase} languages={languages} className="flex-1" />
      </View>
      {isComparing && (
        <CompareVoiceSheet
          phrase={phrase}
          languages={languages}
          onClose={() => setIsComparing(false)}
        />
      )}
    </>
  );
}
