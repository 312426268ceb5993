import type { Status } from '@tresse/contract/bookings/lifecycle';
import { describeServices } from '@tresse/contract/bookings/visit-name';
import type { CalendarEvent } from '@tresse/contract/calendar/schemas';
import ical, { ICalEventStatus, type ICalCalendar } from 'ical-generator';

import type { Answer, Download } from '../../platform/http/route';
import { translator } from '../../platform/i18n/translator';
import type { Call, Caller, Scope } from '../../platform/scope';
import type { ShownBooking } from '../bookings/present';
import { findBooking } from '../bookings/queries';
import french from './locales/fr.json';

const inLanguage = translator(french);

const EVENT_STATUS: Record<Status, ICalEventStatus> = {
  requested: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  completed: ICalEventStatus.CONFIRMED,
  no_show: ICalEventStatus.CANCELLED,
  declined: ICalEventStatus.CANCELLED,
  cancelled_client: ICalEventStatus.CANCELLED,
  cancelled_provider: ICalEventStatus.CANCELLED,
};

export async function downloadBookingEvent(call: Call, { id }: { id: string }): Promise<Download> {
  const calendar = calendarOf(call, call.caller, [await findBooking(call, id)]);
  return { body: calendar.toString(), filename: 'tresse.ics' };
}

export async function getBookingEvent(
  call: Call,
  { id }: { id: string },
): Promise<Answer<CalendarEvent>> {
  return eventOf(call, call.caller, await findBooking(call, id));
}

type Reader = Pick<Caller, 'role' | 'language'>;

export function calendarOf(scope: Scope, reader: Reader, bookings: ShownBooking[]): ICalCalendar {
  const calendar = ical({
    prodId: { company: 'Tresse', product: 'Tresse', language: reader.language.toUpperCase() },
  });
  for (const booking of bookings) {
    const { title, startAt, endAt, location, notes, url } = eventOf(scope, reader, booking);
    calendar.createEvent({
      id: `${booking.id}@tresse`,
      sequence: booking.revision,
      stamp: scope.now,
      status: EVENT_STATUS[booking.status],
      start: startAt,
      end: endAt,
      summary: title,
      location,
      description: notes,
      url,
    });
  }
  return calendar;
}

/** Calendars are copied to other companies' servers, so a home's street and the note stay out. */
function eventOf({ config }: Scope, reader: Reader, booking: ShownBooking) {
  const i18n = inLanguage(reader.language);
  const service = describeServices(booking);
  const name =
    reader.role === 'provider'
      ? (booking.clientName ?? i18n._('Former client'))
      : (booking.providerName ?? i18n._('Former stylist'));
  const url = `${config.publicUrl}/bookings/${booking.id}`;
  const isAtSalon = booking.place === 'salon';
  return {
    title:
      booking.status === 'requested'
        ? i18n._('Request: {service} · {name}', { service, name })
        : `${service} · ${name}`,
    startAt: booking.startAt,
    endAt: booking.endAt,
    location: isAtSalon && booking.salonIsPublic ? booking.addressText : booking.town,
    notes: isAtSalon
      ? i18n._('Address and details: {url}', { url })
      : i18n._('Home visit. Address and details: {url}', { url }),
    url,
  };
}
