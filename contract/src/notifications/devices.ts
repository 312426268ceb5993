import * as v from 'valibot';

/** Android lets people silence each channel on its own. */
export type PushChannel = 'bookings' | 'reminders' | 'messages' | 'news';

/** What a tap on a push needs. */
export const PushSubject = v.object({ path: v.string(), notificationId: v.number() });
export type PushSubject = v.InferOutput<typeof PushSubject>;

export interface WebPushPayload extends PushSubject {
  title: string;
  body: string;
  tag: string;
}

/**
 * The server posts to this address, so only the push services of Chrome, Firefox, Safari and Edge
 * are accepted. Matching from the scheme to the first slash leaves no room for a port or a login.
 */
const PUSH_SERVICE =
  /^https:\/\/(?:fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[a-z\d-]+\.push\.apple\.com|[a-z\d-]+\.notify\.windows\.com)\/[!-~]+$/;

const matching = (pattern: RegExp) => v.pipe(v.string(), v.maxLength(2000), v.regex(pattern));

export const Device = v.pipe(
  v.object({
    platform: v.picklist(['ios', 'android', 'web']),
    /** An Expo push token, or for the web a subscription's endpoint. */
    token: v.union([matching(/^Expo(?:nent)?PushToken\[[\w-]{1,200}\]$/), matching(PUSH_SERVICE)]),
    /** For the web only: a P-256 point and a 16-byte secret, in base64url. */
    keys: v.optional(
      v.object({ p256dh: matching(/^B[\w-]{86}=?$/), auth: matching(/^[\w-]{22}(?:==)?$/) }),
    ),
  }),
  v.forward(
    v.check(({ platform, token }) => (platform === 'web') === token.startsWith('https:')),
    ['token'],
  ),
  v.forward(
    v.check(({ platform, keys }) => (platform === 'web') === (keys !== undefined)),
    ['keys'],
  ),
);
export type Device = v.InferOutput<typeof Device>;
