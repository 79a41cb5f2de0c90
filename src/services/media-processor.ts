import type { FileReader } from './files';

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface JpegOptions {
  maxSidePx: number;
  /** From 0 to 1. */
  quality: number;
}

/** Output files are temporary. Images are upright, never upscaled, and carry no EXIF. */
export interface MediaProcessor {
  encodeJpeg(imageUri: string, options: JpegOptions): Promise<ImageFile>;
  /** The first frame at the video's display size. */
  extractPoster(videoUri: string): Promise<ImageFile>;
  /** Returns the URI of the transcoded file. */
  compressVideo(videoUri: string, maxSidePx: number): Promise<string>;
  openFile(uri: string): Promise<FileReader>;
}
