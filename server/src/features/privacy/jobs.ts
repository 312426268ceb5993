import { HOUR } from '@tresse/contract/durations';

import { sweep, type Job } from '../../platform/jobs/job';
import { completeDeletions } from './delete';

export const privacyJobs: Job[] = [sweep('privacy.deletions', HOUR, completeDeletions)];
