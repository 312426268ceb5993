import { bookingsEndpoints as endpoints } from '@tresse/contract/bookings/endpoints';
import { HOUR } from '@tresse/contract/durations';

import { route, type Route } from '../../platform/http/route';
import { amendBooking } from './amend';
import { endBookingEarly } from './end-early';
import { enterBooking } from './enter';
import { acceptMove, listMoveSlots, moveBooking } from './move';
import { getBooking, listBookings } from './queries';
import { requestBooking } from './request';
import { retractNoShow } from './retract-no-show';
import {
  acceptBooking,
  cancelBooking,
  completeBooking,
  confirmAttendance,
  correctAmount,
  declineBooking,
  declineMove,
  markNoShow,
  withdrawMove,
} from './transition';

/** For a call that notifies someone else, and could be repeated without end. */
const notifyingLimit = { points: 120, per: HOUR };

export const bookingsRoutes: Route[] = [
  route(endpoints.requestBooking, requestBooking, { limit: notifyingLimit }),
  route(endpoints.enterBooking, enterBooking, { limit: { points: 600, per: HOUR } }),
  route(endpoints.listBookings, listBookings),
  route(endpoints.getBooking, getBooking),
  route(endpoints.acceptBooking, acceptBooking),
  route(endpoints.declineBooking, declineBooking),
  route(endpoints.cancelBooking, cancelBooking),
  route(endpoints.completeBooking, completeBooking),
  route(endpoints.markNoShow, markNoShow),
  route(endpoints.retractNoShow, retractNoShow, { limit: notifyingLimit }),
  route(endpoints.amendBooking, amendBooking, { limit: notifyingLimit }),
  route(endpoints.endBookingEarly, endBookingEarly),
  route(endpoints.correctAmount, correctAmount),
  route(endpoints.confirmAttendance, confirmAttendance),
  route(endpoints.listMoveSlots, listMoveSlots),
  route(endpoints.moveBooking, moveBooking, { limit: notifyingLimit }),
  route(endpoints.acceptMove, acceptMove),
  route(endpoints.declineMove, declineMove),
  route(endpoints.withdrawMove, withdrawMove),
];
