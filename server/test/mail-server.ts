import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, for a server's `SMTP_URL`. */
export class MailServer {
  /** The reply to every recipient while set, such as 451 or 550. */
  refuseWith?: number;

  readonly #received: { recipients: string[]; mail: ParsedMail }[] = [];
  readonly #server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) =>
      done(
        this.refuseWith
          ? Object.assign(new Error('Refused'), { responseCode: this.refuseWith })
          : null,
      ),
    onData: (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        this.#received.push({ recipients, mail });
        done();
      }, done);
    },
  });

  async start(): Promise<string> {
    const listening = this.#server.listen(0, '127.0.0.1');
    await once(listening, 'listening');
    return `smtp://127.0.0.1:${(listening.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.#server.close(resolve));
  }

  /** The code in the last mail to this address. */
  codeFor(address: string): string {
    return /\b\d{6}\b/.exec(this.mailsTo(address).at(-1)?.text ?? '')?.[0] ?? '';
  }

  mailsTo(address: string): ParsedMail[] {
    return this.#received
      .filter(({ recipients }) => recipients.includes(address))
      .map(({ mail }) => mail);
  }
}
