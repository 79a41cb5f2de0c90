import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import { groupDeletionNotices } from '../../db/schema/groups';
import { mutationOutcomes } from '../../db/schema/mutation-outcomes';
import { defineJob } from '../../jobs/job';

const RETENTION_DAY_COUNT = 90;

export const deleteOldSyncRecordsJob = defineJob({
  name: 'delete_old_sync_records',
  schedule: '40 18 * * *',
  async run({ db, clock }) {
    const cutoff = subDays(clock.getNow(), RETENTION_DAY_COUNT);
    await db.delete(mutationOutcomes).where(lt(mutationOutcomes.createdAt, cutoff));
    await db.delete(groupDeletionNotices).where(lt(groupDeletionNotices.createdAt, cutoff));
  },
});
