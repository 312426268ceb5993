import { HOUR } from '@tresse/contract/durations';

import { sweep, type Job } from '../../platform/jobs/job';
import { deleteExpiredRateLimits } from '../../platform/rate-limit';

export const authJobs: Job[] = [
  sweep('auth.rateLimits', HOUR, deleteExpiredRateLimits),
  sweep('auth.signIns', HOUR, async ({ db, now }) => {
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  }),
];
