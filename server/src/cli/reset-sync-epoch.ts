import { systemClock } from '@daytile/domain/clock';
import { resetSyncEpoch } from '../modules/changes/epoch';
import { runCommand } from '../run-command';

await runCommand(async (db) => {
  const ledgerCount = await resetSyncEpoch(db, systemClock.getNow());
  return `reset the epoch of ${ledgerCount} ledgers; devices will pull them from the start`;
});
