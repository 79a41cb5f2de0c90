import { fromMinorUnits } from '@daytile/domain/money';
import { canModifyRow } from '@daytile/domain/permissions';
import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger, Settlement } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { ConfirmActionSheet } from '@/components/ui/ConfirmActionSheet';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ICON_COLORS } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMemberName } from '@/hooks/useMemberName';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useProfile } from '@/hooks/useProfile';
import type { SettleUp } from '@/hooks/useSettleUp';

export interface SettleUpSectionProps {
  group: Ledger;
  month: string;
  settleUp: SettleUp;
}

type Payment = Pick<Settlement, 'fromUserId' | 'toUserId' | 'amount'>;

export function SettleUpSection({ group, month, settleUp }: SettleUpSectionProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const account = useAccount();
  const profile = useProfile();
  const getMemberName = useMemberName();
  const { formatDate } = useDateFormatter();
  const { formatMoney } = useMoneyFormatter();
  const [paymentToRecord, setPaymentToRecord] = useState<Payment | null>(null);
  const [settlementToDelete, setSettlementToDelete] = useState<Settlement | null>(null);
  const { transfers, settlements, pendingRateCount, participantIds } = settleUp;
  const duePayments = transfers.map(({ minorUnits, ...users }) => ({
    ...users,
    amount: fromMinorUnits(minorUnits, group.currency),
  }));

  function describePayment({
    fromUserId,
    toUserId,
    amount,
  }: Payment): Record<'from' | 'to' | 'amount', string> {
    return {
      from: getMemberName(group, fromUserId),
      to: getMemberName(group, toUserId),
      amount: formatMoney(amount, group.currency),
    };
  }

  return (
    <>
      <ListSection
        title={t('settleUp.title', { month: formatDate(month, 'month') })}
        detail={
          pendingRateCount > 0
            ? t('common:pendingRateCount', { count: pendingRateCount })
            : undefined
        }
        footnote={t('settleUp.footnote', { count: participantIds.length })}
      >
        {duePayments.length === 0 && (
          <ListRow
            title={t('settleUp.even')}
            leading={<IconCircle icon={Scale} color={ICON_COLORS.green} />}
          />
        )}
        {duePayments.map((payment) => {
          const texts = describePayment(payment);
          return (
            <ListRow
              key={payment.fromUserId + payment.toUserId}
              title={t('settleUp.pays', texts)}
              subtitle={t('settleUp.tapToRecord')}
              label={`${t('settleUp.pays', texts)}, ${texts.amount}`}
              leading={<IconCircle icon={Scale} />}
              trailing={
                <AppText variant="bodyStrong" color="accent" isTabular>
                  {texts.amount}
                </AppText>
              }
              onPress={() => setPaymentToRecord(payment)}
            />
          );
        })}
        {settlements.map((settlement) => {
          const texts = describePayment(settlement);
          return (
            <ListRow
              key={settlement.id}
              title={t('settleUp.paid', texts)}
              subtitle={formatDate(settlement.createdAt, 'fullShort')}
              value={texts.amount}
              leading={<IconCircle icon={Check} color={ICON_COLORS.gray} />}
              hasChevron={false}
              onPress={
                canModifyRow(profile.id, settlement, group)
                  ? () => setSettlementToDelete(settlement)
                  : undefined
              }
            />
          );
        })}
      </ListSection>
      {paymentToRecord && (
        <ConfirmActionSheet
          isOpen
          onClose={() => setPaymentToRecord(null)}
          title={t('settleUp.recordTitle')}
          message={t('settleUp.recordMessage', describePayment(paymentToRecord))}
          confirmLabel={t('settleUp.record')}
          isDestructive={false}
          action={() =>
            account.settlements.createSettlement({ ...paymentToRecord, ledgerId: group.id, month })
          }
        />
      )}
      {settlementToDelete && (
        <ConfirmActionSheet
          isOpen
          onClose={() => setSettlementToDelete(null)}
          title={t('settleUp.deleteTitle')}
          message={t('settleUp.deleteMessage', describePayment(settlementToDelete))}
          confirmLabel={t('settleUp.delete')}
          action={() => account.settlements.deleteSettlement(settlementToDelete)}
        />
      )}
    </>
  );
}
