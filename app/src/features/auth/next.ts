import type { Me } from '@tresse/contract/accounts/schemas';
import { AppPath } from '@tresse/contract/auth/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { homeOf } from '@/features/navigation/home';

/** Anyone can write a link, so `next` is followed only within the app. */
export const safeNext = (next: unknown): string | undefined =>
  v.is(AppPath, next) && !/^\/(sign-in|setup)/.test(next) ? next : undefined;

export const isBooking = (next: string | undefined): boolean => next?.startsWith('/book/') ?? false;

export const useNext = (): string | undefined => safeNext(useLocalSearchParams().next);

/** Leaves sign-in or set-up, for the screen that asked for it if that is still underneath. */
export function moveOn(me: Me, next: string | undefined): void {
  if (me.role) router.dismissTo(next && next !== '/' ? next : homeOf(me));
  else router.replace({ pathname: '/setup', params: next ? { next } : {} });
}
