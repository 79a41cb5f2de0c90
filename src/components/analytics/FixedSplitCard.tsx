import type { CurrencyCode } from '@daytile/domain/currencies';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import { allocatePercentages } from '@/utils/percentages';
import type { SpendingSummary } from '@/utils/spending-summary';

const BAR_HEIGHT = 10;
const BAR_MARGIN = 6;
/** In characters; a longer amount does not fit half of a 320-point screen at the regular size. */
const MAX_REGULAR_AMOUNT_LENGTH = 13;

export interface FixedSplitCardProps {
  summary: SpendingSummary;
  currency: CurrencyCode;
  onSelect: (isFixed: boolean) => void;
}

export function FixedSplitCard({ summary, currency, onSelect }: FixedSplitCardProps): ReactElement {
  const { t } = useTranslation('analytics');
  const formatMinorUnits = useMinorUnitsFormatter(currency);
  const variableTotal = summary.total - summary.fixedTotal;
  const [fixedPercent = 0, variablePercent = 0] = allocatePercentages([
    summary.fixedTotal,
    variableTotal,
  ]);
  const sides = [
    {
      kind: 'fixed',
      total: summary.fixedTotal,
      percent: fixedPercent,
      color: '$accent',
      align: 'left',
    },
    {
      kind: 'variable',
      total: variableTotal,
      percent: variablePercent,
      color: '$tint2',
      align: 'right',
    },
  ] as const;
  const hasLongAmount = sides.some(
    ({ total }) => formatMinorUnits(total).length > MAX_REGULAR_AMOUNT_LENGTH,
  );

  return (
    <Card flexDirection="row" gap="$2" paddingVertical="$3.5">
      {sides.map(({ kind, total, percent, align }) => {
        const title = t(`split.${kind}`, { percent });
        return (
          <Touchable
            key={kind}
            label={`${title}, ${formatMinorUnits(total)}`}
            feedback="fade"
            onPress={() => onSelect(kind === 'fixed')}
            style={{ flex: 1, gap: BAR_HEIGHT + 2 * BAR_MARGIN }}
          >
            <AppText variant="callout" weight="semibold" align={align} numberOfLines={1}>
              {title}
            </AppText>
            <AppText
              variant="callout"
              color="textMuted"
              align={align}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={hasLongAmount && { fontSize: TEXT_VARIANTS.micro.fontSize }}
            >
              {formatMinorUnits(total)}
            </AppText>
          </Touchable>
        );
      })}
      <XStack
        aria-hidden
        position="absolute"
        top={0}
        bottom={0}
        left="$4"
        right="$4"
        alignItems="center"
        gap={3}
        pointerEvents="none"
      >
        {summary.total === 0n && (
          <View flex={1} height={BAR_HEIGHT} borderRadius="$full" backgroundColor="$fill" />
        )}
        {sides.map(
          ({ kind, total, percent, color }) =>
            total > 0n && (
              <View
                key={kind}
                flexGrow={percent}
                minWidth={BAR_HEIGHT}
                height={BAR_HEIGHT}
                borderRadius="$full"
                backgroundColor={color}
              />
            ),
        )}
      </XStack>
    </Card>
  );
}
