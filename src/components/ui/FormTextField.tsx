import type { TextFieldSchema } from '@daytile/domain/fields';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findFieldError } from '@/utils/field-error';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Validates only: the form keeps the text as typed, so parse it on submit to trim it. */
  schema: TextFieldSchema;
  /** Accepts an empty text. */
  isOptional?: boolean;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  schema,
  isOptional = false,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      validate: (text: string) =>
        (isOptional && text.trim() === '') || (findFieldError(schema, text, t) ?? true),
    },
  });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
