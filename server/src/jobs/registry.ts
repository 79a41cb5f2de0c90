import { deleteExpiredTokensJob } from '../modules/auth/clean-up';
import { revokeAppleTokenJob, unlinkKakaoUserJob } from '../modules/auth/oidc/revocation';
import { sendResetMailJob } from '../modules/auth/reset/service';
import type { Job } from './job';

export const JOBS: Job[] = [
  deleteExpiredTokensJob,
  revokeAppleTokenJob,
  sendResetMailJob,
  unlinkKakaoUserJob,
];
