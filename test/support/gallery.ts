import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { Coordinates } from '@/services/location';

export interface GalleryFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export interface PhotoOptions {
  /** EXIF's `YYYY:MM:DD HH:MM:SS`. */
  dateTimeOriginal?: string;
  coordinates?: Coordinates;
  color?: string;
  width?: number;
  height?: number;
  orientation?: number;
}

function formatDegrees(degrees: number): string {
  return `${Math.round(Math.abs(degrees) * 1e6)}/1000000 0/1 0/1`;
}

function createGpsTags({ lat, lng }: Coordinates): Record<string, string> {
  return {
    GPSLatitude: formatDegrees(lat),
    GPSLatitudeRef: lat < 0 ? 'S' : 'N',
    GPSLongitude: formatDegrees(lng),
    GPSLongitudeRef: lng < 0 ? 'W' : 'E',
  };
}

/** A JPEG of one colour with real EXIF tags. */
export async function createPhotoFile({
  dateTimeOriginal,
  coordinates,
  color = '#B4713D',
  width = 800,
  height = 600,
  orientation = 1,
}: PhotoOptions = {}): Promise<GalleryFile> {
  const buffer = await sharp({ create: { width, height, channels: 3, background: color } })
    .withMetadata({ orientation })
    .withExif({
      IFD2: dateTimeOriginal ? { DateTimeOriginal: dateTimeOriginal } : {},
      IFD3: coordinates ? createGpsTags(coordinates) : {},
    })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Capture must be open. Works in both languages. */
export async function pickFromGallery(page: Page, files: GalleryFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose from gallery|갤러리에서 고르기)$/ }).click();
  await (await fileChooser).setFiles(files);
}
