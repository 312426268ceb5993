import { isAboutAll, saidOnce } from '@tresse/contract/bookings/preparations';
import type { Preparation } from '@tresse/contract/bookings/schemas';
import type { PushChannel } from '@tresse/contract/notifications/devices';
import type { NotificationKind } from '@tresse/contract/notifications/kinds';
import { formatDate } from '@tresse/contract/time/format';

import type { Translator } from '../../platform/i18n/translator';
import type { Described } from './queries';

/** What the inbox, a push and a mail all say. */
export interface Wording {
  title: string;
  body: string;
  /** Someone's own words. They could hold a street, so they stay out of a push. */
  quote?: string | null;
  path: string;
  channel: PushChannel;
  /** Whether it goes by mail to someone with no push device. */
  mailed: boolean;
}

interface Parts {
  i18n: Translator;
  row: Described;
  name: string;
  service: string;
  /** The service and its time. */
  visit: string;
  /** The new time that awaits an answer. */
  proposed: Date | null;
  asksStillOn: boolean;
  /** Whether it is still time to review or dispute what it tells of. */
  isRecent: boolean;
  at: (instant: Date | null) => string;
}

type Words = Pick<Wording, 'title'> & Partial<Wording>;

/** What a kind leaves out is that of booking news: the visit, its screen, and a mail. */
export const WORDS_BY_KIND: Record<NotificationKind, (parts: Parts) => Words> = {
  booking_requested: ({ i18n, name, row, visit, at }) => ({
    title: i18n._('New request from {name}', { name }),
    body: lines(
      visit,
      row.status === 'requested' &&
        i18n._('Answer by {deadline}.', { deadline: at(row.deadlineAt) }),
      row.expired && i18n._('It has expired.'),
    ),
  }),
  booking_confirmed: ({ i18n, name, row, visit }) => ({
    title: i18n._('{name} confirmed your appointment', { name }),
    // The reminder comes too late for buying hair.
    body: lines(visit, ...toPrepare(i18n, row)),
  }),
  booking_instant: ({ i18n, name }) => ({ title: i18n._('{name} booked with you', { name }) }),
  booking_entered: ({ i18n, name }) => ({
    title: i18n._('{name} added an appointment for you', { name }),
  }),
  booking_declined: ({ i18n, name, row, visit }) => ({
    title: row.expired
      ? i18n._('Your request to {name} has expired', { name })
      : // Only a block, a suspension or a deletion ends a request without a reason.
        row.reason === null
        ? i18n._('Your request to {name} can’t go ahead', { name })
        : i18n._('{name} declined your request', { name }),
    body: lines(visit, ifSuspended(i18n, row)),
    quote: row.reason,
  }),
  booking_cancelled: ({ i18n, name, row, visit }) => ({
    title: row.otherName
      ? i18n._('Your appointment with {name} is cancelled', { name })
      : i18n._('An appointment is cancelled: the account was deleted'),
    body: lines(visit, ifSuspended(i18n, row)),
    quote: row.reason,
  }),
  booking_completed: ({ i18n, name, row, visit, isRecent }) =>
    row.enteredByProvider || !row.otherName
      ? { title: i18n._('Your appointment with {name} is complete', { name }), mailed: false }
      : {
          title: i18n._('How was your appointment with {name}?', { name }),
          body: lines(
            visit,
            isRecent && !row.isReviewed && i18n._('You have 30 days to leave a review.'),
          ),
        },
  booking_no_show: ({ i18n, name, row, visit, isRecent }) => ({
    title: i18n._('{name} marked your appointment as missed', { name }),
    body: lines(
      visit,
      isRecent &&
        row.status === 'no_show' &&
        !row.disputedAt &&
        i18n._('If that is wrong, you have 30 days to dispute it.'),
    ),
  }),
  booking_amended: ({ i18n, name }) => ({
    title: i18n._('{name} changed the details of your appointment', { name }),
  }),
  booking_moved: ({ i18n, name }) => ({
    title: i18n._('Your appointment with {name} has moved', { name }),
  }),
  move_proposed: ({ i18n, name, row, service, proposed, at }) => ({
    title: i18n._('{name} suggests a new time', { name }),
    body:
      proposed && +proposed === row.suggestedThen?.getTime()
        ? i18n._('{service} · {proposed}, instead of {present}', {
            service,
            proposed: at(proposed),
            present: at(row.startAt),
          })
        : lines(
            dotted(service, at(row.suggestedThen)),
            row.suggestedThen?.getTime() !== row.startAt?.getTime() &&
              i18n._('This suggestion no longer stands.'),
          ),
  }),
  move_declined: ({ i18n, name, row, visit }) => ({
    title: i18n._('{name} is keeping the original time', { name }),
    body: lines(visit, ifInTimeOff(i18n, row)),
  }),
  move_withdrawn: ({ i18n, name }) => ({
    title: i18n._('{name} no longer suggests a new time', { name }),
  }),
  move_dropped: ({ i18n, name, row, visit }) => ({
    title: i18n._('The time you suggested to {name} is no longer possible', { name }),
    body: lines(
      row.hasMovedSince
        ? visit
        : row.status === 'confirmed'
          ? i18n._('Kept as booked: {visit}', { visit })
          : i18n._('Original appointment: {visit}', { visit }),
      ifInTimeOff(i18n, row),
    ),
  }),
  move_unanswered: ({ i18n, name, row, visit }) => ({
    title: i18n._(
      '{name} has not answered your suggestion yet. For now, the original time stands',
      { name },
    ),
    body: lines(visit, ifInTimeOff(i18n, row)),
  }),
  attendance_confirmed: ({ i18n, name }) => ({
    title: i18n._('{name} will be there', { name }),
    mailed: false,
  }),
  reminder_h24: ({ i18n, name, row, visit, proposed, asksStillOn, at }) => ({
    title: asksStillOn
      ? i18n._('Still on for your appointment with {name}?', { name })
      : i18n._('Reminder: your appointment with {name}', { name }),
    body: lines(
      visit,
      proposed &&
        i18n._('This time stands unless the one suggested, {proposed}, is accepted.', {
          proposed: at(proposed),
        }),
      ...toPrepare(i18n, row),
    ),
    channel: 'reminders',
  }),
  reminder_h2: ({ i18n, name }) => ({
    title: i18n._('Your appointment with {name} starts soon', { name }),
    channel: 'reminders',
  }),
  no_show_disputed: ({ i18n, name, row, visit }) => ({
    title: i18n._('{name} disputes the no-show', { name }),
    body: lines(
      visit,
      row.awaitsRuling && i18n._('Each side can be heard before a curator decides.'),
    ),
  }),
  booking_resumed: ({ i18n, name }) => ({
    title: i18n._('Your appointment with {name} is going ahead after all', { name }),
  }),
  counted_as_attended: ({ i18n, name }) => ({
    title: i18n._('Your appointment with {name} counts as attended after all', { name }),
  }),
  dispute_dismissed: ({ i18n, name }) => ({
    title: i18n._('A curator decided: your appointment with {name} stays marked as missed', {
      name,
    }),
  }),
  no_show_lifted: ({ i18n, name }) => ({
    title: i18n._(
      'A curator decided: your appointment with {name} counts as cancelled by the stylist',
      { name },
    ),
  }),
  review_received: ({ i18n, name }) => ({
    ...news('/studio/reviews'),
    title: i18n._('{name} left you a review', { name }),
  }),
  review_replied: ({ i18n, name, row }) => ({
    ...news(`/stylists/${row.otherId}/reviews`),
    title: i18n._('{name} replied to your review', { name }),
  }),
  application_approved: ({ i18n, row }) => ({
    ...decision('/dashboard'),
    title: i18n._('Your profile is live'),
    body: i18n._('Clients can now find you and book.'),
    quote: row.curatorNote,
  }),
  application_rejected: ({ i18n, row }) => ({
    ...decision('/application'),
    title: i18n._('Your application was not accepted'),
    body: i18n._('You can improve your profile and apply again.'),
    quote: row.curatorNote,
  }),
  account_suspended: ({ i18n, row }) => ({
    ...decision('/account'),
    title: i18n._('Your account is suspended'),
    body: i18n._('Your future appointments are cancelled and your conversations are closed.'),
    quote: row.suspensionReason,
  }),
  account_reinstated: ({ i18n }) => ({
    ...decision('/account'),
    title: i18n._('Your account is active again'),
    body: i18n._('You can use appointments and messages again.'),
  }),
  slot_freed: ({ i18n, name, row, service }) => ({
    title: i18n._('A slot has opened up with {name}', { name }),
    body: dotted(
      row.extraCount
        ? i18n._('{service} + {count, plural, one {# other service} other {# other services}}', {
            service,
            count: row.extraCount,
          })
        : service,
      row.date && formatDate(row.date, i18n.language, 'long'),
    ),
    path: withQuery(`/book/${row.otherId}`, { serviceId: row.serviceId, date: row.date }),
  }),
  style_due: ({ i18n, name, row, service }) => ({
    ...news(withQuery(`/book/${row.otherId}`, { again: row.bookingId })),
    title: i18n._('Time to redo your style?'),
    body: i18n._('Book {name} again for {service}.', { service, name }),
  }),
  message_received: ({ i18n, name, row }) => ({
    title: name,
    body: i18n._('{count, plural, one {New message} other {# new messages}}', {
      count: Math.max(1, row.unreadCount ?? 1),
    }),
    path: `/messages/${row.threadId}`,
    channel: 'messages',
    mailed: false,
  }),
};

