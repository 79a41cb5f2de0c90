import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LedgerSwitcher } from '@/components/ledgers/LedgerSwitcher';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useMemberName } from '@/hooks/useMemberName';
import { usePeriodSelection } from '@/hooks/usePeriodSelection';
import { PERIOD_UNITS } from '@/utils/periods';

import { PayerFilterButton } from './PayerFilterButton';
import { PeriodReportView } from './PeriodReportView';

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation('analytics');
  const ledger = useActiveLedger();
  const getMemberName = useMemberName();
  const { period, setPeriod, setUnit } = usePeriodSelection();
  const [payerIdsByLedgerId, setPayerIdsByLedgerId] = useState<Record<string, string | null>>({});
  const payerId = payerIdsByLedgerId[ledger.id] ?? null;

  function setPayerId(nextPayerId: string | null): void {
    setPayerIdsByLedgerId({ [ledger.id]: nextPayerId });
  }

  return (
    <Screen isTab header={<TabHeader title={t('title')} trailing={<LedgerSwitcher />} />}>
      <YStack gap="$3">
        <XStack gap="$2">
          <View flex={1}>
            <SegmentedControl
              label={t('periodUnit')}
              options={PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`units.${unit}`) }))}
              value={period.unit}
              onChange={setUnit}
            />
          </View>
          {ledger.members.length > 1 && (
            <PayerFilterButton ledger={ledger} payerId={payerId} onChange={setPayerId} />
          )}
        </XStack>
        {payerId !== null && (
          <XStack marginVertical={-4}>
            <Pill
              size="small"
              variant="subtle"
              icon={X}
              text={t('payer.paidBy', { name: getMemberName(ledger, payerId) })}
              label={t('payer.clear', { name: getMemberName(ledger, payerId) })}
              onPress={() => setPayerId(null)}
            />
          </XStack>
        )}
        <PeriodReportView
          ledger={ledger}
          period={period}
          payerId={payerId ?? undefined}
          onChangePeriod={setPeriod}
        />
      </YStack>
    </Screen>
  );
}
