import { useEffect, useEffectEvent, useState } from 'react';
import type { MediaFileSource } from './useMediaSource';
import { useServices } from './useServices';

/** A remote video is downloaded first, so playback cannot outlast its access token. */
export function useVideoFile({ uri, headers, cacheKey: fileName }: MediaFileSource): {
  fileUri: string | null;
  hasFailed: boolean;
} {
  const { fileTransfer } = useServices();
  const [download, setDownload] = useState({ fileUri: headers ? null : uri, hasFailed: false });

  const startDownload = useEffectEvent((signal: AbortSignal) => {
    if (!headers) return;
    fileTransfer.downloadFile({ url: uri, headers, fileName, signal }).then(
      (fileUri) => setDownload({ fileUri, hasFailed: false }),
      () => setDownload({ fileUri: null, hasFailed: !signal.aborted }),
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    startDownload(controller.signal);
    return () => controller.abort();
  }, []);

  return download;
}
