import { HOUR } from '@tresse/contract/durations';

import { sweep, type Job } from '../../platform/jobs/job';
import { deleteExpiredRateLimits } from '../../platform/rate-limit';

export const authJobs: Job[] = [
  sweep('sweep_rate_limits', HOUR, deleteExpiredRateLimits),
  sweep('sweep_sign_ins', HOUR, async ({ db, now }) => {
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  }),
];
