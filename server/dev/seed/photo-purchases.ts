import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DRAWN_PURCHASES, type Purchase } from './purchases';

/** `cafe-apple-pie.jpg` is a Café purchase with the note "Apple pie". */
const PHOTO_FILE_NAME = /^([a-z]+)-(.+)\.(?:jpe?g|png|webp)$/i;

function formatNote(description: string): string {
  return description.charAt(0).toUpperCase() + description.slice(1).replaceAll('-', ' ');
}

/** A photo takes its price and place from a drawn purchase of its category; others are left out. */
export async function listPhotoPurchases(photoDirectory: string): Promise<Purchase[]> {
  const fileNames = (await readdir(photoDirectory)).sort();
  const purchases = fileNames.flatMap((fileName, index) => {
    const [, categoryKey, description = ''] = PHOTO_FILE_NAME.exec(fileName) ?? [];
    const templates = DRAWN_PURCHASES.filter((purchase) => purchase.categoryKey === categoryKey);
    const template = templates[index % templates.length];
    if (!template) return [];
    const loadImage = (): Promise<Buffer> => readFile(join(photoDirectory, fileName));
    return { ...template, note: formatNote(description), loadImage };
  });
  if (purchases.length === 0) {
    throw new Error(`SEED_PHOTO_DIRECTORY ${photoDirectory} has no file named like cafe-latte.jpg`);
  }
  // Sorted by name, the categories would follow each other in the calendar.
  return purchases.toSorted((left, right) => left.note.localeCompare(right.note));
}
