import { emailSchema } from '@daytile/domain/fields';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

export type EmailFieldProps<Values extends FieldValues> = Omit<
  FormTextFieldProps<Values>,
  'schema' | 'label'
>;

export function EmailField<Values extends FieldValues>(
  props: EmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      {...props}
      schema={emailSchema}
      label={t('email')}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
