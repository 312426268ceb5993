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

/** Digits and the punctuation among them, up to a word such as “2e” or “18h”. */
const DIGITS =
  /(?:\+[^\p{L}\p{Nd}]{0,3})?\p{Nd}(?:(?!(?: -|,)?\s\d\d?[eèhEÈH])[^\p{L}\p{Nd}:;#~&+]{0,5}\p{Nd})*/gu;
/** These are also found inside a number, so they part two only with nine digits on each side. */
const BETWEEN_NUMBERS = /(?:[/,]| - )(?<=(?:\d\D{0,2}){9}\D{0,3})(?=\D{0,3}\d(?:\D{0,2}\d){8})/;
/** A bracket this late holds a remark, not an area code. */
const REMARK = /\((?<=(?:\d\D{0,2}){7}.)/;
const DATE = /(?<!\d[/.-]?)\d\d?[/.-]\d\d?[/.-](?:19|20)\d\d(?![/.-]?\d)/g;
const EMPTY_WORDS = /\b(?:t[eé]l(?:[eé]phone)?|port(?:able)?|mob(?:ile)?|ou|or|et|and)\b/gi;

/** The numbers in a text, and whether it says more than they do, such as “(her mother’s)”. */
export function findPhones(
  written: string,
  countryCode: string,
): { phones: string[]; saysMore: boolean } {
  const text = written.normalize('NFKC').replace(DATE, 'date');
  const readings = (text.match(DIGITS) ?? [])
    .flatMap((digits) => digits.split(BETWEEN_NUMBERS))
    .flatMap((digits) => digits.split(REMARK))
    .flatMap((number) => readOneOrTwo(number, countryCode));
  return {
    phones: readings.filter((phone) => phone !== null),
    saysMore: readings.includes(null) || /\p{L}/u.test(text.replace(EMPTY_WORDS, '')),
  };
}

/** Two numbers with only a space or a dash between them are told apart by having the same length. */
function readOneOrTwo(written: string, countryCode: string): (string | null)[] {
  const whole = readPhone(written, countryCode);
  const half = written.replace(/\D/g, '').length / 2;
  if (whole || half < 8 || !Number.isInteger(half)) return [whole];
  const [, ...halves] = new RegExp(`^((?:\\D*\\d){${half}})\\D(.+)$`).exec(written) ?? [];
  const phones = halves.map((number) => readPhone(number, countryCode));
  return phones[0] && phones[1] ? phones : [null];
}

/** The E.164 form of a number as someone in that country writes it, or null if it is none. */
function readPhone(written: string, countryCode: string): string | null {
  const dialled = written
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
  // New ranges are opened faster than the library learns them. A zero that it kept hides a missing digit.
  const isPlausible = asWritten?.isPossible() && !asWritten.nationalNumber.startsWith('0');
  return (valid ?? (isPlausible ? asWritten : undefined))?.number ?? null;
}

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
