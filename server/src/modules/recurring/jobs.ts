import { defineJob } from '../../jobs/job';
import { generateDueOccurrences } from './generation';

/** Hourly, because the day begins at a different hour for each author. */
export const generateOccurrencesJob = defineJob({
  name: 'generate_occurrences',
  schedule: '1 * * * *',
  run: ({ db, clock }) => generateDueOccurrences(db, clock.getNow()),
});
