const LETTERS_WITHOUT_ACCENT_FORM: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sts', 'saints'],
  ['stes', 'saintes'],
  ['ss', 'sous'],
  ['mt', 'mont'],
  ['ft', 'fort'],
]);

const ORDINAL = /^0?(\d{1,2}|[ivx]{1,5}(?=e|ie))(?:e|er|ere|eme|ieme|em|st|nd|rd|th)$/;

/** Lower case, without accents or ligatures. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[œæßøłđı]/g, (letter) => LETTERS_WITHOUT_ACCENT_FORM[letter] ?? letter);
}

/** The words of a folded text, each spelt one way: "st" is "saint" and "18eme" is "18e". */
export function wordsOf(folded: string): string[] {
  const words = folded.match(/[\p{L}\d]+/gu) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word.replace(ORDINAL, '$1e'));
}

/** What a name is stored and looked up by. */
export const keyOf = (name: string): string => wordsOf(foldText(name)).join(' ');
