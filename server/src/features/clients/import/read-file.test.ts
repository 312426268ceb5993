import { expect, test } from 'vitest';

import { readPeople } from './read-file';

const read = (content: string | Buffer) => readPeople(Buffer.from(content), 'FR');
const lines = (...texts: string[]) => texts.join('\r\n');

const ZOE = { name: 'Zoé N’Diaye', phones: ['+33612345678'], emails: ['zoe@example.com'] };
const FRENCH = lines('Prénom;Nom;Tél. portable;E-mail', 'Zoé;N’Diaye;612345678;Zoe@Example.com');

test.each<[string, string | Buffer]>([
  ['French Excel in UTF-8', `\ufeff${FRENCH}`],
  ['French Excel in Windows-1252', Buffer.from(FRENCH.replace('’', '\x92'), 'latin1')],
  ['Excel’s Unicode text', Buffer.from(`\ufeff${FRENCH.replaceAll(';', '\t')}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${FRENCH}`, 'utf16le').swap16()],
  ['a list that ends with its total', lines(FRENCH, ';TOTAL;1;')],
  ['old Mac line breaks', FRENCH.replace('\r\n', '\r')],
  ['a sep= line, a title and empty rows', lines('sep=;', 'Clientes;;;', '', FRENCH, ';;;', '')],
  [
    'Google Contacts',
    lines(
      'First Name,Middle Name,Last Name,Phonetic First Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value',
      'Zoé,,N’Diaye,Zo-ay,,* Home,zoe@example.com,Mobile,06 12 34 56 78 ::: +33612345678',
    ),
  ],
  [
    'the older Google Contacts',
    lines(
      'Name,Given Name,Family Name,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Value',
      'Zoé N’Diaye,Zoé,N’Diaye,*,zoe@example.com,0612345678',
    ),
  ],
  [
    'French Outlook',
    lines(
      '"Prénom","Nom","Téléphone de l\'assistant(e)","Télécopie (bureau)","Tél. mobile","Adresse de messagerie","Type de messagerie","Nom complet de l\'adresse de messagerie"',
      '"Zoé","N’Diaye","0145678901","0145678902","0612345678","zoe@example.com","SMTP","Zoé (zoe@example.com)"',
    ),
  ],
  [
    'a booking tool',
    lines(
      'Client ID,first_name,lastName,Mobile Number,Email Address,Last Visit',
      "81,Zoé,N’Diaye,'+33612345678,zoe@example.com,",
    ),
  ],
  [
    'a list typed by hand',
    lines(
      'Nom et prénom | N° de téléphone | Courriel',
      ' Zoé  N’Diaye | ="0612345678" | zoe@example.com ',
    ),
  ],
  [
    'an Android vCard 2.1',
    lines(
      'BEGIN:VCARD',
      'VERSION:2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=4E=E2=80= ',
      '=99=44=69=61=79=65;=5A=6F=C3=A9;;;',
      'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ',
      ' SkZJRg==',
      '',
      'TEL;CELL;PREF:06 12 34 56 78',
      'EMAIL;HOME:zoe@example.com',
      'END:VCARD',
    ),
  ],
  [
    'an Outlook vCard 2.1',
    lines(
      'BEGIN:VCARD',
      'VERSION:2.1',
      'FN;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:Zo=E9 N=92Diaye',
      'TEL;WORK;FAX:0145678902',
      'TEL;CELL;VOICE:0612345678',
      'EMAIL;PREF;INTERNET:zoe@example.com',
      'END:VCARD',
    ),
  ],
  [
    'an iPhone vCard 3.0',
    'BEGIN:VCARD\nVERSION:3.0\nN:\nFN:Zoé N’Di\n aye\nitem1.EMAIL;type=INTERNET:zoe@example.com\nitem2.TEL;type=pref:+33 6 12 34 56 78\nEND:VCARD\n',
  ],
  [
    'a vCard 4.0',
    lines(
      'BEGIN:VCARD',
      'VERSION:4.0',
      'FN:Zoé N’Diaye',
      'PHOTO:data:image/png;base64,AAAA',
      'TEL;VALUE=uri;TYPE="voice,cell":tel:+33-6-12-34-56-78',
      'EMAIL:zoe@example.com',
      'END:VCARD',
    ),
  ],
])('reads %s', (_, content) => {
  expect(read(content)).toMatchObject([{ ...ZOE, notes: '', flaws: [] }]);
});

