import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '@/components/pickers/CurrencySheet';
import { PayerSheet } from '@/components/pickers/PayerSheet';
import { Pill } from '@/components/ui/Pill';
import { useEntryLayout } from '@/hooks/useEntryLayout';
import type { EntryModel } from '@/hooks/useEntryModel';
import { useMemberName } from '@/hooks/useMemberName';
import { useProfile } from '@/hooks/useProfile';

import { DetailsField } from './DetailsField';
import { EntryAmount } from './EntryAmount';

export interface EntrySummaryProps {
  model: EntryModel;
}

export function EntrySummary({ model }: EntrySummaryProps): ReactElement {
  const { store, draft, ledger, payerId } = model;
  const { t } = useTranslation('entry');
  const { isCompact } = useEntryLayout();
  const profile = useProfile();
  const name = useMemberName()(ledger, payerId);
  const [openSheet, setOpenSheet] = useState<'currency' | 'payer' | null>(null);
  const { setCurrency, updateDraft } = store.getState();

  return (
    <YStack flex={1} justifyContent="center">
      <XStack justifyContent="flex-end" gap="$1.5">
        {ledger.kind === 'group' && (
          <Pill
            size="small"
            text={payerId === profile.id ? t('payer.paidByYou') : t('payer.paidByMember', { name })}
            label={t('payer.label', { name })}
            hasChevron={!isCompact}
            onPress={() => setOpenSheet('payer')}
          />
        )}
        <XStack>
          <Pill
            size="small"
            text={draft.currency}
            label={t('currency.label', { currency: draft.currency })}
            hasChevron
            onPress={() => setOpenSheet('currency')}
          />
        </XStack>
      </XStack>
      <EntryAmount store={store} />
      <DetailsField model={model} />
      <CurrencySheet
        isOpen={openSheet === 'currency'}
        onClose={() => setOpenSheet(null)}
        value={draft.currency}
        primaryCurrency={ledger.currency}
        onSelect={setCurrency}
      />
      <PayerSheet
        isOpen={openSheet === 'payer'}
        onClose={() => setOpenSheet(null)}
        ledger={ledger}
        value={payerId}
        onSelect={(selectedId) => updateDraft({ payerId: selectedId })}
      />
    </YStack>
  );
}
