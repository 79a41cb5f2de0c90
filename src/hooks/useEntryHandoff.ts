import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { CapturedMedia, MediaSource } from '@/services/captured-media';
import { navigateBack } from '@/utils/navigation';

import { useEntryBatchStorage } from './useEntryBatchStorage';

/** Each function leaves Capture. `date` is the day that the user is adding to, if any. */
interface EntryHandoff {
  startEntry: (media: CapturedMedia | null, date: string | null) => void;
  /** Rejects with an `AppError` when the files cannot be stored. */
  startBatch: (sources: MediaSource[], date: string | null) => Promise<void>;
  replaceMedia: (media: CapturedMedia) => void;
}

/** Set for the duration of one navigation: route parameters cannot hold the media's promises. */
let pendingMedia: CapturedMedia | null = null;

export function useEntryHandoff(): EntryHandoff {
  const batchStorage = useEntryBatchStorage();
  return {
    startEntry(media, date) {
      pendingMedia = media;
      router.replace({ pathname: '/entry', params: date === null ? {} : { date } });
    },
    async startBatch(sources, date) {
      await batchStorage.create(sources, date);
      router.replace('/entry-batch');
    },
    replaceMedia(media) {
      pendingMedia = media;
      navigateBack();
    },
  };
}

/** Passes the media from Capture to the form that gains focus next. `onMedia` must be stable. */
export function useHandedOffMedia(onMedia: (media: CapturedMedia) => void): void {
  useFocusEffect(
    useCallback(() => {
      if (pendingMedia !== null) onMedia(pendingMedia);
      pendingMedia = null;
    }, [onMedia]),
  );
}
