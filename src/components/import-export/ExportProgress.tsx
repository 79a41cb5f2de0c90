import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import type { TransferProgress } from '@/services/files';
import { ProgressCard } from './ProgressCard';

export interface ExportProgressProps {
  progress: TransferProgress | null;
  onCancel: () => void;
}

const BYTES_PER_MEGABYTE = 1_000_000;

export function ExportProgress({ progress, onCancel }: ExportProgressProps): ReactElement {
  const { t } = useTranslation('importExport');
  const { formatDecimal } = useMoneyFormatter();
  const formatMegabytes = (byteCount: number): string =>
    formatDecimal((byteCount / BYTES_PER_MEGABYTE).toFixed(1));

  if (!progress)
    return <ProgressCard label={t('export.preparing')} fraction={null} onCancel={onCancel} />;
  const { byteCount, totalByteCount } = progress;
  const megabytes = formatMegabytes(byteCount);
  return (
    <ProgressCard
      label={t('export.downloading')}
      detail={
        totalByteCount === null
          ? t('export.size', { megabytes })
          : t('export.sizeOfTotal', { megabytes, totalMegabytes: formatMegabytes(totalByteCount) })
      }
      fraction={totalByteCount === null ? null : byteCount / totalByteCount}
      onCancel={onCancel}
    />
  );
}
