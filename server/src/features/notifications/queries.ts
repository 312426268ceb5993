import type { Status } from '@tresse/contract/bookings/lifecycle';
import type { Preparation } from '@tresse/contract/bookings/schemas';
import type { NotificationKind } from '@tresse/contract/notifications/kinds';
import { sql, type InferResult } from 'kysely';

import type { Db } from '../../platform/scope';
import { nameKnownTo } from '../accounts/person';

/** Only the last decision's note is kept, and an earlier notice must not quote it. */
const ifLatestOf = (kinds: NotificationKind[], note: string) => {
  const decisions = sql.join(kinds.map((kind) => sql.lit(kind)));
  return sql<string | null>`case when notifications.kind in (${decisions}) and not exists (
    select from notifications later
    where later.user_id = notifications.user_id and later.id > notifications.id and later.kind in (${decisions})
    offset 0
  ) then ${sql.raw(note)} end`;
};

/** Notifications with all that wording them takes. No street is selected, so none can leak. */
export function describedNotifications(db: Db) {
  return db
    .selectFrom('notifications')
    .innerJoin('users as reader', 'reader.id', 'notifications.userId')
    .leftJoin('providers as ownProfile', 'ownProfile.userId', 'notifications.userId')
    .leftJoin('bookings', 'bookings.id', 'notifications.bookingId')
    .leftJoin('providers as host', 'host.userId', 'bookings.providerId')
    .leftJoin('threadMembers as member', (join) =>
      join
        .onRef('member.threadId', '=', 'notifications.threadId')
        .onRef('member.userId', '=', 'notifications.userId'),
    )
    .leftJoin('services', 'services.id', 'notifications.serviceId')
    .leftJoin('users as other', (join) =>
      join.on(
        'other.id',
        '=',
        sql`coalesce(
          member.other_id,
          notifications.provider_id,
          nullif(bookings.provider_id, notifications.user_id),
          bookings.client_id
        )`,
      ),
    )
    .select((eb) => [
      'notifications.id',
      'notifications.userId',
      eb.ref('notifications.kind').$castTo<NotificationKind>().as('kind'),
      'notifications.bookingId',
      'notifications.threadId',
      'notifications.serviceId',
      'notifications.extraCount',
      sql<string | null>`notifications.date::text`.as('date'),
      'notifications.createdAt',
      'notifications.readAt',
      'notifications.attempts',
      'notifications.pushedTo',
      'reader.language',
      'reader.email',
      'reader.notificationsEnabled',
      ifLatestOf(['account_suspended'], 'reader.suspension_reason').as('suspensionReason'),
      ifLatestOf(['application_approved', 'application_rejected'], 'own_profile.curator_note').as(
        'curatorNote',
      ),
      'other.id as otherId',
      nameKnownTo('reader.id', 'other').as('otherName'),
      // A suspension and the notices that it causes share one reading of the clock.
      sql<boolean | null>`other.suspended_at = notifications.created_at`.as('cameWithSuspension'),
      'member.unreadCount',
      eb.fn.coalesce('bookings.serviceName', 'services.name').as('serviceName'),
      'bookings.extras',
      sql<Preparation[] | null>`case
        when notifications.kind in ('booking_confirmed', 'reminder_h24') and bookings.status = 'confirmed'
        then preparations_of(bookings.service_id, bookings.service_name, bookings.extras)
      end`.as('preparations'),
      eb.ref('bookings.status').$castTo<Status | null>().as('status'),
      'bookings.expired',
      'bookings.disputedAt',
      sql<boolean>`(notifications.kind = 'no_show_disputed' and exists (
        select from reports where (subject_id, subject) = (bookings.id, 'no_show') and outcome is null offset 0
      ))`.as('awaitsRuling'),
      sql<boolean>`(notifications.kind = 'booking_completed' and exists (
        select from reviews where booking_id = bookings.id offset 0
      ))`.as('isReviewed'),
      'bookings.reason',
      'bookings.deadlineAt',
      'bookings.startAt',
      sql<boolean>`exists (
        select from booking_events
        where booking_id = bookings.id and kind = 'moved' and at > notifications.created_at offset 0
      )`.as('hasMovedSince'),
      'bookings.endAt',
      sql<boolean>`(notifications.kind in ('move_declined', 'move_dropped', 'move_unanswered') and bookings.status = 'confirmed' and exists (
        select from unavailability time_off where time_off.provider_id = notifications.user_id
          and time_off.start_at < bookings.end_at and bookings.start_at < time_off.end_at offset 0
      ))`.as('isInOwnTimeOff'),
      'bookings.proposedStartAt',
      'bookings.attendance',
      sql<Date | null>`case when notifications.kind = 'move_proposed' then (
        select start_at from booking_events
        where booking_id = bookings.id and kind = 'move_proposed' and at <= notifications.created_at
        order by id desc limit 1
      ) end`.as('suggestedThen'),
      'bookings.timezone',
      'bookings.variantName',
      'bookings.addOns',
      'bookings.forName',
      'bookings.extraForNames',
      'bookings.priceCents',
      'bookings.currency',
      'bookings.place',
      eb('bookings.providerId', '=', eb.ref('notifications.userId')).as('isHost'),
      'bookings.enteredByProvider',
      sql<string | null>`case bookings.place when 'salon' then host.town else bookings.town end`.as(
        'town',
      ),
    ]);
}

export type Described = InferResult<ReturnType<typeof describedNotifications>>[number];
