import {
  isSupportedCountry,
  parsePhoneNumberFromString as parsePhone,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';

/**
 * France and its overseas departments dial each other with ten digits, yet each has its own
 * country code: 06 90… is +590 wherever it is written down, and 06 12… is +33.
 */
const OVERSEAS_PREFIXES = [
  ['GP', /^(?:590|69[01]|7090)/],
  ['MQ', /^(?:596|69[67]|7091)/],
  ['GF', /^(?:594|694|7093)/],
  ['RE', /^(?:26[23]|69[23]|7092)/],
  ['YT', /^(?:269|639|7093)/],
] as const;

const SHARING_FRENCH_PLAN = new Set(['FR', 'BL', 'MF', ...OVERSEAS_PREFIXES.map(([code]) => code)]);

/** The E.164 form of a number as someone in that country writes it, or null if it is none. */
export function readPhone(written: string, countryCode: string): string | null {
  const dialled = written
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    // A spreadsheet that took it for a quantity: 612345678,00 or 612,345,678.
    .replace(/(?<=\d{3})[.,]00?$/, '')
    .replace(/(?<=\d),(?=\d{3}\b)/g, '');
  const home = homeOf(countryCode);
  const asWritten = parsePhone(dialled, home);
  const readings = [
    asWritten && overseasReading(asWritten),
    asWritten,
    // A spreadsheet drops the plus, as it does the leading zero.
    /^[1-9][\d\s]{10,}$/.test(dialled) ? parsePhone(`+${dialled}`) : undefined,
  ];
  const valid = readings.find((reading) => reading?.isValid());
  // New ranges are opened faster than the library learns them.
  return (valid ?? (asWritten?.isPossible() ? asWritten : undefined))?.number ?? null;
}

/** Such as “(her mother’s)”, which `readPhone` passes over. A leading “Tel:” or “Port.” says nothing more. */
export const hasWords = (written: string): boolean =>
  /\p{L}/u.test(written.replace(/^\s*(?:t[eé]l(?:[eé]phone)?|port(?:able)?|mob(?:ile)?)\b/i, ''));

function homeOf(countryCode: string): CountryCode | undefined {
  if (SHARING_FRENCH_PLAN.has(countryCode)) return 'FR';
  return isSupportedCountry(countryCode) ? countryCode : undefined;
}

function overseasReading({ countryCallingCode, nationalNumber }: PhoneNumber) {
  if (countryCallingCode !== '33') return undefined;
  return OVERSEAS_PREFIXES.filter(([, prefix]) => prefix.test(nationalNumber))
    .map(([country]) => parsePhone(`0${nationalNumber}`, country))
    .find((reading) => reading?.isValid());
}

/** A stored number as it is dialled from that country. */
export function showPhone(stored: string, countryCode: string): string {
  const phone = parsePhone(stored);
  if (!phone) return stored;
  const national = phone.formatNational();
  return readPhone(national, countryCode) === stored ? national : phone.formatInternational();
}
