import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseLocalDate } from '@daytile/domain/dates';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import type { User } from '../../src/db/schema/users';
import type { Dependencies } from '../../src/dependencies';
import { applyBatch } from '../../src/modules/expenses/service';
import type { MediaInput } from '../../src/modules/media/schemas';
import { runInStagingDirectory } from '../../src/modules/media/storage';
import { uploadMedia } from '../../src/modules/media/upload';
import { createSeedId, loadCategoryIdLookup } from './ids';
import type { Purchase } from './purchases';
import type { TimelineEntry } from './timeline';

const FIRST_PURCHASE_MINUTE = 8 * 60 + 40;
const MINUTES_BETWEEN_PURCHASES = 215;

export interface SeedLedger {
  id: string;
  /** Part of each expense's id. */
  name: string;
  timeline: TimelineEntry[];
  getAuthor: (purchase: Purchase) => User;
}

/** An image is uploaded once per author and shared by its expenses, which keeps seeding short. */
async function uploadImage(
  dependencies: Dependencies,
  author: User,
  { categoryKey, note, loadImage }: Purchase,
): Promise<MediaInput | null> {
  if (!loadImage) return null;
  return runInStagingDirectory(dependencies.config.mediaDirectory, async (stagingDirectory) => {
    const id = createSeedId(`${author.email}/${categoryKey}/${note}`);
    const filePath = join(stagingDirectory, 'image');
    await writeFile(filePath, await loadImage());
    const { key } = await uploadMedia(dependencies, author.id, {
      id,
      stagingDirectory,
      filePath,
      posterPath: undefined,
    });
    // The upload has stored the real size, which an expense does not overwrite.
    return { key, type: 'photo', width: 0, height: 0 };
  });
}

/** Spread over the day, and in order also on a day that is not over. */
function getCreatedAt(entry: TimelineEntry, timeline: readonly TimelineEntry[], now: Date): string {
  const dayEntries = timeline.filter(({ date }) => date === entry.date);
  const index = dayEntries.indexOf(entry);
  const minute = FIRST_PURCHASE_MINUTE + index * MINUTES_BETWEEN_PURCHASES;
  const latestTime = subMinutes(now, dayEntries.length - index);
  return min([addMinutes(parseLocalDate(entry.date), minute), latestTime]).toISOString();
}

export async function createExpenses(
  dependencies: Dependencies,
  { id: ledgerId, name, timeline, getAuthor }: SeedLedger,
): Promise<void> {
  const getCategoryId = await loadCategoryIdLookup(dependencies.db, ledgerId);
  const purchases = [...new Set(timeline.map(({ purchase }) => purchase))];
  const images = await Promise.all(
    purchases.map((purchase) => uploadImage(dependencies, getAuthor(purchase), purchase)),
  );

  for (const author of new Set(purchases.map(getAuthor))) {
    const mutations = timeline.flatMap((entry, index) => {
      const { date, purchase } = entry;
      if (getAuthor(purchase) !== author) return [];
      const { categoryKey, note, amount, currency, place } = purchase;
      const expense = {
        id: createSeedId(`${name}/${index}`),
        ledgerId,
        categoryId: getCategoryId(categoryKey),
        amount,
        currency,
        date,
        note,
        isFixed: false,
        media: images[purchases.indexOf(purchase)],
        createdAt: getCreatedAt(entry, timeline, dependencies.clock.getNow()),
        ...place,
      };
      return { type: 'create', expense };
    });
    const refusal = (await applyBatch(dependencies, author, mutations)).find(({ code }) => code);
    if (refusal) throw new Error(`seed expense was refused: ${refusal.detail}`);
  }
}
