// The browser holds the session in an HttpOnly cookie, which no script can read.

export const USES_COOKIE = true;

export const authHeaders = (): Record<string, string> => ({});

export const loadToken = (): Promise<void> => Promise.resolve();

export const keepToken = (): Promise<void> => Promise.resolve();
