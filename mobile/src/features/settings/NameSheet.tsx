import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { bindTextField, TextField } from '@/components/TextField';
import { useNameForm } from '@/features/account/useNameForm';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { form, isSaving } = useNameForm(onClose);
  return (
    <Sheet isOpen title={t('settings.editName')} onClose={onClose}>
      <TextField
        label={t('onboarding.name.label')}
        hint={t('onboarding.name.hint')}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'displayName')}
      />
      <Button label={t('common.save')} isBusy={isSaving} onPress={form.submitForm} />
    </Sheet>
  );
}
