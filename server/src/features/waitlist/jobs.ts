import { HOUR } from '@tresse/contract/durations';

import { job, sweep, type Job } from '../../platform/jobs/job';
import { forgetPastWaits } from './join';
import { nudgeWhenDue } from './style-due';
import { tellWaiting } from './tell-waiting';

declare module '../../platform/jobs/job' {
  interface JobPayloads {
    'waitlist.timeFreed': { providerId: string };
    'waitlist.timeClosed': { providerId: string };
    'waitlist.styleDue': { bookingId: string };
  }
}

export const waitlistJobs: Job[] = [
  job('waitlist.timeFreed', tellWaiting),
  job('waitlist.timeClosed', (scope, { providerId }) =>
    tellWaiting(scope, { providerId, onlyClosed: true }),
  ),
  job('waitlist.styleDue', nudgeWhenDue),
  sweep('waitlist.past', HOUR, forgetPastWaits),
];
