import { MINUTE } from '@tresse/contract/durations';
import { formatPrice } from '@tresse/contract/money/prices';
import { formatDateTime, formatDuration } from '@tresse/contract/time/format';

import type { Translator } from '../../platform/i18n/translator';
import type { Mail } from '../../platform/mailer/mail';
import type { Described } from './queries';
import { asksStillOn, inLanguage, wordingOf } from './wording';
import { dotted } from './words-by-kind';

export function mailOf(row: Described, to: string, publicUrl: string, now: Date): Mail {
  const i18n = inLanguage(row.language);
  const { title, body, quote, path } = wordingOf(row, now);
  const url = publicUrl + path;
  return {
    to,
    language: row.language,
    subject: title,
    paragraphs: [...body.split('\n'), ...(quote ? [i18n._('“{quote}”', { quote })] : [])],
    facts: factsOf(i18n, row),
    // A link only opens a screen, because mail scanners follow links.
    actions: asksStillOn(row, now)
      ? [
          { label: i18n._('Yes, I’ll be there'), url: `${url}?do=confirm` },
          { label: i18n._('Suggest another time'), url: `${url}/move` },
          { label: i18n._('Cancel the appointment'), url: `${url}?do=cancel` },
        ]
      : [{ label: buttonOf(i18n, row), url }],
    footnote: i18n._('To stop these emails, turn notifications off in your account: {url}', {
      url: `${publicUrl}/account`,
    }),
  };
}

function buttonOf(i18n: Translator, { kind, bookingId }: Described): string {
  if (kind === 'booking_completed') return i18n._('Leave a review');
  if (kind === 'slot_freed') return i18n._('See the free times');
  return bookingId ? i18n._('See the appointment') : i18n._('Open Tresse');
}

function factsOf(i18n: Translator, row: Described): Mail['facts'] {
  const { startAt, endAt, timezone, priceCents, currency, language } = row;
  if (!startAt || !endAt || !timezone || priceCents === null || !currency) return [];
  // A place and a price to pay would make a visit that is off look as if it were on.
  if (row.status !== 'requested' && row.status !== 'confirmed') return [];
  const town = row.town ?? '';
  const facts = [
    {
      label:
        row.kind === 'move_proposed' ? i18n._('Current time, until you accept') : i18n._('When'),
      value: i18n._('{start} (local time), for {duration}', {
        start: formatDateTime(startAt, timezone, language, 'full'),
        duration: formatDuration((+endAt - +startAt) / MINUTE),
      }),
    },
    {
      label: i18n._('Where'),
      value:
        row.place === 'client'
          ? dotted(i18n._('Home visit'), town)
          : row.isHost
            ? i18n._('At your place')
            : i18n._('At the stylist’s, {town}', { town }),
    },
    { label: i18n._('Option'), value: row.variantName ?? '' },
    { label: i18n._('Add-ons'), value: (row.addOns ?? []).map(({ name }) => name).join(', ') },
    { label: i18n._('For'), value: row.forName ?? '' },
    ...(row.extras ?? []).map(({ serviceName, variantName }, at) => {
      const name = row.extraForNames?.[at];
      return {
        label: name ? i18n._('Then, for {name}', { name }) : i18n._('Then'),
        value: dotted(serviceName, variantName),
      };
    }),
    { label: i18n._('To pay in person'), value: formatPrice(priceCents, currency, language) },
  ];
  return facts.filter(({ value }) => value !== '');
}
