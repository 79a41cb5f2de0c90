import { ledgerNameSchema } from '@daytile/domain/fields';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyRow } from '@/components/pickers/CurrencyRow';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListSection } from '@/components/ui/ListSection';
import { OfflineMessage } from '@/components/ui/OfflineMessage';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccess } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProfile } from '@/hooks/useProfile';

export function CreateGroupScreen(): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { ledgers } = useAccount();
  const { requireAccess } = useAccess();
  const { defaultCurrency } = useProfile();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '', currency: defaultCurrency },
  });
  const { field: currencyField } = useController({ control, name: 'currency' });
  const creation = useAsyncAction(
    handleSubmit(async ({ name, currency }) => {
      if (!requireAccess()) return;
      const group = await ledgers.createGroup(name, currency);
      ledgers.setActiveLedger(group.id);
      router.replace(`/groups/${group.id}`);
    }),
  );

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button label={t('create.submit')} isLoading={creation.isPending} onPress={creation.run} />
      }
    >
      <PageIntro title={t('common:ledger.createGroup')} message={t('create.message')} />
      <FormTextField
        control={control}
        name="name"
        schema={ledgerNameSchema}
        label={t('name')}
        placeholder={t('create.namePlaceholder')}
        returnKeyType="done"
      />
      <ListSection footnote={t('create.currencyHint')}>
        <CurrencyRow
          title={t('create.currency')}
          value={currencyField.value}
          onChange={currencyField.onChange}
        />
      </ListSection>
      {creation.error ? (
        <InlineMessage tone="danger" message={creation.error} />
      ) : (
        <OfflineMessage message={t('create.offline')} />
      )}
    </Screen>
  );
}
