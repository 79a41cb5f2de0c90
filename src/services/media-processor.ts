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
  canDecodeImage(imageUri: string): Promise<boolean>;
  encodeJpeg(imageUri: string, options: JpegOptions): Promise<ImageFile>;
  /** Returns the URI of an image of the first frame. Rejects when the video cannot be decoded. */
  extractPoster(videoUri: string): Promise<string>;
  /** Returns the URI of the transcoded file. */
  compressVideo(videoUri: string, maxSidePx: number): Promise<string>;
  openFile(uri: string): Promise<FileReader>;
}
