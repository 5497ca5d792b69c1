import type { FormikProps } from 'formik';

import { i18n } from '@/i18n';
import { showToast } from '@/stores/toastStore';

/** Submits `form`. An invalid field also gets a toast, because it may be scrolled out of view. */
export async function submitLongForm<Values>(form: FormikProps<Values>): Promise<void> {
  if (Object.keys(await form.validateForm()).length > 0) {
    showToast('error', i18n.t('phrases.checkFields'));
  }
  await form.submitForm();
}
