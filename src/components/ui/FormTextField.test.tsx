import {
  emailSchema,
  ledgerNameSchema,
  passwordSchema,
  type TextFieldSchema,
} from '@daytile/domain/fields';
import { screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { renderUi } from '../../../test/render-ui';
import { Button } from './Button';
import { FormTextField } from './FormTextField';

interface TestFormProps {
  schema: TextFieldSchema;
  isOptional?: boolean;
  onSubmit?: () => void;
}

function TestForm({ onSubmit = jest.fn(), ...fieldProps }: TestFormProps): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { text: '' } });
  return (
    <>
      <FormTextField control={control} name="text" label="Field" {...fieldProps} />
      <Button label="Save" onPress={handleSubmit(onSubmit)} />
    </>
  );
}

async function submitText(text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText('Field'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test.each([
  ['Fill in this field', '  ', ledgerNameSchema],
  ['Use 30 characters or fewer', 'a'.repeat(31), ledgerNameSchema],
  ['Use at least 8 characters', 'short', passwordSchema],
  ['Enter an email address like name@example.com', 'mina@', emailSchema],
])('shows "%s" for "%s"', async (message, text, schema) => {
  renderUi(<TestForm schema={schema} />);

  await submitText(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('submits an empty optional field', async () => {
  const onSubmit = jest.fn();
  renderUi(<TestForm schema={emailSchema} isOptional onSubmit={onSubmit} />);

  await submitText('');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
