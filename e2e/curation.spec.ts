import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { jpeg } from '../server/test/pictures/pictures';
import { expectAccessible } from './support/accessibility';
import { press } from './support/press';
import { WIDE } from './support/screens';
import { test } from './support/test';

// The queues are the whole marketplace's.
test.use({ ownServer: true });

const question = (page: Page, title: string) => page.getByLabel(title, { exact: true });

test('a curator rejects with a note, then suspends, reinstates and switches a feature', async ({
  make,
  open,
}) => {
  const [applicant, stylist, client] = await Promise.all([
    make.applicant({ displayName: 'Inès Ba' }),
    make.stylist(),
    make.client(),
  ]);
  const { id: photoId } = await applicant.uploadPhoto(await jpeg());
  await applicant.addPortfolioItem({ photoId, caption: 'Fulani', skill: 'braids' });
  const booking = await make.booking(client, stylist);
  await make.applicant({ displayName: 'Léa Ondo' });
  const desk = await open(await make.curator(), '/curation', WIDE);

  await press(desk, /Inès Ba/);
  await expect(desk.getByText('Fulani')).toBeVisible();
  await press(desk, 'Reject');
  await expect(desk.getByRole('alert')).toHaveText('Required to reject: say what to change.');
  await expectAccessible(desk);
  await expect(desk.getByRole('textbox', { name: 'Note to the applicant' })).toBeFocused();
  await desk.keyboard.type('Add more photos.');
  await press(desk, 'Reject');
  await expect(desk.getByRole('heading', { name: 'Léa Ondo' })).toBeVisible();
  await press(desk, 'Approve');
  await expect(desk.getByText('No applications to review')).toBeVisible();
  expect((await applicant.getMe()).providerStatus).toBe('rejected');

  await desk.getByRole('link', { name: 'Accounts' }).click();
  await desk.getByRole('searchbox').fill('fatou');
  await expect(desk.getByRole('button', { name: /Awa Diallo/ })).toBeHidden();
  await press(desk, /Fatou Sow/);
  await desk.getByRole('textbox', { name: 'Reason' }).fill('Stolen photos.');
  await press(desk, 'Suspend the account');
  await press(question(desk, 'Suspend Fatou Sow?'), 'Suspend the account');
  await expect(desk.getByText('Reason for suspension')).toBeVisible();
  await expectAccessible(desk);
  expect((await client.getBooking(booking)).status).toBe('cancelled_provider');

  const hers = await open(stylist, '/');
  const banner = hers.getByRole('link', { name: /Your account is suspended/ });
  await banner.click();
  await expect(hers.getByText('Stolen photos.')).toBeVisible();
  await expectAccessible(hers);
  await hers.goto('/application');
  await expect(hers).toHaveURL('/account');
  await hers.getByRole('link', { name: 'Your link and QR code' }).click();
  await expect(hers.getByText(/Your link doesn’t work/)).toBeVisible();
  await desk.getByRole('textbox', { name: 'Reason' }).fill('They were hers.');
  await press(desk, 'Reinstate the account');
  await expect(banner).toBeHidden();

  await desk.goto('/curation/flags');
  const homeVisits = desk.getByRole('switch', { name: /Appointments at home/ });
  await homeVisits.click();
  await expect(homeVisits).not.toBeChecked();
  await desk.getByRole('link', { name: 'Log', exact: true }).click();
  await expect(desk.getByText('Feature switched off')).toBeVisible();
  await expect(desk.getByRole('main').getByRole('link')).toHaveText([
    /Account reinstated.*They were hers/,
    /Account suspended.*Stolen photos/,
    /Application approved.*Léa Ondo/,
    /Application rejected.*Inès Ba/,
    /Application approved.*Fatou Sow/,
  ]);
  await expectAccessible(desk);
});

