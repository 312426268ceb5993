import { HOUR, MINUTE, SECOND, WEEK } from '@tresse/contract/durations';

import { sweep, type Job } from '../../platform/jobs/job';
import type { Scope } from '../../platform/scope';
import { checkReceipts } from './receipts';
import { sendMails } from './send-mails';
import { sendPushes } from './send-pushes';

export const notificationsJobs: Job[] = [
  sweep('notifications.receipts', MINUTE, checkReceipts),
  sweep('notifications.pushes', SECOND, sendPushes),
  sweep('notifications.mails', SECOND, sendMails),
  sweep('notifications.devOutbox', HOUR, emptyDevOutbox),
];

async function emptyDevOutbox({ db, now }: Scope): Promise<void> {
  await db
    .deleteFrom('devOutbox')
    .where('createdAt', '<', new Date(+now - WEEK))
    .execute();
}
