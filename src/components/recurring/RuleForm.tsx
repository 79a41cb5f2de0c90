import { ruleNameSchema } from '@daytile/domain/fields';
import { MAX_RULE_NAME_LENGTH } from '@daytile/domain/limits';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Ledger, Recurring } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import type { RuleFields } from '@/sync/mutations';
import { navigateBack } from '@/utils/navigation';
import { parseRuleFields, type RuleFormValues } from '@/utils/rule-form';

import { RuleActionRows } from './RuleActionRows';
import { RuleAmountField } from './RuleAmountField';
import { RuleCategoryField } from './RuleCategoryField';
import { RuleOptionFields } from './RuleOptionFields';
import { RuleScheduleFields } from './RuleScheduleFields';
import { ScheduleNotice } from './ScheduleNotice';

export interface RuleFormProps {
  ledger: Ledger;
  /** Null for a new rule. */
  rule: Recurring | null;
  defaultValues: RuleFormValues;
  /** Resolves to false when nothing was saved and the form must stay open. */
  onSave: (fields: RuleFields) => Promise<boolean>;
}

export function RuleForm({ ledger, rule, defaultValues, onSave }: RuleFormProps): ReactElement {
  const { t } = useTranslation(['recurring', 'common']);
  const { haptics } = useServices();
  const { control, handleSubmit, formState } = useForm({ defaultValues });
  const guard = useDiscardGuard(formState.isDirty);
  const save = useAsyncAction(async (values: RuleFormValues) => {
    if (!(await onSave(parseRuleFields(values)))) return;
    haptics.play('success');
    closeForm();
  });
  const hasFieldError = Object.keys(formState.errors).length > 0;
  const error = hasFieldError ? t('form.errors.incomplete') : save.error;

  function closeForm(): void {
    guard.release();
    navigateBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t(rule ? 'form.editTitle' : 'form.newTitle')} />}
      footer={
        <>
          {error ? (
            <InlineMessage tone="danger" message={error} />
          ) : (
            <ScheduleNotice control={control} rule={rule} />
          )}
          <Button
            label={t('common:actions.save')}
            isLoading={save.isPending}
            onPress={handleSubmit(
              (values) => save.run(values),
              () => haptics.play('error'),
            )}
          />
        </>
      }
    >
      {rule?.paused && <InlineMessage tone="warning" icon={Pause} message={t('form.paused')} />}
      <FormTextField
        control={control}
        name="name"
        schema={ruleNameSchema}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={MAX_RULE_NAME_LENGTH}
        returnKeyType="done"
      />
      <RuleAmountField control={control} ledgerCurrency={ledger.currency} />
      <RuleCategoryField control={control} ledgerId={ledger.id} />
      <RuleScheduleFields control={control} />
      <RuleOptionFields control={control} ledger={ledger} />
      {rule && <RuleActionRows rule={rule} onDeleted={closeForm} />}
      <DiscardSheet guard={guard} title={t('discard.title')} message={t('discard.message')} />
    </Screen>
  );
}
