import { SECOND } from '@tresse/contract/durations';
import { createTransport } from 'nodemailer';

import type { Db } from '../scope';
import { asHtml, asText } from './layout';
import type { Mail } from './mail';

export interface Mailer {
  /** Rejects unless the mail was accepted. Call it outside a transaction: SMTP can be slow. */
  send: (scope: { db: Db; now: Date }, mail: Mail) => Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: 5 * SECOND,
    connectionTimeout: 5 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 15 * SECOND,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send({ now }, mail) {
      await transport.sendMail({
        from,
        // As an object, the address is one recipient whatever it contains.
        to: { name: '', address: mail.to },
        subject: mail.subject,
        date: now,
        text: asText(mail),
        html: asHtml(mail),
        headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': mail.language },
      });
    },
  };
}

/** Keeps each mail in `dev_outbox`, which no route serves, and prints its `printed` lines. */
export function localMailer(print: (line: string) => void): Mailer {
  return {
    async send({ db, now }, mail) {
      await db
        .insertInto('devOutbox')
        .values({
          recipient: mail.to,
          subject: mail.subject,
          text: asText(mail),
          html: asHtml(mail),
          createdAt: now,
        })
        .execute();
      for (const line of mail.printed ?? []) print(line);
    },
  };
}
