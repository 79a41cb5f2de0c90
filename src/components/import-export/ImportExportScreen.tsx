import { XStack } from '@tamagui/stacks';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LedgerPicker } from '@/components/ledgers/LedgerPicker';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLedger } from '@/hooks/useLedger';
import { ExportSection } from './ExportSection';
import { ImportCard } from './ImportCard';
import { ImportHistory } from './ImportHistory';
import { ImportSteps } from './ImportSteps';
import { useImportFlow } from './useImportFlow';

export function ImportExportScreen(): ReactElement {
  const { t } = useTranslation('importExport');
  const isOnline = useIsOnline();
  const activeLedger = useActiveLedger();
  const [ledgerId, setLedgerId] = useState(activeLedger.id);
  const ledger = useLedger(ledgerId) ?? activeLedger;
  const flow = useImportFlow(ledger.id);

  if (flow.file) return <ImportSteps flow={flow} fileName={flow.file.name} ledger={ledger} />;

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <XStack justifyContent="center">
        <LedgerPicker ledgerId={ledger.id} onChange={setLedgerId} />
      </XStack>
      {!isOnline && <InlineMessage tone="warning" icon={WifiOff} message={t('offline')} />}
      <ImportCard
        isPending={flow.reading.isPending}
        onChooseFile={() => flow.reading.run('picker')}
      />
      {flow.reading.error !== null && <InlineMessage tone="danger" message={flow.reading.error} />}
      <ExportSection ledgerId={ledger.id} />
      <ImportHistory key={ledger.id} ledger={ledger} />
    </Screen>
  );
}
