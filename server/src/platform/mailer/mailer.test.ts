import { afterAll, expect, test } from 'vitest';

import { MailServer } from '../../../test/mail-server';
import type { Db } from '../scope';
import type { Mail } from './mail';
import { smtpMailer } from './mailer';

const mailServer = new MailServer();
const mailer = smtpMailer(await mailServer.start(), 'Tresse <hello@tresse.example>');
afterAll(() => mailServer.stop());

const send = (mail: Partial<Mail> & Pick<Mail, 'to'>) =>
  mailer.send(
    { db: {} as Db, now: new Date('2027-03-01T09:00Z') },
    { language: 'fr', subject: 'Votre code', paragraphs: [], ...mail },
  );

test('sends the same content as text and as HTML', async () => {
  const url = 'https://tresse.example/sign-in/link#token=a&next=/';
  await send({
    to: 'awa@example.com',
    subject: 'Voilà votre code',
    code: '123456',
    actions: [{ label: 'Se connecter', url }],
  });

  const [mail] = mailServer.mailsTo('awa@example.com');
  expect(mail?.subject).toBe('Voilà votre code');
  expect(mail?.from?.value).toEqual([{ name: 'Tresse', address: 'hello@tresse.example' }]);
  expect(mail?.text).toContain(`123456\n\nSe connecter\n${url}`);
  expect(mail?.html).toContain('>123456<');
  expect(mail?.html).toContain(`href="${url.replace('&', '&amp;')}"`);
});

test('what people typed stays text, in the headers too', async () => {
  const typed = '<b>"Awa"</b>\r\nBcc: other@example.com';
  await send({
    to: 'binta@example.com',
    subject: typed,
    paragraphs: [typed],
    facts: [{ label: typed, value: typed }],
    actions: [{ label: typed, url: 'https://tresse.example/' }],
    footnote: typed,
  });

  const [mail] = mailServer.mailsTo('binta@example.com');
  expect(mail?.headers.has('bcc')).toBe(false);
  expect(mailServer.mailsTo('other@example.com')).toEqual([]);
  expect(mail?.html).not.toContain('<b>');
  expect(mail?.html).toContain('&lt;b&gt;&quot;Awa&quot;&lt;/b&gt;<br>Bcc');
});

test('rejects when the mail server refuses', async () => {
  mailServer.refuseWith = 451;
  await expect(send({ to: 'coumba@example.com' })).rejects.toMatchObject({ responseCode: 451 });
});
