import { randomUUID } from 'node:crypto';

import type { Booking } from '@tresse/contract/bookings/schemas';
import { DAY, HOUR, MINUTE } from '@tresse/contract/durations';

import { Refused, type Api } from '../../server/test/api-client';
import type { Person, Provider } from '../../server/test/people';
import { quarterAt, type Deployment } from './deployment';
import { Ledger, overlap, spanOf, type Span } from './ledger';
import { Tally, type Dice } from './run';

/** A time that someone asked for and did not get. */
interface Conflict {
  code: string;
  providerId: string;
  bookingId: string;
  wanted: Span;
  call: Span;
}

/** Races and the rules allow these. Any other refusal is a fault. */
const EXPECTED = ['not_possible', 'too_many_requests_waiting', 'already_reviewed'];
const CONFLICTS = ['slot_taken', 'slot_unavailable'];

/** Clients and stylists who act at random, each call on any process, and remember every answer. */
export class Crowd {
  readonly ledger = new Ledger();
  readonly outcomes = new Tally();
  readonly faults: string[] = [];
  /** The stars of each review that was acknowledged, by stylist and booking. */
  readonly stars = new Map<string, Map<string, number>>();

  private readonly busy = new Set<string>();
  private readonly conflicts: Conflict[] = [];
  private readonly absences: { stylist: Provider; id: string; span: Span; kept: Span }[] = [];
  private readonly known = new Map<string, { client: Person; booking: Booking }>();

  constructor(
    private readonly site: Deployment,
    private readonly stylists: Provider[],
  ) {}

  async act(client: Person, dice: Dice): Promise<void> {
    const roll = dice.below(100);
    if (roll < 4) return this.editTimeOff(dice);
    // Most calls go to a booking that is at rest. The others are free to collide.
    const mayCollide = dice.below(4) === 0;
    const open = [...this.known.values()].filter(
      ({ booking }) =>
        (mayCollide || !this.busy.has(booking.id)) && this.stepsFor(booking).length > 0,
    );
    if (roll < 35 || open.length === 0) return this.request(client, dice);
    const { client: owner, booking } = dice.pick(open);
    this.busy.add(booking.id);
    return this.step(owner, booking, dice).finally(() => this.busy.delete(booking.id));
  }

  /** The refusals that no booking and no time off accounts for. */
  falseConflicts(): Conflict[] {
    return this.conflicts.filter(({ code, providerId, bookingId, wanted, call }) =>
      code === 'slot_taken'
        ? !this.ledger.explains(providerId, bookingId, wanted, call)
        : !this.absences.some(
            ({ stylist, span, kept }) =>
              stylist.id === providerId && overlap(span, wanted) && overlap(kept, call),
          ),
    );
  }

  private request(client: Person, dice: Dice): Promise<void> {
    const { id: providerId, service } = dice.pick(this.stylists);
    const [id, startAt] = [randomUUID(), this.someStart(dice)];
    const send = () =>
      this.via(client, dice).requestBooking({ id, serviceId: service.id, startAt, place: 'salon' });
    return this.attempt('request', client, send, {
      providerId,
      bookingId: id,
      wanted: lasting(startAt, service.durationMin),
    });
  }

  private stepsFor({ status, proposal, startAt, endAt, reviewed }: Booking) {
    const now = this.site.now();
    if (status === 'requested') return ['accept', 'accept', 'accept', 'decline', 'cancel'] as const;
    if (status === 'completed') return reviewed ? [] : (['review', 'review', 'correct'] as const);
    if (status !== 'confirmed') return [];
    if (Date.parse(endAt) < now) return ['complete', 'complete', 'complete', 'no-show'] as const;
    if (Date.parse(startAt) < now + 3 * HOUR) return [];
    if (proposal && Date.parse(proposal.startAt) > now + 3 * HOUR) return ['accept-move'] as const;
    return ['move', 'move', 'move', 'cancel', 'call-off'] as const;
  }

