import type { DateRange } from '@daytile/domain/dates';
import { useEffect, useRef, useState } from 'react';
import { useApi } from '@/hooks/useApi';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useAccount } from '@/hooks/useAccount';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { TransferProgress } from '@/services/files';

const MIME_TYPES = { csv: 'text/csv', zip: 'application/zip' };

export type ExportFormat = keyof typeof MIME_TYPES;

interface ExportAction extends AsyncAction<[range: DateRange | null, format: ExportFormat]> {
  /** Null until the download starts. */
  progress: TransferProgress | null;
  cancel: () => void;
}

export function useExport(ledgerId: string): ExportAction {
  const api = useApi();
  const { sync } = useAccount();
  const { sharing } = useServices();
  const language = useLanguage();
  const today = useToday();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<TransferProgress | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAsyncAction(async (range: DateRange | null, format: ExportFormat) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const query = new URLSearchParams({ ledgerId, format, language, ...range });
    const fileName = `daytile-${range ? `${range.from}_${range.to}` : today}.${format}`;
    setProgress(null);
    try {
      // The server writes the file, so it needs the expenses that are still queued here.
      await sync.syncNow();
      const uri = await api.downloadFile(`/exports?${query}`, {
        fileName,
        signal,
        onProgress: setProgress,
      });
      if (!signal.aborted) await sharing.shareFile(uri, MIME_TYPES[format]);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });

  return { ...action, progress, cancel: () => controllerRef.current?.abort() };
}
