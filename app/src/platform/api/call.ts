import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { MINUTE, SECOND } from '@tresse/contract/durations';
import { API_PREFIX, type Endpoint } from '@tresse/contract/endpoint';
import { endpoints } from '@tresse/contract/endpoints';
import * as v from 'valibot';

import { connectionLost } from '../connection/connection-slice';
import { personChanged, type SessionState } from '../session/session-slice';
import { saveFile } from '../sharing/save-file';
import { type CallError, errorOfAnswer, isOutage } from './call-error';
import { forgetAnswer, keepAnswer, lastAnswer } from './last-answers';
import { type Fields, type PreparedRequest, prepareRequest } from './request';

const PATIENCE = 20 * SECOND;
const PATIENCE_FOR_FILES = 10 * MINUTE;

type Outcome<Data> = { data: Data; error?: undefined } | { error: CallError };

async function send<Body>(
  { url, ...request }: PreparedRequest,
  patience: number,
  read: (response: Response) => Promise<Body>,
): Promise<Outcome<Body>> {
  const timeout = new AbortController();
  const timer = setTimeout(() => {
    timeout.abort();
  }, patience);
  try {
    const response = await fetch(url, { ...request, signal: timeout.signal });
    if (response.ok) return { data: await read(response) };
    return { error: errorOfAnswer(response.status, await response.text()) };
  } catch {
    return { error: { code: 'offline' } };
  } finally {
    clearTimeout(timer);
  }
}

function parse({ output }: Endpoint, json: string): Outcome<unknown> {
  if (!output) return { data: null };
  const read = v.safeParse(v.pipe(v.string(), v.parseJson(), output), json);
  return read.success ? { data: read.output } : { error: { code: 'unreadable_answer' } };
}

async function download(endpoint: Endpoint, { filename, ...input }: Fields) {
  const file = await send(prepareRequest(endpoint, input), PATIENCE_FOR_FILES, (response) =>
    response.arrayBuffer(),
  );
  if (file.error) return file;
  await saveFile(file.data, String(filename), endpoint.download ?? '');
  return { data: null };
}

/** Whether a Tresse answers there. It is sent no token. */
export async function answersAt(address: string): Promise<boolean> {
  const { getHealth } = endpoints;
  const request = {
    url: address + API_PREFIX + getHealth.path,
    method: getHealth.method,
    headers: {},
  };
  const answer = await send(request, PATIENCE, (response) => response.text());
  return !answer.error && !parse(getHealth, answer.data).error;
}

export type Call = BaseQueryFn<{ endpoint: Endpoint; input?: Fields }, unknown, CallError>;

/** Asks the server, and during an outage answers a read with what it said last. */
export const call: Call = async ({ endpoint, input }, { dispatch, getState }) => {
  const state = () => getState() as { session: SessionState; connection: { online: boolean } };
  if (endpoint.download) return download(endpoint, input ?? {});

  const request = prepareRequest(endpoint, input);
  const remembered = () => {
    const json = endpoint.method === 'GET' ? lastAnswer(request.url) : undefined;
    const outcome = json === undefined ? undefined : parse(endpoint, json);
    return outcome?.error ? undefined : outcome;
  };
  const atOnce = state().connection.online ? undefined : remembered();
  if (atOnce) return atOnce;

  const asker = state().session.userId ?? null;
  const patience = endpoint.upload ? PATIENCE_FOR_FILES : PATIENCE;
  const answer = await send(request, patience, (response) => response.text());
  const samePerson = asker === (state().session.userId ?? null);

  if (!answer.error) {
    const outcome = parse(endpoint, answer.data);
    if (samePerson && !outcome.error) keepAnswer(endpoint, request.url, answer.data);
    return outcome;
  }
  if (isOutage(answer.error)) {
    dispatch(connectionLost());
    return remembered() ?? answer;
  }
  if (answer.error.code === 'not_found') forgetAnswer(request.url);
  if (answer.error.code === 'signed_out' && samePerson) dispatch(personChanged(null));
  return answer;
};
