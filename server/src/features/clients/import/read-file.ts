import chardet from 'chardet';
import iconv from 'iconv-lite';

import { Refusal } from '../../../platform/refusal';
import { readCsv } from './csv';
import { personOf, type Person } from './person';
import { CARD_START, readVcards } from './vcard';

/** A short list of names is too little to tell one legacy alphabet from another. */
const UNICODE = /^UTF-/;
/** How .xlsx, .ods, .numbers and .zip files begin, and how .xls files do. */
const WORKBOOK = /^(?:504b0304|d0cf11e0)/;
const SAMPLE_BYTES = 32_000;

export function readPeople(bytes: Buffer, countryCode: string): Person[] {
  if (WORKBOOK.test(bytes.toString('hex', 0, 4))) throw new Refusal('file_is_workbook');
  const encoding = chardet
    .analyse(sampleOf(bytes))
    .find(({ name, confidence }) => UNICODE.test(name) && confidence > 25);
  const text = iconv.decode(bytes, encoding?.name ?? 'windows-1252');
  if (!text.trim() || text.slice(0, 1000).includes('\0\0')) throw new Refusal('file_unreadable');

  const contacts = CARD_START.test(text.slice(0, 1000)) ? readVcards(text) : readCsv(text);
  return contacts.map((contact) => personOf(contact, countryCode));
}

/** chardet is slow on megabytes, and the plain ASCII of a photo tells it nothing. */
function sampleOf(bytes: Buffer): Buffer {
  const telling = bytes.toString('latin1').search(/[^\t-~]/);
  const start = telling < SAMPLE_BYTES / 2 ? 0 : telling;
  return bytes.subarray(start, start + SAMPLE_BYTES);
}
