import { useMemo } from 'react';
import type { Ledger, Settlement } from '@/api/types';
import {
  convertToTransfer,
  getBalances,
  listParticipantIds,
  listTransfers,
  sumPaidAmounts,
  type AmountsByUser,
  type Transfer,
} from '@/utils/settle-up';
import { useMonthExpenses } from './useMonthExpenses';
import { useSettlements } from './useSettlements';

export interface SettleUp {
  status: 'loading' | 'ready' | 'error';
  retry: () => void;
  participantIds: string[];
  paidAmounts: AmountsByUser;
  pendingRateCount: number;
  settlements: Settlement[];
  transfers: Transfer[];
}

export function useSettleUp({ id, members, currency }: Ledger, month: string): SettleUp {
  const { status, expenses, retry } = useMonthExpenses(id, month);
  const ledgerSettlements = useSettlements(id);

  const figures = useMemo(() => {
    const participantIds = listParticipantIds(members, month);
    const paidAmounts = sumPaidAmounts(expenses, currency);
    const settlements = ledgerSettlements.filter((settlement) => settlement.month === month);
    const paidTransfers = settlements.map((settlement) => convertToTransfer(settlement, currency));
    return {
      participantIds,
      paidAmounts,
      pendingRateCount: expenses.filter(({ fxRate }) => fxRate === null).length,
      settlements,
      transfers: listTransfers(getBalances(paidAmounts, participantIds, paidTransfers)),
    };
  }, [members, month, expenses, currency, ledgerSettlements]);

  return { status, retry, ...figures };
}
