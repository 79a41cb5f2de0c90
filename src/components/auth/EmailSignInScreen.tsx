import { passwordSchema } from '@daytile/domain/fields';
import { MIN_PASSWORD_LENGTH } from '@daytile/domain/limits';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { EmailField } from './EmailField';

const INTENTS = ['sign-in', 'sign-up'] as const;

export function EmailSignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const signInWithEmail = useSession((session) => session.signInWithEmail);
  const [intent, setIntent] = useState<(typeof INTENTS)[number]>('sign-in');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus, getValues } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAsyncAction(
    handleSubmit(({ email, password }) => signInWithEmail(intent, email, password)),
  );

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button label={t(`${intent}.submit`)} isLoading={signIn.isPending} onPress={signIn.run} />
      }
    >
      <PageIntro title={t(`${intent}.title`)} message={t(`${intent}.message`)} />
      <SegmentedControl
        label={t('intent')}
        options={INTENTS.map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={intent}
        onChange={(value) => {
          setIntent(value);
          signIn.clearError();
        }}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        schema={passwordSchema}
        label={t('password')}
        hint={intent === 'sign-up' ? t('passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
        secureTextEntry={!isPasswordVisible}
        autoComplete={intent === 'sign-up' ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={signIn.run}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={t(isPasswordVisible ? 'hidePassword' : 'showPassword')}
            variant="plain"
            color="textMuted"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {signIn.error && <InlineMessage tone="danger" message={signIn.error} />}
      {intent === 'sign-in' && (
        <Button
          label={t('forgotPassword')}
          variant="plain"
          size="small"
          onPress={() =>
            router.push({ pathname: '/reset-password', params: { email: getValues('email') } })
          }
        />
      )}
    </Screen>
  );
}
