import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MEDIA_TYPES, type MediaType } from '@daytile/domain/media-keys';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/theme';

export interface ModeSwitchProps {
  mode: MediaType;
  disabled: boolean;
  onChange: (mode: MediaType) => void;
}

export function ModeSwitch({ mode, disabled, onChange }: ModeSwitchProps): ReactElement {
  const { t } = useTranslation('capture');

  return (
    <XStack role="radiogroup" aria-label={t('modes.label')} justifyContent="center" gap="$1">
      {MEDIA_TYPES.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={t(`modes.${option}`)}
          aria-checked={option === mode}
          disabled={disabled}
          onPress={() => onChange(option)}
          style={{ minHeight: MIN_TARGET_SIZE, justifyContent: 'center' }}
        >
          <YStack
            paddingHorizontal="$4"
            paddingVertical="$1.5"
            borderRadius="$full"
            backgroundColor={option === mode ? '$onFill' : '$transparent'}
          >
            <AppText variant="label" color={option === mode ? 'mediaBackground' : 'onFillMuted'}>
              {t(`modes.${option}`)}
            </AppText>
          </YStack>
        </Touchable>
      ))}
    </XStack>
  );
}
