import { View } from '@tamagui/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Ledger } from '@/api/types';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { Pill } from '@/components/ui/Pill';
import { useLedgerName } from '@/hooks/useLedgerName';
import { useLedgers } from '@/hooks/useLedgers';
import { listActiveMembers } from '@/utils/members';

export interface LedgerPickerProps {
  ledgerId: string;
  onChange: (ledgerId: string) => void;
  disabled?: boolean;
  renderFooter?: (closeSheet: () => void) => ReactNode;
}

export const LEDGER_AVATARS_WIDTH = 52;
/** A narrower header has room for the ledger's name only. */
const MIN_WINDOW_WIDTH_WITH_AVATARS = 360;

export function LedgerPicker({
  ledgerId,
  onChange,
  disabled = false,
  renderFooter,
}: LedgerPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const ledgers = useLedgers();
  const getLedgerName = useLedgerName();
  const hasAvatars = useWindowDimensions().width >= MIN_WINDOW_WIDTH_WITH_AVATARS;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLedger = ledgers.find(({ id }) => id === ledgerId);

  function closeSheet(): void {
    setIsOpen(false);
  }

  function createOption(ledger: Ledger): SheetOption<string> {
    const members = listActiveMembers(ledger);
    const audience =
      ledger.kind === 'personal'
        ? t('ledger.onlyYou')
        : t('ledger.memberCount', { count: members.length });
    return {
      value: ledger.id,
      label: getLedgerName(ledger),
      description: `${audience} · ${ledger.currency}`,
      leading: (
        <View width={LEDGER_AVATARS_WIDTH} alignItems="center">
          <AvatarStack ledger={ledger} maxCount={2} size={members.length === 1 ? 36 : 28} />
        </View>
      ),
    };
  }

  if (!selectedLedger) return null;
  const name = getLedgerName(selectedLedger);

  return (
    <>
      <Pill
        text={name}
        label={t('ledger.switch', { name })}
        leading={hasAvatars ? <AvatarStack ledger={selectedLedger} /> : undefined}
        hasChevron={!disabled}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('ledger.sheetTitle')}
        options={ledgers.map(createOption)}
        value={ledgerId}
        onSelect={onChange}
      >
        {renderFooter?.(closeSheet)}
      </OptionSheet>
    </>
  );
}
