import { useThemeName } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { PROVIDER_BRANDS, type IdentityProvider } from './provider-brands';

export interface ProviderButtonProps {
  provider: IdentityProvider;
  isLoading: boolean;
  onPress: () => void;
}

const MARK_SIZE = 19;

export function ProviderButton({
  provider,
  isLoading,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { mark, light, dark } = PROVIDER_BRANDS[provider];
  const { background, foreground, border } = useThemeName() === 'dark' ? dark : light;
  const label = t(`continueWith.${provider}`);
  const markXml = `<svg viewBox="0 0 ${mark.width ?? 256} ${mark.height ?? 256}" fill="${foreground}">${mark.body}</svg>`;

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: background, borderColor: border }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        <SvgXml aria-hidden xml={markXml} width={MARK_SIZE} height={MARK_SIZE} />
      )}
      <AppText variant="bodyStrong" style={{ color: foreground }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: 52,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
});
