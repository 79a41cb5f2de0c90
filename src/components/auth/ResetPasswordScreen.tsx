import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage } from '@/hooks/useLanguage';
import { useSession } from '@/hooks/useSession';
import { navigateBack } from '@/utils/navigation';
import { EmailField } from './EmailField';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const params = useLocalSearchParams<{ email?: string }>();
  const requestPasswordReset = useSession((session) => session.requestPasswordReset);
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({ defaultValues: { email: params.email ?? '' } });
  const request = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await requestPasswordReset(email, language);
      setRequestedEmail(email.trim());
    }),
  );

  if (requestedEmail !== null) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          illustration="success"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', { email: requestedEmail })}
          action={{ label: t('reset.backToSignIn'), onPress: navigateBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button label={t('reset.submit')} isLoading={request.isPending} onPress={request.run} />
      }
    >
      <PageIntro title={t('reset.title')} message={t('reset.message')} />
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={request.run}
      />
      {request.error && <InlineMessage tone="danger" message={request.error} />}
    </Screen>
  );
}
