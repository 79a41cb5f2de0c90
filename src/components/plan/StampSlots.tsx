import { getDiscountPercent, MAX_STAMP_COUNT } from '@daytile/domain/stamps';
import { YStack } from '@tamagui/stacks';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

export interface StampSlotsProps {
  stampCount: number;
  isEnded: boolean;
}

const SLOT_STYLE = {
  flex: 1,
  aspectRatio: 1,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: '$full',
} as const;

export function StampSlots({ stampCount, isEnded }: StampSlotsProps): ReactElement {
  const { t } = useTranslation('plan');

  return (
    <View
      accessible
      role="img"
      aria-label={t('stamps.count', { stampCount, maxCount: MAX_STAMP_COUNT })}
      style={{ flexDirection: 'row', gap: 10 }}
    >
      {Array.from({ length: MAX_STAMP_COUNT }, (_, index) =>
        index < stampCount ? (
          <YStack
            key={index}
            {...SLOT_STYLE}
            backgroundColor={isEnded ? '$border' : '$gold'}
            rotate={index % 2 === 0 ? '-10deg' : '6deg'}
          >
            <Icon icon={Stamp} size={24} color={isEnded ? 'textMuted' : 'onGold'} />
          </YStack>
        ) : (
          <YStack
            key={index}
            {...SLOT_STYLE}
            borderWidth={1.5}
            borderStyle="dashed"
            borderColor="$borderStrong"
          >
            <AppText variant="captionStrong" color="textMuted">
              {getDiscountPercent(index + 1)}%
            </AppText>
          </YStack>
        ),
      )}
    </View>
  );
}
