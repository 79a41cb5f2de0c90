import { MAX_IMPORT_BYTES } from '@daytile/domain/limits';
import { useEffect, useRef, useState } from 'react';
import { AppError } from '@/api/errors';
import { useAccount } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { PickedDocument, TransferProgress } from '@/services/files';
import type { ImportOptions, ImportPreview, ImportRecord } from './types';

const PREVIEW_EXPENSE_COUNT = 3;

export interface ImportFlow {
  /** Null until a file is chosen. */
  file: PickedDocument | null;
  preview: ImportPreview | null;
  result: ImportRecord | null;
  /** Of the pending request's upload; null until its first bytes are sent. */
  progress: TransferProgress | null;
  reading: AsyncAction<[source: 'picker' | ImportOptions]>;
  confirmation: AsyncAction<[]>;
  /** The options of the latest preview request, for a retry. */
  options: ImportOptions;
  close: () => void;
}

interface Draft {
  /** Kept across retries, so that a lost response cannot import twice. */
  id: string;
  file: PickedDocument;
  options: ImportOptions;
  preview?: ImportPreview;
  result?: ImportRecord;
  progress?: TransferProgress;
}

export function useImportFlow(ledgerId: string): ImportFlow {
  const api = useApi();
  const { sync } = useAccount();
  const { documentPicker, cryptography } = useServices();
  const [draft, setDraft] = useState<Draft | null>(null);
  const previewControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => previewControllerRef.current?.abort(), []);

  /** An answer that arrives after the user has left its draft is dropped. */
  function updateDraft(id: string, changes: Partial<Draft>): void {
    setDraft((current) => (current?.id === id ? { ...current, ...changes } : current));
  }

  async function postFile<Result>(
    path: string,
    { id, file, options }: Draft,
    fields: Record<string, string>,
    signal?: AbortSignal,
  ): Promise<Result> {
    if ((file.byteCount ?? 0) > MAX_IMPORT_BYTES) {
      throw new AppError('import_size_limit', `file exceeds ${MAX_IMPORT_BYTES} bytes`);
    }
    updateDraft(id, { progress: undefined });
    const response = await api.uploadFile(path, {
      fields: { ledgerId, options: JSON.stringify(options), ...fields },
      fileUri: file.uri,
      signal,
      onProgress: (progress) => updateDraft(id, { progress }),
    });
    return (await response.json()) as Result;
  }

  const confirmation = useAsyncAction(async () => {
    if (!draft) return;
    const fields = { id: draft.id, fileName: draft.file.name };
    updateDraft(draft.id, { result: await postFile<ImportRecord>('/imports', draft, fields) });
    // The import is stored; a failed pull shows in the sync status and is retried.
    sync.syncNow().catch(() => undefined);
  });

  const reading = useAsyncAction(async (source: 'picker' | ImportOptions) => {
    const file = source === 'picker' ? await documentPicker.pickDocument() : draft?.file;
    if (!file) return;
    const nextDraft = {
      id: cryptography.createUuid(),
      file,
      options: source === 'picker' ? {} : source,
    };
    setDraft(nextDraft);
    confirmation.clearError();
    const fields = { maxExpenseCount: String(PREVIEW_EXPENSE_COUNT) };
    previewControllerRef.current = new AbortController();
    const { signal } = previewControllerRef.current;
    try {
      const preview = await postFile<ImportPreview>('/imports/preview', nextDraft, fields, signal);
      updateDraft(nextDraft.id, { preview });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });

  return {
    file: draft?.file ?? null,
    preview: draft?.preview ?? null,
    result: draft?.result ?? null,
    progress: draft?.progress ?? null,
    options: draft?.options ?? {},
    reading,
    confirmation,
    close() {
      previewControllerRef.current?.abort();
      setDraft(null);
      reading.clearError();
    },
  };
}
