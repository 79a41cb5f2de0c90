import { XStack } from '@tamagui/stacks';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useToday } from '@/hooks/useToday';
import { isDateInRange, type Period } from '@/utils/periods';

const DIRECTION_STYLES = {
  less: { icon: ArrowDown, color: 'success' },
  more: { icon: ArrowUp, color: 'danger' },
  same: { icon: Equal, color: 'textMuted' },
} as const;

export interface ChangeCaptionProps {
  period: Period;
  changePercent: number;
}

function getDirection(changePercent: number): keyof typeof DIRECTION_STYLES {
  if (changePercent === 0) return 'same';
  return changePercent < 0 ? 'less' : 'more';
}

export function ChangeCaption({ period, changePercent }: ChangeCaptionProps): ReactElement {
  const { t } = useTranslation('analytics');
  const progress = isDateInRange(useToday(), period) ? 'inProgress' : 'finished';
  const direction = getDirection(changePercent);
  const { icon, color } = DIRECTION_STYLES[direction];

  return (
    <XStack alignItems="center" gap="$1">
      <Icon icon={icon} size={14} color={color} />
      <AppText variant="caption" weight="medium" color={color}>
        {t(`change.${direction}`, {
          percent: Math.abs(changePercent),
          baseline: t(`change.${progress}.${period.unit}`),
        })}
      </AppText>
    </XStack>
  );
}
