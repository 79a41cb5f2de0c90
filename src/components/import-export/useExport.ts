import type { DateRange } from '@daytile/domain/dates';
import { useEffect, useRef, useState } from 'react';
import { useApi } from '@/hooks/useApi';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useAccount } from '@/hooks/useAccount';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

const MIME_TYPES = { csv: 'text/csv', zip: 'application/zip' };

export type ExportFormat = keyof typeof MIME_TYPES;

interface ExportAction extends AsyncAction<[range: DateRange | null, format: ExportFormat]> {
  byteCount: number;
  cancel: () => void;
}

export function useExport(ledgerId: string): ExportAction {
  const api = useApi();
  const { sync } = useAccount();
  const { sharing } = useServices();
  const language = useLanguage();
  const today = useToday();
  const controllerRef = useRef<AbortController | null>(null);
  const [byteCount, setByteCount] = useState(0);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAsyncAction(async (range: DateRange | null, format: ExportFormat) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const query = new URLSearchParams({ ledgerId, format, language, ...range });
    const fileName = `daytile-${range ? `${range.from}_${range.to}` : today}.${format}`;
    setByteCount(0);
    try {
      // The server writes the file, so it needs the expenses that are still queued here.
      await sync.syncNow();
      const uri = await api.downloadFile(`/exports?${query}`, {
        fileName,
        signal,
        onProgress: setByteCount,
      });
      if (!signal.aborted) await sharing.shareFile(uri, MIME_TYPES[format]);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });

  return { ...action, byteCount, cancel: () => controllerRef.current?.abort() };
}
