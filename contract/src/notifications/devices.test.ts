import * as v from 'valibot';
import { expect, test } from 'vitest';

import { Device } from './devices';

const keys = { p256dh: `B${'a'.repeat(86)}`, auth: 'a'.repeat(22) };
const accepts = (token: string): boolean => v.is(Device, { platform: 'web', token, keys });

test.each([
  'https://fcm.googleapis.com/fcm/send/dX9:APA91b-x_y',
  'https://updates.push.services.mozilla.com/wpush/v2/gAAAAAB',
  'https://web.push.apple.com/QGuQyavXutnMH',
  'https://wns2-par02p.notify.windows.com/w/?token=BQYAAAB%2b',
])('accepts the push service at %s', (endpoint) => {
  expect(accepts(endpoint)).toBe(true);
});

test.each([
  'https://push.example/a',
  'http://fcm.googleapis.com/wp/a',
  'https://fcm.googleapis.com:8443/wp/a',
  'https://fcm.googleapis.com.push.example/wp/a',
  'https://fcm.googleapis.com@push.example/wp/a',
  'https://push.example/.push.apple.com/a',
  'https://push.example\\.push.apple.com/a',
  'https://fcm.googleapis.com/wp/a\nb',
])('refuses %j', (endpoint) => {
  expect(accepts(endpoint)).toBe(false);
});

test('a token must be of its platform’s kind', () => {
  const token = 'ExponentPushToken[xxxxxxxxxxxxxxxxxxxxxx]';
  expect(v.is(Device, { platform: 'ios', token })).toBe(true);
  expect(v.is(Device, { platform: 'web', token, keys })).toBe(false);
  expect(v.is(Device, { platform: 'ios', token: 'https://fcm.googleapis.com/wp/a' })).toBe(false);
  expect(v.is(Device, { platform: 'web', token: 'https://fcm.googleapis.com/wp/a' })).toBe(false);
});
