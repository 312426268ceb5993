import { endpoints } from '@tresse/contract/endpoints';

import { route, type Route } from '../../platform/http/route';
import { requestCode } from './request-code';
import { signOut } from './sessions';
import { signInToDemo, signInWithCode, signInWithLink } from './sign-in';

export const authRoutes: Route[] = [
  route(endpoints.requestCode, requestCode, { anonymous: true }),
  route(endpoints.signInWithCode, signInWithCode),
  route(endpoints.signInWithLink, signInWithLink),
  route(endpoints.signInToDemo, signInToDemo),
  route(endpoints.getSession, ({ caller }) => Promise.resolve({ userId: caller?.id ?? null })),
  route(endpoints.signOut, signOut),
];
