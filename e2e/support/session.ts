import type { BrowserContext } from '@playwright/test';
import { API_PREFIX } from '@tresse/contract/endpoint';

import { SESSION_COOKIE } from '../../server/src/platform/http/credentials';

/** Gives a browser the cookie that signing in would have given it. */
export function signIn(context: BrowserContext, serverUrl: string, token: string): Promise<void> {
  const domain = new URL(serverUrl).hostname;
  return context.addCookies([
    { name: SESSION_COOKIE, value: token, domain, path: API_PREFIX, httpOnly: true },
  ]);
}
