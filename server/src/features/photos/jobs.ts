import { HOUR } from '@tresse/contract/durations';

import { sweep, type Job } from '../../platform/jobs/job';
import { sweepPhotos } from './sweep';

export const photosJobs: Job[] = [sweep('photos.unused', HOUR, sweepPhotos)];
