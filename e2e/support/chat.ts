import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Person, Provider } from '../../server/test/people';
import type { Factory } from './factory';

interface Conversation {
  client: Person;
  stylist: Provider;
  threadId: string;
  path: string;
  say: (sender: Person, text: string) => Promise<unknown>;
  /** What the server holds, oldest first. */
  texts: () => Promise<string[]>;
}

/** A thread in which the client has said "Hello". */
export async function conversation(make: Factory): Promise<Conversation> {
  const [client, stylist] = await Promise.all([make.client(), make.stylist()]);
  const { id: threadId } = await client.openThread({ userId: stylist.id });
  const say = (sender: Person, text: string) =>
    sender.sendMessage({ threadId, id: randomUUID(), text });
  await say(client, 'Hello');
  const texts = async () =>
    (await stylist.listMessages({ threadId })).items.map(({ text }) => text).reverse();
  return { client, stylist, threadId, path: `/messages/${threadId}`, say, texts };
}

export async function write(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Your message' })).toBeFocused();
}

export async function attachPicture(page: Page, buffer: Buffer): Promise<void> {
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await opening).setFiles({ name: 'hair.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove the photo' }).waitFor();
}

export const bubble = (page: Page, text: string): Locator =>
  page.getByRole('log').getByRole('group').filter({ hasText: text });

/** The clock, a tick or the warning on one's own message. */
export const mark = (page: Page, text: string, name: string): Locator =>
  bubble(page, text).getByRole('img', { name, exact: true });
