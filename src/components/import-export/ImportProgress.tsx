import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransferProgress } from '@/services/files';
import { ProgressCard } from './ProgressCard';

export interface ImportProgressProps {
  progress: TransferProgress | null;
  /** Names the server's work, which follows the upload. */
  processingLabel: string;
}

const STEP_COUNT = 2;

export function ImportProgress({ progress, processingLabel }: ImportProgressProps): ReactElement {
  const { t } = useTranslation('importExport');
  const fraction = progress?.totalByteCount ? progress.byteCount / progress.totalByteCount : 0;
  const formatStep = (number: number): string =>
    t('import.step', { number, stepCount: STEP_COUNT });

  return fraction < 1 ? (
    <ProgressCard
      label={t('import.sending')}
      detail={`${formatStep(1)} · ${Math.floor(fraction * 100)}%`}
      fraction={fraction}
    />
  ) : (
    <ProgressCard label={processingLabel} detail={formatStep(2)} fraction={null} />
  );
}
