import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { answerPhraseCheck, type Item, type NewAnswer, type PhraseSnapshot } from '@/api/generated';
import { ChoiceChips } from '@/components/ChoiceChips';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useRecorder } from '@/features/recordings/useRecorder';
import { showToast } from '@/stores/toastStore';

import { useItemLanguages } from '../items/useItemLanguages';
import { usePartnerLink } from '../link/queries';
import { validateItemText } from './drafts';
import { RecordingField } from './RecordingField';
import { SendButton } from './SendButton';
import { TypedPhraseFields, useTypedPhraseForm } from './TypedPhraseFields';
import { useDelivery } from './useDelivery';

/** Confirms a received phrase check, or answers it with the user's own wording. */
export function AnswerForm({ check }: { check: Item }): ReactNode {
  const { t } = useTranslation();
  const { targetLang } = useItemLanguages(check);
  const link = usePartnerLink();
  const recorder = useRecorder();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [comment, setComment] = useState('');
  const commentError = validateItemText(comment);
  const delivery = useDelivery<Omit<NewAnswer, 'id'>>((client, body) =>
    answerPhraseCheck({ client, path: { item_id: check.id }, body }),
  );
  const correctionForm = useTypedPhraseForm(sendAnswer, check.phrases[0]?.meaning);

  function sendAnswer(correction: PhraseSnapshot | null): void {
    if (!commentError) {
      delivery.mutate(
        { fields: { correction, text: comment.trim() }, clip: recorder.clip },
        {
          onSuccess: () =>
            showToast('success', t('partner.compose.sent', { name: link?.partnerName })),
        },
      );
    }
  }

  if (check.completedAt || delivery.isSuccess) {
    return <Notice tone="primary" icon="check" message={t('partner.check.answered')} />;
  }
  if (!link || link.id !== check.linkId) {
    return <Notice message={t('partner.check.linkEnded')} />;
  }
  return (
    <>
      <ChoiceChips
        label={t('partner.check.prompt')}
        choices={[
          { value: false, label: t('partner.check.confirm') },
          { value: true, label: t('partner.check.correct') },
        ]}
        value={isCorrecting}
        onChange={setIsCorrecting}
      />
      {isCorrecting && <TypedPhraseFields form={correctionForm} language={targetLang} />}
      <RecordingField recorder={recorder} name={link.partnerName} />
      <TextField
        label={t('partner.check.commentLabel')}
        multiline
        value={comment}
        error={commentError}
        onChangeText={setComment}
      />
      <SendButton
        label={t('partner.check.sendAnswer')}
        delivery={delivery}
        isRecording={recorder.progress !== null}
        onPress={() => (isCorrecting ? void correctionForm.submitForm() : sendAnswer(null))}
      />
      <LeaveGuard isActive={correctionForm.dirty || comment !== '' || recorder.clip !== null} />
    </>
  );
}
