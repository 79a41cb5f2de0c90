import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLedgerName } from '@/hooks/useLedgerName';
import type { ImportRecord } from './types';
import { UndoImportSheet } from './UndoImportSheet';

export interface DoneStepProps {
  header: ReactNode;
  record: ImportRecord;
  ledger: Ledger;
  onClose: () => void;
}

export function DoneStep({ header, record, ledger, onClose }: DoneStepProps): ReactElement {
  const { t } = useTranslation(['importExport', 'common']);
  const getLedgerName = useLedgerName();
  const [isUndoOpen, setIsUndoOpen] = useState(false);

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button label={t('common:actions.done')} onPress={onClose} />
          <Button
            label={t('history.undo')}
            variant="plain"
            size="small"
            onPress={() => setIsUndoOpen(true)}
          />
        </>
      }
    >
      <EmptyState
        illustration="success"
        title={t('import.done', { count: record.expenseCount })}
        message={t('import.doneMessage', { ledger: getLedgerName(ledger) })}
      />
      {isUndoOpen && (
        <UndoImportSheet record={record} onClose={() => setIsUndoOpen(false)} onUndone={onClose} />
      )}
    </Screen>
  );
}
