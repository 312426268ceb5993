import { sql, type RawBuilder } from 'kysely';

/**
 * What a booking has brought in, or null unless it is completed. A confirmed visit past its deadline
 * counts at its booked price, whether or not the job that completes it has run.
 */
export function earnedCents(now: Date): RawBuilder<number | null> {
  return sql`coalesce(
    bookings.paid_cents,
    case when bookings.status = 'confirmed' and bookings.deadline_at <= ${now} then bookings.price_cents end
  )`;
}
