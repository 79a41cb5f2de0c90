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
import { EncodingNotice } from './EncodingNotice';
import { EncodingRow } from './EncodingRow';
import { ImportProgress } from './ImportProgress';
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
  const { expenseCount: count, encoding } = preview;

  const footer = (
    <>
      {confirmation.error !== null && <InlineMessage tone="danger" message={confirmation.error} />}
      {count === 0 && (
        <Button label={t('import.chooseAnother')} onPress={() => reading.run('picker')} />
      )}
      {count > 0 && !isPending && (
        <Button label={t('import.confirm', { count })} onPress={confirmation.run} />
      )}
      {isPending && (
        <ImportProgress progress={flow.progress} processingLabel={t('import.adding', { count })} />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {encoding && encoding.value !== 'utf-8' && (
        <EncodingNotice encoding={encoding} disabled={isPending} onSelect={reading.run} />
      )}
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
        {encoding && (
          <EncodingRow encoding={encoding} disabled={isPending} onSelect={reading.run} />
        )}
        <ListRow title={t('columns.title')} disabled={isPending} onPress={onEditColumns} />
      </ListSection>
    </Screen>
  );
}
