import type { CurrencyCode } from '@daytile/domain/currencies';
import { displayNameSchema, referralCodeSchema } from '@daytile/domain/fields';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyRow } from '@/components/pickers/CurrencyRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListSection } from '@/components/ui/ListSection';
import { PageIntro } from '@/components/ui/PageIntro';

export interface ProfileFormValues {
  displayName: string;
  defaultCurrency: CurrencyCode;
  referralCode: string;
}

export interface ProfileStepProps {
  control: Control<ProfileFormValues>;
}

export function ProfileStep({ control }: ProfileStepProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'onboarding' });
  const { field: currencyField } = useController({ control, name: 'defaultCurrency' });

  return (
    <>
      <PageIntro title={t('profileTitle')} message={t('profileMessage')} />
      <FormTextField
        control={control}
        name="displayName"
        schema={displayNameSchema}
        label={t('name')}
        hint={t('nameHint')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <ListSection footnote={t('currencyHint')}>
        <CurrencyRow
          title={t('currency')}
          value={currencyField.value}
          onChange={currencyField.onChange}
        />
      </ListSection>
      <FormTextField
        control={control}
        name="referralCode"
        schema={referralCodeSchema}
        isOptional
        label={t('referralCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
