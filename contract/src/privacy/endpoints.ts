import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';

const CONFIRMATION_WORDS = ['DELETE', 'SUPPRIMER'];

export const isConfirmationWord = (typed: string): boolean =>
  CONFIRMATION_WORDS.includes(typed.trim().toUpperCase());

export const privacyEndpoints = {
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account for good. `confirm` is DELETE or SUPPRIMER',
    access: 'signedIn',
    whileSuspended: true,
    input: v.object({ confirm: v.pipe(v.string(), v.check(isConfirmationWord)) }),
  },
  downloadMyData: {
    method: 'GET',
    path: '/me/data.zip',
    summary: 'Everything held about the caller, photos included',
    access: 'signedIn',
    download: 'application/zip',
  },
} as const satisfies EndpointTable;
