import type { JsonSchema } from '@valibot/to-json-schema';

import { encodeCursor } from '../../server/src/platform/db/paging';
import { fieldsOf, itemOf, typeOf, valueOf, type Values } from './calls';
import { times, type Dice } from './run';
import type { Tampering } from './send';
import type { World } from './world';

const nested = (depth: number): string => '['.repeat(depth) + ']'.repeat(depth);

// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u202e\ufeff\u200b', '\u0301\u0301\u0301', 'İßﬃŉ㍿ﷺ', '😀'.repeat(15),
  '%', '___', '\\', "'; select 1; --", '{a,"b}', '(((', '*:* & | !', '$1 $&', '../..', '__proto__', 'constructor',
  'a\r\nb', '12', '-1', 'NaN', '99999999999999999999', '+33', 'a'.repeat(5000),
];

// prettier-ignore
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308];

// prettier-ignore
const DATES = [
  '2035-02-30', '2035-13-01', '0000-01-01', '1969-12-31', '1970-01-01', '1970-01-02', '2199-12-31', '9999-12-31',
  '+275760-09-13', '2035-03-25', '2035-10-28', '2036-02-29',
];

// prettier-ignore
const TIMES = [
  'T00:00:00Z', 'T01:30:00Z', 'T23:45:00-23:00', 'T00:00:00+23:00', 'T24:00:00Z', 'T23:59:60Z', 'T10:07:00.123456789Z',
  'T10:00:00', 'T10:00:00+01', 'T10:00:00+0100', ' 10:00:00 +01:00',
];

// prettier-ignore
const WRONG_TYPES = [
  undefined, null, true, 0, 'text', [], {}, [null], [[]], { length: 1e9 }, { toString: 1 }, JSON.parse(nested(500)),
  times(3000, () => 0),
];

const NIL = '00000000-0000-0000-0000-000000000000';

/** The input with one value spoilt, anywhere in it. Some stay valid, at the edge of what is. */
export function spoil(input: Values, schema: JsonSchema, world: World, dice: Dice): Values {
  const fields = Object.entries(fieldsOf(schema));
  if (fields.length === 0) return { ...input, [dice.pick(TEXTS)]: dice.pick(WRONG_TYPES) };
  const [name, field] = dice.pick(fields);
  return { ...input, [name]: spoilt(input[name], name, field, world, dice) };
}

function spoilt(
  value: unknown,
  name: string,
  schema: JsonSchema,
  world: World,
  dice: Dice,
): unknown {
  if (dice.below(5) === 0) return dice.pick(WRONG_TYPES);
  if (name === 'cursor') return encodeCursor(position(dice));
  if (schema.enum) return dice.pick([...schema.enum, '__proto__']);
  if (schema.format === 'date') return dice.pick(DATES);
  if (schema.format === 'date-time') return dice.pick(DATES) + dice.pick(TIMES);
  if (schema.format === 'uuid') {
    // An id of the wrong kind gets furthest.
    const ids = Object.values({ ...world.shown, ...world.kept }).flat();
    return dice.pick([
      NIL,
      `${NIL}\0`,
      dice.pick(ids),
      dice.pick(ids),
      dice.pick(ids).toUpperCase(),
    ]);
  }

  const item = itemOf(schema);
  if (item) {
    const entry = spoilt(valueOf(item, name, world), name, item, world, dice);
    return times(dice.pick([1, 1, 2, schema.maxItems ?? 100]), () => entry);
  }
  const type = typeOf(schema);
  if (type === 'object')
    return spoil((value ?? valueOf(schema, name, world)) as Values, schema, world, dice);
  if (type === 'boolean') return dice.below(2) === 0;
  if (type === 'integer' || type === 'number') {
    return dice.pick(dice.below(2) ? NUMBERS : [schema.minimum ?? 0, schema.maximum ?? 0]);
  }
  const text = dice.pick(TEXTS);
  const longest = schema.maxLength ?? 3000;
  return dice.pick([
    text,
    text,
    `${typeof value === 'string' ? value : 'abc'} ${text}`,
    text.repeat(longest).slice(0, longest),
  ]);
}

/** What a forged cursor might hold. */
function position(dice: Dice): unknown {
  const part = () =>
    dice.pick([
      NIL,
      dice.pick(TEXTS).slice(0, 30),
      dice.pick(NUMBERS),
      String(dice.pick(NUMBERS)),
      dice.pick(DATES),
      'infinity',
    ]);
  return dice.below(6) === 0 ? part() : times(1 + dice.below(3), part);
}

const JSON_TYPE = { 'content-type': 'application/json' };
const FORM_TYPE = { 'content-type': 'multipart/form-data; boundary=b' };
const filePart = '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

/** Bodies that no input yields. */
export const BROKEN_BODIES: Tampering[] = [
  ...[
    '{',
    'null',
    '"a"',
    '1e999',
    '{"id":1e999}',
    '{"__proto__":{"a":1}}',
    '{"constructor":{"prototype":{}}}',
  ],
  ...[
    nested(100_000),
    `{"note":${nested(100_000)}}`,
    `${'{"a":'.repeat(30_000)}1${'}'.repeat(30_000)}`,
  ],
  JSON.stringify({ text: 'a'.repeat(300_000) }),
]
  .map((body): Tampering => ({ body, headers: JSON_TYPE }))
  .concat([
    { body: new Uint8Array([0xff, 0xfe, 0, 0x7b]), headers: JSON_TYPE },
    { body: '{}', headers: { 'content-type': 'application/json; charset=utf-16' } },
    { body: '{}', headers: { 'content-type': ';;;' } },
    { body: 'a=1', headers: { 'content-type': 'application/x-www-form-urlencoded' } },
    { body: 'a', headers: { 'content-type': 'multipart/form-data' } },
    { body: '', headers: FORM_TYPE },
    { body: `${filePart}cut short`, headers: FORM_TYPE },
    { body: `${filePart}\r\n--b--`, headers: FORM_TYPE },
    { body: `${`${filePart}a\r\n`.repeat(50)}--b--`, headers: FORM_TYPE },
  ]);

export const BROKEN_HEADERS: Record<string, string>[] = [
  { authorization: 'Bearer ÿÿ' },
  { authorization: '', cookie: 'tresse_session=%E0%A4%A; =; ;' },
  { 'x-forwarded-for': 'not an address, ,::' },
  { 'if-none-match': '"', 'accept-language': ';q=,,', range: 'bytes=9-1' },
];

/** A real file with some bytes changed or its end missing, or a text that is nearly a table. */
export function spoiltFile(picture: Buffer, dice: Dice): Uint8Array {
  if (dice.below(2)) {
    const [one, other] = [dice.pick(TEXTS), dice.pick(TEXTS)];
    const card = `BEGIN:VCARD\r\nVERSION:3.0\r\nFN:${one}\r\nTEL:${other}\r\nNOTE:${one}\r\nEND:VCARD`;
    return Buffer.from(
      dice.pick([
        card,
        card.slice(0, -9),
        `name,phone,notes\n${one},${other},"${one}`,
        `name;notes\n${one};${other}`,
      ]),
    );
  }
  const bytes = Buffer.from(picture.subarray(0, dice.pick([0, 20, 300, picture.length])));
  for (let count = dice.below(8); count > 0 && bytes.length > 0; count--) {
    bytes[dice.below(bytes.length)] = dice.below(256);
  }
  return bytes;
}
