import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinLink } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { bindTextField, TextField } from '@/components/TextField';
import { getErrorMessage } from '@/i18n/errorMessages';
import { showToast } from '@/stores/toastStore';

import { dismissJoinRequest, INVITE_CODE_LENGTH, normalizeInviteCode } from './inviteCodes';
import { useLinkMutation } from './queries';

export function JoinForm({ initialCode }: { initialCode: string }): ReactNode {
  const { t } = useTranslation();
  const join = useLinkMutation(
    async (client, code: string) => {
      const { data } = await joinLink({ client, body: { code } });
      const name = data.link?.partnerName ?? t('partner.unnamed');
      showToast('success', t('partner.join.linked', { name }));
      dismissJoinRequest();
      return data;
    },
    { isErrorShown: true },
  );
  const form = useFormik({
    initialValues: { code: initialCode },
    enableReinitialize: true,
    validate: ({ code }) =>
      normalizeInviteCode(code).length === INVITE_CODE_LENGTH
        ? {}
        : { code: t('partner.join.wrongLength') },
    onSubmit: ({ code }, { setFieldError }) =>
      join.mutate(normalizeInviteCode(code), {
        onError: (error) => setFieldError('code', getErrorMessage(error)),
      }),
  });

  return (
    <>
      <TextField
        label={t('partner.join.codeLabel')}
        variant="title"
        language="en"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        style={{ textAlign: 'center', letterSpacing: 6 }}
        onSubmitEditing={() => void form.submitForm()}
        {...bindTextField(form, 'code')}
      />
      <Notice tone="partner" icon="heart" message={t('partner.join.consent')} />
      <Button
        label={t('partner.join.submit')}
        tone="partner"
        isBusy={join.isPending}
        onPress={() => void form.submitForm()}
      />
    </>
  );
}