const news = (path: string): Partial<Wording> => ({ path, channel: 'news', mailed: false });
const decision = (path: string): Partial<Wording> => ({ path, channel: 'news' });
const lines = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join('\n');
export const dotted = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const ifInTimeOff = (i18n: Translator, { isInOwnTimeOff }: Described) =>
  isInOwnTimeOff && i18n._('It falls in your time off.');

const ifSuspended = (i18n: Translator, { cameWithSuspension, otherName: name }: Described) =>
  cameWithSuspension && name && i18n._('{name} is not active on Tresse at present.', { name });

function withQuery(path: string, values: Record<string, string | null>): string {
  const given = Object.entries(values).filter((entry): entry is [string, string] => !!entry[1]);
  return `${path}?${new URLSearchParams(given).toString()}`;
}

/** In a visit of several services, a line that is not about them all says which. */
function toPrepare(i18n: Translator, { preparations, serviceName, extras }: Described): string[] {
  const services = [{ serviceName: serviceName ?? '' }, ...(extras ?? [])];
  return saidOnce(preparations ?? []).flatMap((asked) =>
    [hairNeeded(i18n, asked), asked.preparation]
      .filter(Boolean)
      .map((line) => dotted(isAboutAll(asked, services) ? null : asked.serviceName, line)),
  );
}

function hairNeeded(i18n: Translator, { hair, hairPacks }: Preparation): string | null {
  if (hair !== 'brought') return null;
  if (!hairPacks) return i18n._('You’ll need your own hair extensions.');
  return i18n._(
    '{count, plural, one {You’ll need # pack of hair.} other {You’ll need # packs of hair.}}',
    {
      count: hairPacks,
    },
  );
}
