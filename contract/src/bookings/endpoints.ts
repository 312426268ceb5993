import * as v from 'valibot';

import { Slots } from '../availability/schemas';
import type { EndpointTable } from '../endpoint';
import { ById, Id, Instant, pageOf } from '../primitives';
import {
  Amendment,
  Amount,
  Booking,
  BookingDetail,
  BookingEntry,
  BookingRequest,
  BookingSearch,
  Reason,
} from './schemas';

const write = {
  method: 'POST',
  output: Booking,
  changes: ['bookings', 'availability', 'notifications'],
} as const;

export const bookingsEndpoints = {
  requestBooking: {
    ...write,
    path: '/bookings',
    summary: 'Ask for a free slot',
    access: 'client',
    input: BookingRequest,
  },
  enterBooking: {
    ...write,
    path: '/me/bookings',
    summary: 'Enter a visit for someone in the client book',
    access: 'provider',
    input: BookingEntry,
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    summary: 'The caller’s bookings',
    access: 'member',
    input: BookingSearch,
    output: pageOf(Booking),
    reads: ['bookings'],
  },
  getBooking: {
    method: 'GET',
    path: '/bookings/:id',
    summary: 'One booking, with its history',
    access: 'member',
    input: ById,
    output: BookingDetail,
    reads: ['bookings', 'availability'],
  },
  acceptBooking: {
    ...write,
    path: '/bookings/:id/accept',
    summary: 'Accept a request',
    access: 'provider',
    input: ById,
  },
  declineBooking: {
    ...write,
    path: '/bookings/:id/decline',
    summary: 'Decline a request',
    access: 'provider',
    input: v.object({ id: Id, reason: Reason }),
  },
  cancelBooking: {
    ...write,
    path: '/bookings/:id/cancel',
    summary: 'Withdraw a request or cancel a visit',
    access: 'member',
    input: v.object({ id: Id, reason: v.optional(Reason) }),
  },
  completeBooking: {
    ...write,
    path: '/bookings/:id/complete',
    summary: 'Mark a visit as done, with what was paid if it differs',
    access: 'provider',
    input: v.object({ id: Id, paidCents: v.optional(Amount) }),
  },
  markNoShow: {
    ...write,
    path: '/bookings/:id/no-show',
    summary: 'Say that the client was not there',
    access: 'provider',
    input: ById,
  },
  retractNoShow: {
    ...write,
    path: '/bookings/:id/retract-no-show',
    summary: 'Count a visit as attended after marking it a no-show by mistake',
    access: 'provider',
    input: ById,
  },
  amendBooking: {
    ...write,
    path: '/bookings/:id/amend',
    summary: 'Change the details of a visit that she entered',
    access: 'provider',
    input: Amendment,
  },
  endBookingEarly: {
    ...write,
    path: '/bookings/:id/end-early',
    summary: 'End a visit that is under way at the last quarter hour, which frees the rest',
    access: 'provider',
    input: ById,
  },
  correctAmount: {
    ...write,
    path: '/bookings/:id/correct-amount',
    summary: 'Correct what was paid',
    access: 'provider',
    input: v.object({ id: Id, paidCents: Amount }),
  },
  confirmAttendance: {
    ...write,
    path: '/bookings/:id/confirm-attendance',
    summary: 'Answer yes to “Still on?”',
    access: 'client',
    input: ById,
  },
  listMoveSlots: {
    method: 'GET',
    path: '/bookings/:id/slots',
    summary: 'The free starts that a booking could move to',
    access: 'member',
    input: ById,
    output: Slots,
    reads: ['availability'],
  },
  moveBooking: {
    ...write,
    path: '/bookings/:id/move',
    summary: 'Propose a new time, or move at once a visit whose client has no account',
    access: 'member',
    input: v.object({ id: Id, startAt: Instant }),
  },
  acceptMove: {
    ...write,
    path: '/bookings/:id/accept-move',
    summary: 'Accept the proposed time, named so that a newer proposal is never accepted unseen',
    access: 'member',
    input: v.object({ id: Id, startAt: Instant }),
  },
  declineMove: {
    ...write,
    path: '/bookings/:id/decline-move',
    summary: 'Keep the original time',
    access: 'member',
    input: ById,
  },
  withdrawMove: {
    ...write,
    path: '/bookings/:id/withdraw-move',
    summary: 'Take back one’s own proposal',
    access: 'member',
    input: ById,
  },
} as const satisfies EndpointTable;
