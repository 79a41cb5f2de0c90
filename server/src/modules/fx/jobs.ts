import { defineJob } from '../../jobs/job';
import { convertPendingExpenses } from './pending';

/** Covers an expense that was saved during an import, and an import that was interrupted. */
export const convertPendingExpensesJob = defineJob({
  name: 'convert_pending_expenses',
  schedule: '20 * * * *',
  async run({ db, clock }) {
    await convertPendingExpenses(db, clock.getNow());
  },
});
