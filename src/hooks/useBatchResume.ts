import { router } from 'expo-router';
import { useEffect } from 'react';

import { useEntryBatchStorage } from './useEntryBatchStorage';
import { useServices } from './useServices';

/** Reopens a batch that was unfinished when the app last stopped. Mount it once per account. */
export function useBatchResume(): void {
  const batchStorage = useEntryBatchStorage();
  const { crashReporter } = useServices();

  useEffect(() => {
    batchStorage.load().then(
      (batch) => batch && router.navigate('/entry-batch'),
      (error: unknown) => crashReporter.reportError(error),
    );
  }, [batchStorage, crashReporter]);
}
