import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { text } from '../primitives';
import { BookingRules, Handle, OwnProvider, ProfileDraft, ProviderProfile } from './schemas';

const own = { access: 'provider', output: OwnProvider } as const;

export const providersEndpoints = {
  getProvider: {
    method: 'GET',
    path: '/providers/:id',
    summary: 'A provider’s public profile, by her id or her handle',
    access: 'anyone',
    input: v.object({ id: v.pipe(text(1, 100), v.toLowerCase()) }),
    output: ProviderProfile,
    reads: ['provider', 'me', 'services', 'portfolio', 'reviews', 'availability'],
  },
  getOwnProvider: {
    ...own,
    method: 'GET',
    path: '/me/provider',
    summary: 'The caller’s profile, application and booking rules',
    reads: ['provider', 'me', 'services', 'portfolio', 'availability'],
  },
  saveProvider: {
    ...own,
    method: 'PUT',
    path: '/me/provider',
    summary: 'Save the profile. The first save files the application',
    input: ProfileDraft,
    changes: ['provider', 'me', 'availability'],
  },
  applyAgain: {
    ...own,
    method: 'POST',
    path: '/me/provider/application',
    summary: 'Put a rejected application back in the queue',
    changes: ['provider', 'me'],
  },
  saveHandle: {
    ...own,
    method: 'PUT',
    path: '/me/provider/handle',
    summary: 'Choose the end of the readable link',
    input: v.object({ handle: Handle }),
    changes: ['provider'],
  },
  saveRules: {
    ...own,
    method: 'PUT',
    path: '/me/rules',
    summary: 'Change booking rules. One left out keeps its value',
    input: v.partial(BookingRules),
    changes: ['provider', 'availability'],
  },
} as const satisfies EndpointTable;
