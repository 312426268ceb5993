import { HOUR, SECOND } from '@tresse/contract/durations';

import { sweep, type Job } from '../../platform/jobs/job';
import { sendDueReminders } from './reminders';
import { applyDeadlines, eraseOldStreets } from './upkeep';

// What is due is written on the bookings and reminders themselves, so a job cut short loses nothing.
export const bookingsJobs: Job[] = [
  sweep('bookings.deadlines', 2 * SECOND, applyDeadlines),
  sweep('bookings.reminders', 2 * SECOND, sendDueReminders),
  sweep('bookings.streets', HOUR, eraseOldStreets),
];
