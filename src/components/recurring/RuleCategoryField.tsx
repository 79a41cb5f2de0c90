import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryGrid } from '@/components/pickers/CategoryGrid';
import { PAGE_MARGIN } from '@/constants/theme';
import { useCategories } from '@/hooks/useCategories';
import type { RuleFormValues } from '@/utils/rule-form';

import { FieldError } from './FieldError';

export interface RuleCategoryFieldProps {
  control: Control<RuleFormValues>;
  ledgerId: string;
}

export function RuleCategoryField({ control, ledgerId }: RuleCategoryFieldProps): ReactElement {
  const { t } = useTranslation('recurring');
  const categories = useCategories(ledgerId);
  const { field, fieldState } = useController({
    control,
    name: 'categoryId',
    rules: { required: t('form.errors.categoryRequired') },
  });

  return (
    <YStack>
      <YStack marginHorizontal={-PAGE_MARGIN}>
        <CategoryGrid
          categories={categories}
          selectedId={field.value}
          onSelect={({ id }) => field.onChange(id)}
        />
      </YStack>
      <FieldError message={fieldState.error?.message} />
    </YStack>
  );
}
