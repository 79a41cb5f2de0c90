import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { readGalleryAssets } from '@/utils/media-source';
import { createCapturedMedia } from '@/utils/prepare-media';

import { useEntryHandoff } from './useEntryHandoff';
import { useServices } from './useServices';

/** Opens Entry for a gallery pick during which Android destroyed the activity. */
export function usePendingGalleryPick(): void {
  const services = useServices();
  const handoff = useEntryHandoff();

  const resumePick = useEffectEvent(async () => {
    const { sources } = await readGalleryAssets(
      await services.gallery.getPendingAssets(),
      services,
    );
    const [firstSource] = sources;
    if (firstSource === undefined) return;
    // The hand-off replaces the current route.
    router.push('/capture');
    if (sources.length > 1) await handoff.startBatch(sources, null);
    else handoff.startEntry(createCapturedMedia(firstSource, services.mediaProcessor), null);
  });

  useEffect(() => {
    resumePick().catch(services.crashReporter.reportError);
  }, [services]);
}
