import type { CurrencyCode } from '@daytile/domain/currencies';
import { XStack } from '@tamagui/stacks';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { Expense } from '@/api/types';
import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SHADOWS } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import { useToday } from '@/hooks/useToday';
import { summarizeSpending } from '@/utils/spending-summary';

const MAX_LIST_HEIGHT_RATIO = 0.22;

export interface PinCardProps {
  /** In display order. */
  expenses: readonly Expense[];
  currency: CurrencyCode;
  onClose: () => void;
}

function AndroidBackListener({ onBack }: { onBack: () => void }): null {
  useAndroidBack(onBack);
  return null;
}

function RowDivider(): ReactElement {
  return <Divider marginHorizontal="$3.5" />;
}

export function PinCard({ expenses, currency, onClose }: PinCardProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const today = useToday();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const { formatRelativeDate } = useDateFormatter();
  const formatMinorUnits = useMinorUnitsFormatter(currency);

  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      style={{ borderRadius: RADII.card, boxShadow: SHADOWS.floating }}
    >
      {isFocused && <AndroidBackListener onBack={onClose} />}
      <Card testID="pin-card" padding={0} overflow="hidden" borderWidth={1} borderColor="$raised">
        {expenses.length > 1 && (
          <>
            <XStack alignItems="center" gap="$1" paddingLeft="$3.5" paddingRight="$1">
              <AppText role="heading" variant="label" numberOfLines={1} flex={1}>
                {t('sameLocation', { count: expenses.length })}
              </AppText>
              <AppText variant="label" color="textMuted" isTabular>
                {formatMinorUnits(summarizeSpending(expenses, currency).total)}
              </AppText>
              <IconButton
                icon={X}
                variant="plain"
                color="textMuted"
                label={t('common:actions.close')}
                onPress={onClose}
              />
            </XStack>
            <Divider />
          </>
        )}
        <FlatList
          data={expenses}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ExpenseRow expense={item} dateText={formatRelativeDate(item.date, today)} />
          )}
          ItemSeparatorComponent={RowDivider}
          alwaysBounceVertical={false}
          style={{ maxHeight: height * MAX_LIST_HEIGHT_RATIO }}
        />
      </Card>
    </Animated.View>
  );
}
