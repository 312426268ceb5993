import * as v from 'valibot';

import type { Scope } from '../../platform/scope';
import { mailOf } from './mail';
import type { Described } from './queries';
import { drain, finish, retry } from './queue';
import { wordingOf } from './wording';

/** Mail servers limit the connections of one sender. */
const AT_ONCE = 5;

/** Only these parts of an SMTP error are logged: its message repeats the address. */
const SmtpFailure = v.fallback(
  v.object({
    code: v.optional(v.string()),
    command: v.optional(v.string()),
    responseCode: v.optional(v.number()),
  }),
  {},
);

export function sendMails(scope: Scope): Promise<void> {
  return drain(scope, { byMail: true, batchSize: AT_ONCE }, async (rows) => {
    const settled = await Promise.all(rows.map((row) => send(scope, row)));
    await finish(
      scope,
      rows.filter((_, index) => settled[index]),
    );
    await retry(
      scope,
      rows.filter((_, index) => !settled[index]),
    );
  });
}

/** False if it is worth another try. */
async function send(scope: Scope, row: Described): Promise<boolean> {
  if (row.email === null || row.pushedTo.length > 0 || !wordingOf(row, scope.now).mailed)
    return true;
  const mail = mailOf(row, row.email, scope.config.publicUrl, scope.now);
  try {
    await scope.mailer.send(scope, mail);
    return true;
  } catch (error) {
    const failure = v.parse(SmtpFailure, error);
    scope.log.warn({ notificationId: row.id, ...failure }, 'a mail was not sent');
    // Only "no such mailbox" is final. A refused password or sender is the operator's to mend.
    return failure.command === 'RCPT TO' && (failure.responseCode ?? 0) >= 550;
  }
}
