import { DAY, SECOND } from '@tresse/contract/durations';
import type { Endpoint } from '@tresse/contract/endpoint';
import * as v from 'valibot';

import { currentTime } from '../clock';
import { type Owner, readPersonal, writePersonal } from '../store/personal-storage';

const NAME = 'answers';
const MAX_AGE = 30 * DAY;
/** In characters. Two budgets, so that browsing stylists never pushes out one's appointments. */
const BUDGETS = { public: 250_000, personal: 450_000 };
/** Free times would mislead, a feed's address is a secret, and the rest is of no use offline. */
const NEVER_KEPT = /^\/(auth|health|places)|\/(slots|calendar-feed)$/;
/** Scrolling far back in one conversation would push out everything else. */
const OLDER_MESSAGES = /\/messages\?before=/;

const Answer = v.object({
  url: v.string(),
  json: v.string(),
  at: v.number(),
  kind: v.picklist(['public', 'personal']),
});
type Answer = v.InferOutput<typeof Answer>;

let owner: Owner = null;
/** Newest first. */
let answers: Answer[] = [];
let saveTimer: ReturnType<typeof setTimeout> | undefined;

function save() {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  writePersonal(NAME, owner, answers).catch(console.warn);
}

export async function loadAnswers(of: Owner): Promise<void> {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  const saved = (await readPersonal(NAME, of, v.array(Answer))) ?? [];
  owner = of;
  answers = saved.filter(({ at }) => currentTime() - at < MAX_AGE);
}

/** Erases everything, and keeps what follows for the next person. */
export function handOverAnswers(to: Owner): void {
  owner = to;
  answers = [];
  save();
}

export const lastAnswer = (url: string): string | undefined =>
  answers.find((answer) => answer.url === url)?.json;

export function forgetAnswer(url: string): void {
  if (lastAnswer(url) === undefined) return;
  answers = answers.filter((answer) => answer.url !== url);
  save();
}

export function keepAnswer({ method, path, access }: Endpoint, url: string, json: string): void {
  if (method !== 'GET' || access === 'curator' || NEVER_KEPT.test(path)) return;
  if (OLDER_MESSAGES.test(url)) return;
  const kind = access === 'anyone' ? 'public' : 'personal';
  const others = answers.filter((answer) => answer.url !== url);
  const fresh: Answer[] =
    json.length > BUDGETS[kind] ? [] : [{ url, json, kind, at: currentTime() }];

  const left = { ...BUDGETS };
  answers = [...fresh, ...others].filter(
    (answer) => (left[answer.kind] -= answer.json.length) >= 0,
  );
  saveTimer ??= setTimeout(save, SECOND / 2);
}
