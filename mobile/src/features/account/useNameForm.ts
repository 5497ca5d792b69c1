import { useFormik, type FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import { validateName } from '@/i18n/validation';
import { useAccountState } from '@/providers/accountContext';

import { useUpdateProfile } from './useProfile';

interface NameForm {
  form: FormikProps<{ displayName: string }>;
  isSaving: boolean;
}

export function useNameForm(onSaved?: () => void): NameForm {
  const { t } = useTranslation();
  const { profile } = useAccountState();
  const { mutate, isPending } = useUpdateProfile();
  const form = useFormik({
    initialValues: { displayName: profile.displayName ?? '' },
    validate: ({ displayName }) => {
      const error = displayName.trim() ? validateName(displayName) : t('common.required');
      return error ? { displayName: error } : {};
    },
    onSubmit: ({ displayName }) =>
      mutate({ displayName: displayName.trim() }, { onSuccess: onSaved }),
  });
  return { form, isSaving: isPending };
}
