import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Divider';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useAccess } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { LEDGER_AVATARS_WIDTH, LedgerPicker } from './LedgerPicker';

function renderLeadingIcon(icon: LucideIcon): ReactElement {
  return (
    <View width={LEDGER_AVATARS_WIDTH} alignItems="center">
      <IconCircle icon={icon} size={36} />
    </View>
  );
}

/** Changes the ledger that every tab shows. */
export const LedgerSwitcher = memo(function LedgerSwitcher(): ReactElement {
  const { t } = useTranslation();
  const { ledgers } = useAccount();
  const { requireAccess } = useAccess();
  const activeLedger = useActiveLedger();

  return (
    <LedgerPicker
      ledgerId={activeLedger.id}
      onChange={ledgers.setActiveLedger}
      renderFooter={(closeSheet) => (
        <>
          <Divider marginHorizontal="$3.5" marginVertical="$2" />
          <ListRow
            title={t('ledger.createGroup')}
            leading={renderLeadingIcon(Plus)}
            onPress={() => {
              closeSheet();
              if (requireAccess()) router.push('/groups/new');
            }}
          />
          <ListRow
            title={t('ledger.joinGroup')}
            leading={renderLeadingIcon(KeyRound)}
            onPress={() => {
              closeSheet();
              router.push('/groups/join');
            }}
          />
        </>
      )}
    />
  );
});
