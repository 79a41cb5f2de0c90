import { isCurrencyCode, type CurrencyCode } from '@daytile/domain/currencies';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePreferences } from '@/hooks/usePreferences';
import { useSession } from '@/hooks/useSession';
import { PermissionsStep } from './PermissionsStep';
import { ProfileStep, type ProfileFormValues } from './ProfileStep';
import { StepIndicator } from './StepIndicator';

function getRegionCurrency(): CurrencyCode {
  const currencyCode = getLocales()[0].currencyCode ?? '';
  return isCurrencyCode(currencyCode) ? currencyCode : 'KRW';
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage();
  const { profile, completeOnboarding, signOut } = useSession((session) => session);
  const { pendingReferralCode, setPreferences } = usePreferences((preferences) => preferences);
  const [step, setStep] = useState<'profile' | 'permissions'>('profile');
  const { control, handleSubmit, getValues, setError } = useForm<ProfileFormValues>({
    defaultValues: {
      displayName: profile?.displayName ?? '',
      defaultCurrency: getRegionCurrency(),
      referralCode: pendingReferralCode ?? '',
    },
  });

  const completion = useAsyncAction(async () => {
    const { referralCode, ...fields } = getValues();
    try {
      await completeOnboarding({ ...fields, referralCode: referralCode.trim() || undefined });
      setPreferences({ pendingReferralCode: null });
    } catch (error) {
      if (!hasErrorCode(error, 'unknown_referral_code')) throw error;
      setError('referralCode', { message: getErrorMessage(error) });
      setStep('profile');
    }
  });

  if (step === 'profile') {
    return (
      <Screen
        header={
          <ScreenHeader
            center={<StepIndicator stepNumber={1} stepCount={2} />}
            onLeadingPress={signOut}
          />
        }
        footer={
          <Button
            label={t('common:actions.continue')}
            onPress={handleSubmit(() => setStep('permissions'))}
          />
        }
      >
        <ProfileStep control={control} />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          center={<StepIndicator stepNumber={2} stepCount={2} />}
          onLeadingPress={() => setStep('profile')}
        />
      }
      footer={
        <>
          {completion.error && <InlineMessage tone="danger" message={completion.error} />}
          <Button
            label={t('onboarding.finish')}
            isLoading={completion.isPending}
            onPress={completion.run}
          />
        </>
      }
    >
      <PermissionsStep onBack={() => setStep('profile')} />
    </Screen>
  );
}
