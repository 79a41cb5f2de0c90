import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import { ConfirmActionSheet } from '@/components/ui/ConfirmActionSheet';
import { showToast } from '@/components/ui/show-toast';
import { useAccount } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';
import type { ImportRecord } from './types';

export interface UndoImportSheetProps {
  record: ImportRecord;
  onClose: () => void;
  onUndone: () => void;
}

export function UndoImportSheet({ record, onClose, onUndone }: UndoImportSheetProps): ReactElement {
  const { t } = useTranslation('importExport');
  const { client } = useApi();
  const { sync } = useAccount();

  async function undoImport(): Promise<void> {
    await client
      .DELETE('/imports/{id}', { params: { path: { id: record.id } } })
      .catch((error: unknown) => {
        // A retry after a lost response finds the import gone.
        if (!hasErrorCode(error, 'import_not_found')) throw error;
      });
    await sync.syncNow();
    showToast({ message: t('history.undone'), tone: 'success' });
    onUndone();
  }

  return (
    <ConfirmActionSheet
      isOpen
      isDestructive
      onClose={onClose}
      title={t('history.undoTitle')}
      message={t('history.undoMessage', { fileName: record.fileName })}
      confirmLabel={t('history.undo')}
      action={undoImport}
    />
  );
}
