import { Video } from 'react-native-compressor';

export function compressVideo(videoUri: string, maxSidePx: number): Promise<string> {
  return Video.compress(videoUri, { maxSize: maxSidePx });
}
