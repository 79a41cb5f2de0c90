import { deleteExpiredTokensJob } from '../modules/auth/clean-up';
import { revokeAppleTokenJob, unlinkKakaoUserJob } from '../modules/auth/oidc/revocation';
import { sendResetMailJob } from '../modules/auth/reset/service';
import { deleteOldSyncRecordsJob } from '../modules/changes/jobs';
import { convertPendingExpensesJob } from '../modules/fx/jobs';
import { cleanUpMediaJob } from '../modules/media/clean-up';
import { generateOccurrencesJob } from '../modules/recurring/jobs';
import type { Job } from './job';

export const JOBS: Job[] = [
  cleanUpMediaJob,
  convertPendingExpensesJob,
  deleteExpiredTokensJob,
  deleteOldSyncRecordsJob,
  generateOccurrencesJob,
  revokeAppleTokenJob,
  sendResetMailJob,
  unlinkKakaoUserJob,
];
