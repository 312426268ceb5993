import { generateVAPIDKeys, type VapidKeys } from 'web-push';

import { sharedKey } from '../../platform/keys';
import type { VapidDetails } from '../../platform/notifier/web-push';
import type { Scope } from '../../platform/scope';

export async function vapidDetails(scope: Scope): Promise<VapidDetails> {
  const keys = await sharedKey(scope, 'web-push', () => JSON.stringify(generateVAPIDKeys()));
  const { publicUrl, operator } = scope.config;
  return {
    // Whom a push service would contact. It must be an https or a mailto address.
    subject: operator.email ? `mailto:${operator.email}` : publicUrl.replace(/^http:/, 'https:'),
    ...(JSON.parse(keys) as VapidKeys),
  };
}

export async function getWebPushKey(scope: Scope): Promise<{ publicKey: string }> {
  const { publicKey } = await vapidDetails(scope);
  return { publicKey };
}
