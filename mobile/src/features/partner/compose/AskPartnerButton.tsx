import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sendItem, type NewItem } from '@/api/generated';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { PhraseDraft } from '@/domain/phrases';
import type { PhraseLanguages } from '@/features/phrases/PhraseContent';
import { PhraseRow } from '@/features/phrases/PhraseRow';
import { useAccountState } from '@/providers/accountContext';
import { showToast } from '@/stores/toastStore';

import { usePartnerLink } from '../link/queries';
import { toSnapshot, validateItemText } from './drafts';
import { SendButton } from './SendButton';
import { useDelivery } from './useDelivery';

interface AskPartnerButtonProps {
  phrase: PhraseDraft;
  languages: PhraseLanguages;
  isCompact?: boolean;
  className?: string;
}

/** Sends a phrase check. Renders nothing without a partner. */
export function AskPartnerButton({
  phrase,
  languages,
  ...buttonProps
}: AskPartnerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { hasPhraseChecks } = useAccountState().entitlement.limits;
  const name = usePartnerLink()?.partnerName;
  const delivery = useDelivery<Omit<NewItem, 'id'>>((client, body) => sendItem({ client, body }));
  const [isOpen, setIsOpen] = useState(false);
  const [question, setQuestion] = useState('');
  const questionError = validateItemText(question);
  if (!name) {
    return null;
  }

  function finishCheck(): void {
    setIsOpen(false);
    setQuestion('');
    showToast('success', t('partner.compose.sent', { name }));
  }

  function sendCheck(): void {
    if (questionError) {
      return;
    }
    const phrases = [toSnapshot(phrase)];
    delivery.mutate(
      { fields: { type: 'check', text: question.trim(), language: languages.targetLang, phrases } },
      { onSuccess: finishCheck },
    );
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={t('partner.check.ask', { name })}
        icon={hasPhraseChecks ? 'heart' : 'lock'}
        appearance="surface"
        tone="partner"
        onPress={() => (hasPhraseChecks ? setIsOpen(true) : router.push('/paywall'))}
      />
      <Sheet
        isOpen={isOpen}
        title={t('partner.check.ask', { name })}
        onClose={() => setIsOpen(false)}
      >
        <Text color="muted">{t('partner.check.explanation', { name })}</Text>
        <PhraseRow phrase={phrase} languages={languages} />
        <TextField
          label={t('partner.check.questionLabel')}
          placeholder={t('partner.check.questionPlaceholder')}
          multiline
          value={question}
          error={questionError}
          onChangeText={setQuestion}
        />
        <SendButton label={t('partner.compose.send')} delivery={delivery} onPress={sendCheck} />
      </Sheet>
    </>
  );
}
