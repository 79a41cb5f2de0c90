import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { PreviewSummary } from './PreviewSummary';
import { SkippedRows } from './SkippedRows';
import type { ImportPreview } from './types';
import type { ImportFlow } from './useImportFlow';
import { WorksheetRow } from './WorksheetRow';

export interface PreviewStepProps {
  header: ReactNode;
  flow: ImportFlow;
  fileName: string;
  preview: ImportPreview;
  ledger: Ledger;
  onEditColumns: () => void;
}

export function PreviewStep({
  header,
  flow,
  fileName,
  preview,
  ledger,
  onEditColumns,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation('importExport');
  const { confirmation, reading } = flow;
  const { isPending } = confirmation;
  const count = preview.expenseCount;

  const footer = (
    <>
      {confirmation.error !== null && <InlineMessage tone="danger" message={confirmation.error} />}
      {count === 0 ? (
        <Button label={t('import.chooseAnother')} onPress={() => reading.run('picker')} />
      ) : (
        <Button
          label={isPending ? t('import.importing') : t('import.confirm', { count })}
          isLoading={isPending}
          onPress={confirmation.run}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {count === 0 ? (
        <Card>
          <EmptyState
            isCompact
            illustration="file"
            title={t('preview.nothingTitle')}
            message={t('preview.nothingMessage')}
          />
        </Card>
      ) : (
        <PreviewSummary preview={preview} ledger={ledger} />
      )}
      {preview.skippedRowCount > 0 && <SkippedRows rows={preview.skippedRows} />}
      <ListSection title={t('preview.file')}>
        <ListRow title={fileName} value={t(`formats.${preview.format}`)} />
        {preview.sheetNames.length > 1 && (
          <WorksheetRow preview={preview} disabled={isPending} onSelect={reading.run} />
        )}
        <ListRow title={t('columns.title')} disabled={isPending} onPress={onEditColumns} />
      </ListSection>
    </Screen>
  );
}
