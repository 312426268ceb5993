import type { Job } from '../../platform/jobs/job';

export const chatJobs: Job[] = [];
