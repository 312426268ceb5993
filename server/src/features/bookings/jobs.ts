import { HOUR, MINUTE } from '@tresse/contract/durations';

import { job, sweep, type Job } from '../../platform/jobs/job';
import { dropGoneProposals } from './drop-proposals';
import { sendDueReminders } from './reminders';
import { applyAllDeadlines, applyDeadlines, eraseOldStreets } from './upkeep';

declare module '../../platform/jobs/job' {
  interface JobPayloads {
    'bookings.deadline': { providerId: string };
    'bookings.reminder': Record<string, never>;
  }
}

// What is due is written on the bookings and reminders themselves, so running twice changes nothing.
export const bookingsJobs: Job[] = [
  job('bookings.deadline', applyDeadlines),
  job('bookings.reminder', sendDueReminders),
  // Catches up in bulk at a start, and sends a reminder that its job found locked.
  sweep('bookings.overdue', MINUTE, async (scope) => {
    await applyAllDeadlines(scope);
    await sendDueReminders(scope);
  }),
  sweep('bookings.proposals', MINUTE, dropGoneProposals),
  sweep('bookings.streets', HOUR, eraseOldStreets),
];
