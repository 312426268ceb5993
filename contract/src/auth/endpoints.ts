import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { CodeRequest, CodeSignIn, DemoSignIn, LinkSignIn, Session } from './schemas';

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Mail a sign-in code and link',
    access: 'anyone',
    input: CodeRequest,
  },
  signInWithCode: {
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Exchange a mailed code for a session',
    access: 'anyone',
    input: CodeSignIn,
    output: Session,
  },
  signInWithLink: {
    method: 'POST',
    path: '/auth/link-sessions',
    summary: 'Exchange the token of a mailed link for a session',
    access: 'anyone',
    input: LinkSignIn,
    output: Session,
  },
  signInToDemo: {
    method: 'POST',
    path: '/auth/demo-sessions',
    summary: 'Sign in as a fictional person (not found outside the demo)',
    access: 'anyone',
    input: DemoSignIn,
    output: Session,
  },
  getSession: {
    method: 'GET',
    path: '/auth/session',
    summary: 'Who is signed in, if anyone',
    access: 'anyone',
    output: v.object({ userId: v.nullable(v.string()) }),
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    summary: 'End this session, with its socket and its push device',
    access: 'anyone',
    whileSuspended: true,
  },
} as const satisfies EndpointTable;
