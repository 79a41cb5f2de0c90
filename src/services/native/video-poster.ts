import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { applyTimeout } from '../timeout';
import { encodeJpeg } from './image-processing';

const LOAD_TIMEOUT_MS = 10_000;
const POSTER_OPTIONS = { maxSidePx: 1920, quality: 0.9 };

/** On iOS `replaceAsync` resolves before the item is set, when no thumbnail can be generated. */
function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`video failed to load: ${error?.message}`));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

export async function extractPoster(videoUri: string): Promise<string> {
  const player = createVideoPlayer(null);
  try {
    await applyTimeout(loadVideo(player, videoUri), LOAD_TIMEOUT_MS);
    const [frame] = await player.generateThumbnailsAsync([0]);
    if (frame === undefined) throw new Error('video has no frame at time 0');
    return (await encodeJpeg(frame, POSTER_OPTIONS).finally(() => frame.release())).uri;
  } finally {
    player.release();
  }
}
