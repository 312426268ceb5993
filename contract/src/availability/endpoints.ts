import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { ById } from '../primitives';
import {
  Clash,
  ExtraHours,
  ExtraHoursDraft,
  OwnHours,
  NewTimeOff,
  Slots,
  SlotSearch,
  TimeOff,
  TimeOffChange,
  WeeklyHours,
} from './schemas';

const write = { access: 'provider', changes: ['availability'] } as const;
const clashes = v.array(Clash);
const TimeOffWithClashes = v.object({ ...TimeOff.entries, clashes });

export const availabilityEndpoints = {
  getSlots: {
    method: 'GET',
    path: '/providers/:id/slots',
    summary: 'The free starts for a service, by the provider’s dates',
    access: 'anyone',
    input: SlotSearch,
    output: Slots,
    reads: ['availability', 'services'],
  },
  getHours: {
    method: 'GET',
    path: '/me/hours',
    summary: 'The caller’s weekly and extra hours',
    access: 'provider',
    output: OwnHours,
    reads: ['availability'],
  },
  saveHours: {
    ...write,
    method: 'PUT',
    path: '/me/hours',
    summary: 'Replace the weekly hours. No booking is cancelled',
    input: WeeklyHours,
    output: v.object({ ...OwnHours.entries, clashes }),
  },
  addExtraHours: {
    ...write,
    method: 'POST',
    path: '/me/extra-hours',
    summary: 'Open for longer on one date',
    input: ExtraHoursDraft,
    output: ExtraHours,
  },
  removeExtraHours: {
    ...write,
    method: 'DELETE',
    path: '/me/extra-hours/:id',
    summary: 'Withdraw extra hours. No booking is cancelled',
    input: ById,
    output: v.object({ clashes }),
  },
  listTimeOff: {
    method: 'GET',
    path: '/me/unavailability',
    summary: 'All time off that is not over, soonest first',
    access: 'provider',
    output: v.object({ items: v.array(TimeOffWithClashes) }),
    reads: ['availability', 'bookings'],
  },
  addTimeOff: {
    ...write,
    method: 'POST',
    path: '/me/unavailability',
    summary:
      'Take time off, by range or by whole days. No booking is cancelled. Sent again with its `chosenId`, it replaces that period',
    input: NewTimeOff,
    output: TimeOffWithClashes,
  },
  changeTimeOff: {
    ...write,
    method: 'PUT',
    path: '/me/unavailability/:id',
    summary: 'Replace the period and note of time off. No booking is cancelled',
    input: TimeOffChange,
    output: TimeOffWithClashes,
  },
  removeTimeOff: {
    ...write,
    method: 'DELETE',
    path: '/me/unavailability/:id',
    summary: 'Remove time off',
    input: ById,
  },
} as const satisfies EndpointTable;
