import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useNameForm } from '@/features/account/useNameForm';
import { DisplayNameField } from '@/features/account/DisplayNameField';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { form, isSaving } = useNameForm(onClose);
  return (
    <Sheet isOpen title={t('settings.editName')} onClose={onClose}>
      <DisplayNameField form={form} enterKeyHint="done" />
      <Button label={t('common.save')} isBusy={isSaving} onPress={form.submitForm} />
    </Sheet>
  );
}