test('the mobile is kept, and other numbers go in the notes', () => {
  const person = {
    phones: ['+33612345678', '+33145678901'],
    notes: '01 45 67 89 01\n4C, dry\nNo heat',
  };
  expect(
    read('Name,Home Phone,Mobile,Notes\nAwa,0145678901,0612345678,"4C, dry\r\nNo heat"'),
  ).toMatchObject([person]);
  expect(read('Nom;Tel;Remarques\nAwa;0612345678 / 0145678901;"4C, dry\nNo heat"')).toMatchObject([
    person,
  ]);
  expect(
    read(
      'BEGIN:VCARD\nFN:Awa\nTEL;TYPE=home:0145678901\nTEL;TYPE=cell:0612345678\nNOTE:4C\\, dry\\nNo heat\nEND:VCARD',
    ),
  ).toMatchObject([person]);
});

test.each([
  '06 12 34 56 78 (mère ou père)',
  '06 12 34 56 78 (fille 2)',
  '06 12 34 56 78 (2e fille)',
  '06 12 34 56 78 2e étage',
  '06 12 34 56 78 2ÈME ÉTAGE',
  '06 12 34 56 78 - 18h',
  '06 12 34 56 78 - 12/03/1990',
  '0612345678 25.11.2024',
  '06 12 34 56 78 (93)',
  'Tél 1 : 06 12 34 56 78',
  'maman 0612345678 / elle 0755667711',
  '0612345678 (après 18h), 0755667711',
  '0612345678 ou 06 12',
])('the phone cell “%s” gives its first number, and is kept in the notes', (cell) => {
  const [person] = read(`Nom;Téléphone\nZoé;${cell}`);
  expect(person).toMatchObject({ notes: cell, flaws: [] });
  expect(person?.phones[0]).toBe('+33612345678');
});

test.each([' / ', '/', ',', ', ', ' - ', ' ou ', ' et ', ' & '])(
  '“%s” parts two numbers',
  (between) => {
    for (const numbers of [
      ['06 12 34 56 78', '07 55 66 77 11'],
      ['Tél. 06/12/34/56/78', '07/55/66/77/11'],
      ['612345678', '+33 (0)7 55 66 77 11'],
    ]) {
      expect(read(`Nom;Téléphone\nZoé;${numbers.join(between)}`)).toMatchObject([
        { phones: ['+33612345678', '+33755667711'], notes: '07 55 66 77 11', flaws: [] },
      ]);
    }
  },
);

test('what has no field of its own goes in the notes', () => {
  const table = lines(
    'N°;Nom;Insta :;Allergies;Accepts Email Marketing;Adresse;Surnom;Notes',
    '1;Awa;@awa.4c;Kanekalon;Yes;;Tata;No heat;Late twice',
  );
  expect(read(table)[0]?.notes.split('\n')).toEqual([
    'No heat',
    'Insta · @awa.4c',
    'Allergies · Kanekalon',
    'Accepts Email Marketing · Yes',
    'Surnom · Tata',
    'Late twice',
  ]);
  const card =
    'BEGIN:VCARD\nFN:Awa\nADR;TYPE=home:;;3 rue Myrha;Paris;;75018;\nURL:https://awa.example\nEND:VCARD';
  expect(read(card)).toMatchObject([
    { notes: '📍 3 rue Myrha, Paris, 75018\nhttps://awa.example' },
  ]);
  expect(read('BEGIN:VCARD\nFN:Awa\nADR:;;;;;;France\nEND:VCARD')[0]?.notes).toBe('France');
});

