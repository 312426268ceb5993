export const NOTIFICATION_KINDS = [
  'booking_requested',
  'booking_confirmed',
  // To the provider, when a returning client is confirmed without her.
  'booking_instant',
  // To the client, when the provider enters a visit for her.
  'booking_entered',
  'booking_amended',
  'booking_declined',
  'booking_cancelled',
  'booking_completed',
  'booking_no_show',
  // The no-show is taken back while the visit can still go ahead.
  'booking_resumed',
  'booking_moved',
  'move_proposed',
  'move_declined',
  'move_withdrawn',
  // To whoever proposed a time that has since been taken or closed, or has passed.
  'move_dropped',
  // To the provider, with a reminder, when her proposal has had no answer.
  'move_unanswered',
  'attendance_confirmed',
  'reminder_h24',
  'reminder_h2',
  'no_show_disputed',
  'counted_as_attended',
  'dispute_dismissed',
  'no_show_lifted',
  'review_received',
  'review_replied',
  'application_approved',
  'application_rejected',
  'account_suspended',
  'account_reinstated',
  'slot_freed',
  'style_due',
  'message_received',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
