import type { TextFieldSchema } from '@daytile/domain/fields';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { InlineMessage } from './InlineMessage';
import { Sheet } from './Sheet';

interface NameFormProps {
  label: string;
  name: string;
  schema: TextFieldSchema;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export interface NameSheetProps extends NameFormProps {
  isOpen: boolean;
  title: string;
}

function NameForm({ label, name, schema, onSave, onClose }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { name } });
  const saving = useAsyncAction(
    handleSubmit(async (values) => {
      await onSave(schema.parse(values.name));
      onClose();
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        schema={schema}
        label={label}
        returnKeyType="done"
        onSubmitEditing={saving.run}
      />
      {saving.error && <InlineMessage tone="danger" message={saving.error} />}
      <Button label={t('actions.save')} isLoading={saving.isPending} onPress={saving.run} />
    </>
  );
}

export function NameSheet({ isOpen, title, ...formProps }: NameSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <NameForm {...formProps} />
    </Sheet>
  );
}