test('a curator decides on a photo, a disputed no-show, a review, a message and a profile', async ({
  make,
  open,
  clock,
}) => {
  const [stylist, client] = await Promise.all([make.stylist(), make.client()]);
  const photo = await stylist.uploadPhoto(await jpeg());
  await stylist.addPortfolioItem({ photoId: photo.id, caption: 'Fulani', skill: 'braids' });
  const booking = await make.booking(client, stylist);
  await clock.set(booking.endAt);
  await stylist.markNoShow(booking);
  const desk = await open(await make.curator(), '/curation/reports');
  await expect(desk.getByText('No reports to review')).toBeVisible();

  const page = await open(client, `/stylists/${stylist.id}`);
  await press(page, /^Enlarge/);
  await press(page, 'Report this photo');
  await page.getByRole('radio', { name: 'Exposes someone without their consent' }).click();
  await page.getByRole('textbox', { name: 'Details (optional)' }).fill('That is me.');
  await expectAccessible(page);
  await press(page, 'Send the report');
  await expect(page.getByText('A curator will look at it.')).toBeVisible();

  await press(desk, /Reported photo/);
  await expect(desk.getByText('That is me.')).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Hide');
  await press(question(desk, 'Hide it from everyone?'), 'Hide');
  await expect(desk.getByText('No reports to review')).toBeVisible();
  await expect(desk).toHaveURL('/curation/reports');
  expect((await page.request.get(photo.url)).status()).toBe(404);

  await page.goto(`/bookings/${booking.id}`);
  await press(page, /^Dispute/);
  await page.getByRole('textbox', { name: 'What happened?' }).fill('I was there.');
  await expectAccessible(page);
  await press(page, 'Send the dispute');
  await press(desk, /Disputed no-show/);
  await expect(desk.getByText('I was there.')).toBeVisible();
  await press(desk, 'Count as attended');
  await press(desk.getByRole('dialog'), 'Count as attended');
  await expect(page.getByRole('link', { name: 'Leave a review' })).toBeVisible();

  const review = await client.reviewBooking({ id: booking.id, stars: 1, text: 'A thief.' });
  await stylist.fileReport({ subject: 'review', subjectId: review.id, reason: 'abusive' });
  await stylist.replyToReview({ id: review.id, text: 'A liar.' });
  await client.fileReport({ subject: 'review', subjectId: review.id, reason: 'abusive' });
  await expect(desk.getByText('Reported reply')).toBeVisible();
  await press(desk, /Reported review/);
  await expect(desk.getByText('A thief.')).toBeVisible();
  await press(desk, 'Hide the review');
  await press(question(desk, 'Hide it from everyone?'), 'Hide the review');
  await expect(desk.getByText('No reports to review')).toBeVisible();
  await expect(desk).toHaveURL('/curation/reports');
  expect((await stylist.getDashboard()).ratingCount).toBe(0);

  const { id: threadId } = await client.openThread({ userId: stylist.id });
  const rude = await stylist.sendMessage({ threadId, id: randomUUID(), text: 'Never come back.' });
  await client.fileReport({ subject: 'message', subjectId: rude.id, reason: 'abusive' });
  await client.fileReport({ subject: 'profile', subjectId: stylist.id, reason: 'misleading' });
  await page.goto(`/messages/${threadId}`);
  await expect(page.getByRole('log').getByText('Never come back.')).toBeVisible();
  await press(desk, /Reported message/);
  await expect(desk.getByText('Never come back.')).toBeVisible();
  await press(desk, 'Hide');
  await press(question(desk, 'Hide it from everyone?'), 'Hide');
  await expect(page.getByText('Message removed by a curator')).toBeVisible();

  await press(desk, /Reported profile/);
  await expect(desk.getByText('Braids since 2015.')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Note' }).fill('Stolen photos.');
  await press(desk, 'Suspend the account');
  await press(question(desk, 'Suspend Fatou Sow?'), 'Suspend the account');
  await expect(desk.getByText('No reports to review')).toBeVisible();
  expect((await stylist.getMe()).suspension).toEqual({ reason: 'Stolen photos.' });
});
