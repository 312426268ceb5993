import * as v from 'valibot';

/** ISO 4217 currencies, each with the ISO 3166 codes of the places that use it. */
const COUNTRIES_BY_CURRENCY = {
  EUR: 'AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM TF VA XK YT',
  USD: 'AS BQ EC FM GU IO MH MP PA PR PW SV TC TL UM US VG VI ZW',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
  XPF: 'NC PF WF',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  GBP: 'FK GB GG GI GS IM JE SH',
  AUD: 'AU CC CX KI NF NR TV',
  NZD: 'CK NU NZ PN TK',
  CHF: 'CH LI',
  DKK: 'DK FO GL',
  NOK: 'NO SJ',
  MAD: 'EH MA',
  ILS: 'IL PS',
} as const;

/** The code of every other currency begins with its country's. */
const NATIONAL_CURRENCIES = `
  AED AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
  CLP CNY COP CRC CUP CVE CZK DJF DOP DZD EGP ERN ETB FJD GEL GHS GMD GNF GTQ GYD HKD HNL HTG HUF
  IDR INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MDL
  MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NPR OMR PEN PGK PHP PKR PLN PYG QAR
  RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD
  TWD TZS UAH UGX UYU UZS VES VND VUV WST YER ZAR ZMW`
  .trim()
  .split(/\s+/);

export const CURRENCIES: readonly string[] = [
  ...Object.keys(COUNTRIES_BY_CURRENCY),
  ...NATIONAL_CURRENCIES,
];
export const Currency = v.picklist(CURRENCIES);

export function currencyOfCountry(countryCode: string): string {
  const shared = Object.entries(COUNTRIES_BY_CURRENCY).find(([, countries]) =>
    countries.split(' ').includes(countryCode),
  );
  return (
    shared?.[0] ?? NATIONAL_CURRENCIES.find((code) => code.slice(0, 2) === countryCode) ?? 'EUR'
  );
}

const codes = (list: string) => new Set(list.split(' '));
const WITHOUT_CENTS = codes('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF');
const IN_THOUSANDTHS = codes('BHD IQD JOD KWD LYD OMR TND');
const NEAR_THE_EURO = codes('AUD BHD CAD CHF EUR GBP JOD KWD NZD OMR SGD USD');

/** Listed here because stored amounts depend on it, and `Intl`'s answer varies between engines. */
export function minorDigits(currency: string): number {
  if (WITHOUT_CENTS.has(currency)) return 0;
  return IN_THOUSANDTHS.has(currency) ? 3 : 2;
}

/** The highest cap of any currency, for a schema that does not know the currency. */
export const MAX_PRICE_CENTS = 100_000_000;

/** The highest price of a service, in minor units: 1,000 euros, or 1,000,000 CFA francs. */
export function priceCap(currency: string): number {
  const wholeUnits = NEAR_THE_EURO.has(currency) ? 1000 : 1_000_000;
  return Math.min(wholeUnits * 10 ** minorDigits(currency), MAX_PRICE_CENTS);
}
