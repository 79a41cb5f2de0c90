import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_GALLERY_VIDEO_SEC } from '@daytile/domain/limits';

import type { CapturedMedia } from '@/services/captured-media';
import { MAX_BATCH_MEDIA_COUNT } from '@/utils/entry-batch';
import { readCameraFile, readGalleryAssets, type RejectionReason } from '@/utils/media-source';
import { createCapturedMedia } from '@/utils/prepare-media';

import { useAsyncAction } from './useAsyncAction';
import type { Camera } from './useCamera';
import { useEntryHandoff } from './useEntryHandoff';
import { type LocationPrompt, useLocationPrompt } from './useLocationPrompt';
import { useServices } from './useServices';

type MediaError = 'unreadable' | 'videoTooLong' | 'captureFailed';

interface CaptureActionsOptions {
  camera: Camera;
  date: string | null;
  isReplacing: boolean;
  /** Called when only a part of a gallery selection reaches Entry. */
  onAssetsRejected: (reasons: RejectionReason[]) => void;
}

export interface CaptureActions {
  isBusy: boolean;
  /** The user's text for the last failure. */
  error: string | null;
  locationPrompt: LocationPrompt;
  captureFromCamera(): void;
  pickFromGallery(): void;
  skipMedia(): void;
  clearError(): void;
}

export function useCaptureActions({
  camera,
  date,
  isReplacing,
  onAssetsRejected,
}: CaptureActionsOptions): CaptureActions {
  const { t } = useTranslation('capture');
  const services = useServices();
  const { gallery, location, mediaProcessor, haptics, crashReporter } = services;
  const handoff = useEntryHandoff();
  const navigation = useNavigation();
  const locationPrompt = useLocationPrompt();
  const [mediaError, setMediaError] = useState<MediaError | null>(null);
  const action = useAsyncAction((readInput: () => Promise<void>) => {
    setMediaError(null);
    return readInput();
  });

  function openEntry(media: CapturedMedia): void {
    if (!navigation.isFocused()) return;
    if (isReplacing) handoff.replaceMedia(media);
    else handoff.startEntry(media, date);
  }

  async function readCamera(): Promise<void> {
    haptics.play('impact');
    const source = await camera
      .captureFile()
      .then((uri) => readCameraFile(camera.mode, uri, services))
      .catch(() => null);
    if (source === null) return setMediaError('captureFailed');

    const media = createCapturedMedia(source, mediaProcessor);
    await locationPrompt.promptOnce().catch(crashReporter.reportError);
    openEntry({ ...media, coordinates: location.getCoordinates() });
  }

  async function readGallery(): Promise<void> {
    const maxCount = isReplacing ? 1 : MAX_BATCH_MEDIA_COUNT;
    const assets = await gallery.pickAssets(maxCount).catch(() => null);
    if (assets === null) return setMediaError('unreadable');

    const { sources, rejectionReasons } = await readGalleryAssets(assets, services);
    const [firstSource] = sources;
    if (firstSource === undefined) {
      return setMediaError(rejectionReasons.find((reason) => reason !== 'overLimit') ?? null);
    }
    if (rejectionReasons.length > 0) onAssetsRejected(rejectionReasons);
    if (sources.length === 1) openEntry(createCapturedMedia(firstSource, mediaProcessor));
    else if (navigation.isFocused()) await handoff.startBatch(sources, date);
  }

  return {
    isBusy: action.isPending,
    error: mediaError
      ? t(`errors.${mediaError}`, { seconds: MAX_GALLERY_VIDEO_SEC })
      : action.error,
    locationPrompt,
    captureFromCamera: () => action.run(readCamera),
    pickFromGallery: () => action.run(readGallery),
    skipMedia: () => handoff.startEntry(null, date),
    clearError() {
      setMediaError(null);
      action.clearError();
    },
  };
}
