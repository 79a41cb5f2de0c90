export function captureFrame(video: HTMLVideoElement): string {
  if (video.videoWidth === 0) throw new Error('video has no decodable frame: videoWidth is 0');
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

export async function extractPoster(videoUri: string): Promise<string> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    // The frame is drawable after a seek; at `loadeddata` it can still be blank.
    video.onloadeddata = () => (video.currentTime = 0);
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`video failed to load: ${video.error?.message}`));
    video.src = videoUri;
  });
  return captureFrame(video);
}
