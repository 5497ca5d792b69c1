import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: FieldFrameProps & InputProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input label={label} hasError={Boolean(error)} {...inputProps} />
    </FieldFrame>
  );
}

interface FieldBinding {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** The TextField props of a Formik field. Its error shows once the form was submitted. */
export function bindTextField<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): FieldBinding {
  const { value, error } = form.getFieldMeta<string>(name);
  return {
    value,
    error: form.submitCount > 0 ? error : undefined,
    onChangeText: (text) => void form.setFieldValue(name, text),
  };
}
