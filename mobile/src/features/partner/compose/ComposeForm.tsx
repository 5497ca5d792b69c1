import { router } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sendItem, type NewItem } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useRecorder } from '@/features/recordings/useRecorder';
import { useAccountState } from '@/providers/accountContext';
import { showToast } from '@/stores/toastStore';

import type { ComposeType } from '../itemTypes';
import { DraftFields } from './DraftFields';
import { COMPOSE_RULES, toItemFields, validateDraft, type Draft } from './drafts';
import { SendButton } from './SendButton';
import { TypeTiles } from './TypeTiles';
import { useDelivery } from './useDelivery';
import { useTypedPhraseForm } from './TypedPhraseFields';
import { useLeaveWhen } from '@/components/useLeaveWhen';

interface ComposeFormProps {
  initialDraft: Draft;
  partnerName: string;
}

export function ComposeForm({ initialDraft, partnerName }: ComposeFormProps): ReactNode {
  const { t } = useTranslation();
  const { limits } = useAccountState().entitlement;
  const recorder = useRecorder();
  const delivery = useDelivery<Omit<NewItem, 'id'>>((client, body) => sendItem({ client, body }));
  const getClip = (type: ComposeType) => (COMPOSE_RULES[type].canRecord ? recorder.clip : null);
  const form = useFormik({
    initialValues: initialDraft,
    validate: (draft) => validateDraft(draft, getClip(draft.type) !== null),
    onSubmit: (draft) =>
      delivery.mutate(
        { fields: toItemFields(draft), clip: getClip(draft.type) },
        { onSuccess: () => showToast('success', t('partner.compose.sent', { name: partnerName })) },
      ),
  });

  // Held here, so that closing its sheet or changing the type keeps what was typed.
  const phraseForm = useTypedPhraseForm((phrase, resetForm) => {
    void form.setFieldValue('phrases', [...form.values.phrases, phrase]);
    resetForm();
  });

  useLeaveWhen(delivery.isSuccess);

  function changeType(newType: ComposeType): void {
    void recorder.stop();
    void form.setFieldValue('type', newType);
  }

  const { type, text, phrases } = form.values;
  const isLocked = !limits.partnerItemTypes.includes(type);
  const isRecording = recorder.progress !== null;
  const hasChanges =
    text !== initialDraft.text ||
    phrases.length !== initialDraft.phrases.length ||
    phraseForm.dirty ||
    recorder.clip !== null ||
    isRecording;
  const footer = isLocked ? (
    <Button
      label={t('partner.compose.seePremium')}
      icon="crown"
      tone="premium"
      onPress={() => router.push('/paywall')}
    />
  ) : (
    <SendButton
      label={t('partner.compose.send')}
      delivery={delivery}
      isRecording={isRecording}
      onPress={() => void form.submitForm()}
    />
  );

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title={t('partner.compose.title', { name: partnerName })} />}
      footer={footer}
    >
      <TypeTiles selectedType={type} onPress={changeType} />
      {isLocked ? (
        <EmptyState
          pose="together"
          title={t('partner.compose.lockedTitle')}
          message={t('partner.compose.lockedMessage', { name: partnerName })}
        />
      ) : (
        <DraftFields
          form={form}
          phraseForm={phraseForm}
          recorder={recorder}
          partnerName={partnerName}
        />
      )}
      <LeaveGuard isActive={hasChanges && !delivery.isSuccess} />
    </Screen>
  );
}
