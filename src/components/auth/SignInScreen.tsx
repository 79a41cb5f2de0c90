import { TRIAL_DAY_COUNT } from '@daytile/domain/access';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { useThemeColors } from '@/hooks/useThemeColors';
import { IDENTITY_PROVIDERS, type IdentityProvider } from './provider-brands';
import { ProviderButton } from './ProviderButton';
import { SignInMosaic } from './SignInMosaic';

const MIN_WINDOW_HEIGHT_FOR_LOGO = 700;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const signInWithProvider = useSession((session) => session.signInWithProvider);
  const [chosenProvider, setChosenProvider] = useState<IdentityProvider | null>(null);
  const [isCancelled, setIsCancelled] = useState(false);
  const signIn = useAsyncAction(async (provider: IdentityProvider) => {
    setChosenProvider(provider);
    setIsCancelled(false);
    setIsCancelled(!(await signInWithProvider(provider)));
  });

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 12 }}
    >
      <SignInMosaic />
      <YStack gap="$2" paddingHorizontal="$6">
        <YStack gap="$1" paddingBottom="$4">
          {height >= MIN_WINDOW_HEIGHT_FOR_LOGO && (
            <YStack paddingBottom="$2">
              <AppLogo />
            </YStack>
          )}
          <AppText role="heading" variant="display">
            {t('common:appName')}
          </AppText>
          <AppText color="textMuted">{t('tagline')}</AppText>
        </YStack>
        {signIn.error && <InlineMessage tone="danger" message={signIn.error} />}
        {isCancelled && <InlineMessage message={t('cancelled')} />}
        {IDENTITY_PROVIDERS.map((provider) => (
          <ProviderButton
            key={provider}
            provider={provider}
            isLoading={signIn.isPending && provider === chosenProvider}
            onPress={() => signIn.run(provider)}
          />
        ))}
        <Button
          label={t('continueWith.email')}
          variant="plain"
          icon={Mail}
          onPress={() => router.push('/sign-in-email')}
        />
        <AppText variant="caption" color="textMuted" align="center">
          {t('trialOffer', { count: TRIAL_DAY_COUNT })}
        </AppText>
      </YStack>
    </ScrollView>
  );
}
