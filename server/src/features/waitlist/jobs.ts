import { MINUTE } from '@tresse/contract/durations';

import { job, sweep, type Job } from '../../platform/jobs/job';
import { forgetEndedWaits } from './forget';
import { nudgeWhenDue } from './style-due';
import { tellAllWaiting, tellWaiting } from './tell-waiting';

declare module '../../platform/jobs/job' {
  interface JobPayloads {
    'waitlist.diary': { providerId: string };
    'waitlist.styleDue': { bookingId: string };
  }
}

export const waitlistJobs: Job[] = [
  job('waitlist.diary', tellWaiting),
  job('waitlist.styleDue', nudgeWhenDue),
  sweep('waitlist.room', MINUTE, tellAllWaiting),
  sweep('waitlist.ended', MINUTE, forgetEndedWaits),
];
