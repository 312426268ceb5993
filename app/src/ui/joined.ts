/** One line of facts, `Box braids · 3 h`, without those that are empty. A line never starts with the dot. */
export const joined = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join('\u00a0· ');

/** Keeps a short fact, such as `3 visits` or a date, from being cut at the end of a line. */
export const unbroken = (fact: string): string => fact.replace(/ /g, '\u00a0');

/** `10:00 – 13:30`, kept whole. A line may break after a dash, even before a no-break space. */
export const timeSpan = (start: string, end: string): string => unbroken(`${start} –\ufeff ${end}`);