test.each([
  ['Adresse;Code postal;Ville', '7 rue Hoche;93500;Pantin'],
  ['N°;Rue;CP;Ville', '7;rue Hoche;93500;Pantin'],
  ['Adresse;CP;Ville', '7 rue Hoche, 93500 Pantin;;PANTIN'],
  ['N° de rue;Rue;CP;Ville', '7;rue Hoche;93500;Pantin'],
  ['StreetAddress;PostalCode;City', '7 rue Hoche;93500;Pantin'],
  ['Address 1 - Formatted;Address 1 - Street', '7 rue Hoche, 93500 Pantin;7 rue Hoche'],
  ['Ville;CP;Rue', 'Pantin;93500;7 rue Hoche'],
  ['Adresse postale', '7 rue Hoche, 93500 Pantin'],
  ['Adresse du client;Ville', '7 rue Hoche, 93500 Pantin;Pantin'],
  ['Address Line 1;City;Zip', '7 rue Hoche;Pantin;93500'],
  ['Business Street;Home Street;Home City;Home Postal Code', ';7 rue Hoche;Pantin;93500'],
  [
    'Address 1 - Formatted;Address 1 - Street;Address 1 - City;Address 1 - Postal Code',
    '"7 rue Hoche\n93500 Pantin";7 rue Hoche;Pantin;93500',
  ],
])('%s make one address', (headings, cells) => {
  expect(read(lines(`Nom;${headings}`, `Awa;${cells}`))).toMatchObject([
    { notes: '📍 7 rue Hoche, 93500 Pantin' },
  ]);
});

test.each([
  ['Adresse;Ville', '3 rue de Paris;Paris', '📍 3 rue de Paris, Paris'],
  ['Adresse;CP;Ville', '12, rue de Paris;75011;Paris', '📍 12, rue de Paris, 75011 Paris'],
  ['Adresse;Ville', 'Bât A, rue Paul Bert;Pau', '📍 Bât A, rue Paul Bert, Pau'],
  ['Adresse;CP;Ville', '7 rue Hoche 93500 Pantin;93500;Pantin', '📍 7 rue Hoche 93500 Pantin'],
  ['N° client;Rue', '48;rue Hoche', '📍 rue Hoche\nN° client · 48'],
  ['N°;Adresse', '48;7 rue Hoche', '📍 7 rue Hoche'],
  ['Adresse', 'awa@example.com', 'Adresse · awa@example.com'],
  [
    'Address;Work address;City',
    '7 rue Hoche;4 av Foch, Lyon;Pantin',
    '📍 7 rue Hoche, Pantin\n📍 4 av Foch, Lyon',
  ],
  ['Mailing;Adresse', 'Oui;7 rue Hoche', '📍 7 rue Hoche\nMailing · Oui'],
  ['Address Line 1;Address Line 2;City', 'Flat 2;10 High St;Leeds', '📍 Flat 2, 10 High St, Leeds'],
  [
    'Business Street;Business City;Home Street;Home City',
    '1 av Foch;Paris;7 rue Hoche;Pantin',
    '📍 1 av Foch, Paris\n📍 7 rue Hoche, Pantin',
  ],
  ['Home Street;Business City', '7 rue Hoche;Lyon', '📍 7 rue Hoche\nBusiness City · Lyon'],
  ['Adresse e-mail;Ville', 'awa@example.com;Pantin', 'Ville · Pantin'],
])('%s with %s lose nothing and mix nothing', (headings, cells, notes) => {
  expect(read(lines(`Nom;${headings}`, `Awa;${cells}`))).toMatchObject([{ notes }]);
});

test('the first accent may come after a large photo', () => {
  const card = `BEGIN:VCARD\nPHOTO;ENCODING=b:${'AAAA'.repeat(20_000)}\nFN:Zoé\nEND:VCARD`;
  expect(read(card)).toMatchObject([{ name: 'Zoé' }]);
  expect(read(Buffer.from(card, 'latin1'))).toMatchObject([{ name: 'Zoé' }]);
});

test('a name loses what cannot be stored, and nothing else', () => {
  const people = read('Name,Phone\nAwa "Tata" Sy,\n=2+3,\n\u202aBin\0ta 💜\u202c,\n***,');
  expect(people.map(({ name }) => name)).toEqual(['Awa "Tata" Sy', '=2+3', 'Binta 💜', '']);
});

test.each<[string, string | Buffer, object]>([
  ['nothing', '', { code: 'file_unreadable' }],
  [
    'a picture',
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    { code: 'file_unreadable' },
  ],
  ['a workbook', Buffer.from('504b030414000600', 'hex'), { code: 'file_is_workbook' }],
  ['another table', 'Date;Montant\n01/03;45', { code: 'columns_unknown' }],
  [
    'an open quote',
    'Name,Phone\nAwa,1\n"Binta,2\nCoumba,3',
    { code: 'quote_unclosed', details: { figures: { row: 3 } } },
  ],
])('refuses %s, naming the cause', (_, content, refusal) => {
  expect(() => read(content)).toThrow(expect.objectContaining(refusal));
});
