import { authJobs } from './features/auth/jobs';
import { bookingsJobs } from './features/bookings/jobs';
import { notificationsJobs } from './features/notifications/jobs';
import { photosJobs } from './features/photos/jobs';
import { privacyJobs } from './features/privacy/jobs';
import { waitlistJobs } from './features/waitlist/jobs';
import type { Job } from './platform/jobs/job';

export const jobs: Job[] = [
  ...authJobs,
  ...photosJobs,
  ...notificationsJobs,
  ...bookingsJobs,
  ...waitlistJobs,
  ...privacyJobs,
];