  private step(client: Person, booking: Booking, dice: Dice): Promise<void> {
    const { id, providerId, proposal, durationMin } = booking;
    const stylist = this.stylists.find((candidate) => candidate.id === providerId) as Provider;
    const [her, pro] = [this.via(client, dice), this.via(stylist, dice)];
    const name = dice.pick<ReturnType<Crowd['stepsFor']>[number]>(this.stepsFor(booking));
    const startAt = name === 'accept-move' && proposal ? proposal.startAt : this.someStart(dice);
    const paidCents = 100 * dice.below(200);

    const review = async () => {
      const { stars } = await her.reviewBooking({ id, stars: 1 + dice.below(5) });
      this.stars.set(providerId, (this.stars.get(providerId) ?? new Map()).set(id, stars));
      return { ...booking, reviewed: true };
    };
    const steps = {
      accept: () => pro.acceptBooking({ id }),
      decline: () => pro.declineBooking({ id, reason: 'Fully booked' }),
      cancel: () => her.cancelBooking({ id }),
      'call-off': () => pro.cancelBooking({ id }),
      move: () => (dice.below(2) ? her : pro).moveBooking({ id, startAt }),
      'accept-move': () => (proposal?.by === 'client' ? pro : her).acceptMove({ id, startAt }),
      complete: () => pro.completeBooking({ id, paidCents }),
      'no-show': () => pro.markNoShow({ id }),
      correct: () => pro.correctAmount({ id, paidCents }),
      review,
    };
    const wanted = lasting(startAt, durationMin);
    return this.attempt(name, client, steps[name], { providerId, bookingId: id, wanted });
  }

  private async attempt(
    name: string,
    client: Person,
    send: () => Promise<Booking>,
    asked: Omit<Conflict, 'code' | 'call'>,
  ): Promise<void> {
    const from = this.site.now();
    const call = (): Span => ({ from, until: this.site.now() + 1 });
    try {
      const booking = await send();
      this.ledger.saw(booking, call());
      this.known.set(booking.id, { client, booking });
      this.outcomes.add(name);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      this.outcomes.add(error.code);
      if (CONFLICTS.includes(error.code)) {
        this.conflicts.push({ ...asked, code: error.code, call: call() });
      } else if (!EXPECTED.includes(error.code)) this.faults.push(`${name}: ${error.message}`);
      if (name === 'request') return;

      // As the app would, she looks again at what has become of it, and gives up on that move.
      const booking = await client.getBooking({ id: asked.bookingId });
      this.known.set(booking.id, { client, booking: { ...booking, proposal: null } });
    }
  }

  private async editTimeOff(dice: Dice): Promise<void> {
    const from = this.site.now();
    const standing = this.absences.filter(({ id }) => id !== '');
    if (standing.length > 0 && dice.below(5) < 2) {
      const absence = dice.pick(standing);
      const { id } = absence;
      absence.id = '';
      await this.via(absence.stylist, dice).removeTimeOff({ id });
      absence.kept.until = this.site.now() + 1;
    } else {
      const stylist = dice.pick(this.stylists);
      const startAt = this.someStart(dice);
      const endAt = new Date(Date.parse(startAt) + HOUR).toISOString();
      const added = await this.via(stylist, dice).addTimeOff({ startAt, endAt });
      const kept = { from, until: Infinity };
      this.absences.push({ stylist, id: added.id, span: spanOf(added), kept });
    }
    this.outcomes.add('time-off');
  }

  /** Past her notice and within her hours, so only a booking or time off can be in the way. */
  private someStart(dice: Dice): string {
    return quarterAt(this.site.now() + 3 * HOUR + dice.below(2 * DAY));
  }

  private via(person: Person, dice: Dice): Api {
    return this.site.as(person, dice.below(this.site.processes.length));
  }
}

const lasting = (startAt: string, minutes: number): Span => ({
  from: Date.parse(startAt),
  until: Date.parse(startAt) + minutes * MINUTE,
});
