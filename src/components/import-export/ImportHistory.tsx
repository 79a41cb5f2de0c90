import { canModifyRow } from '@daytile/domain/permissions';
import FileCheck from 'lucide-react-native/icons/file-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '@/api/client';
import type { Ledger } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ICON_COLORS } from '@/constants/theme';
import { useApi } from '@/hooks/useApi';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import type { ImportRecord } from './types';
import { UndoImportSheet } from './UndoImportSheet';

export interface ImportHistoryProps {
  ledger: Ledger;
}

/** Most ledgers have no import, so nothing is shown while the list loads. */
export function ImportHistory({ ledger }: ImportHistoryProps): ReactElement | null {
  const { t } = useTranslation(['importExport', 'common']);
  const { formatDate } = useDateFormatter();
  const { client } = useApi();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const [records, setRecords] = useState<ImportRecord[]>([]);
  const [recordToUndo, setRecordToUndo] = useState<ImportRecord | null>(null);
  const loading = useAsyncAction(async () => {
    const query = { ledgerId: ledger.id };
    setRecords((await readData(client.GET('/imports', { params: { query } }))).imports);
  });
  const loadRecords = useEffectEvent(loading.run);

  useEffect(() => {
    if (isOnline) void loadRecords();
  }, [isOnline, ledger.version]);

  if (loading.error !== null && isOnline) {
    const action = { label: t('common:actions.retry'), onPress: loading.run };
    return (
      <InlineMessage
        tone="danger"
        message={`${t('history.title')}: ${loading.error}`}
        action={action}
      />
    );
  }
  if (records.length === 0) return null;

  return (
    <>
      <ListSection title={t('history.title')}>
        {records.map((record) => (
          <ListRow
            key={record.id}
            leading={<IconCircle icon={FileCheck} color={ICON_COLORS.violet} />}
            title={record.fileName}
            subtitle={`${t('history.expenseCount', { count: record.expenseCount })} · ${formatDate(record.createdAt, 'fullShort')}`}
            trailing={
              canModifyRow(profile.id, record, ledger) && (
                <IconButton
                  icon={Undo2}
                  label={t('history.undoFile', { fileName: record.fileName })}
                  variant="plain"
                  color="accent"
                  disabled={!isOnline}
                  onPress={() => setRecordToUndo(record)}
                />
              )
            }
          />
        ))}
      </ListSection>
      {recordToUndo && (
        <UndoImportSheet
          record={recordToUndo}
          onClose={() => setRecordToUndo(null)}
          onUndone={() => setRecords(records.filter((record) => record !== recordToUndo))}
        />
      )}
    </>
  );
}
