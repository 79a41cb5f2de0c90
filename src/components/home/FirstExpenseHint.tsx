import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';

/** A speech bubble that points at the add button below it. */
export function FirstExpenseHint(): ReactElement {
  const { t } = useTranslation('home');

  return (
    <YStack alignItems="center" paddingBottom="$1.5">
      <View
        backgroundColor="$inverse"
        borderRadius="$button"
        paddingHorizontal="$4"
        paddingVertical="$2.5"
        zIndex={1}
      >
        <AppText variant="callout" weight="semibold" color="onInverse" align="center">
          {t('firstExpenseHint')}
        </AppText>
      </View>
      <View
        width={14}
        height={14}
        marginTop={-9}
        borderRadius={3}
        rotate="45deg"
        backgroundColor="$inverse"
      />
    </YStack>
  );
}
