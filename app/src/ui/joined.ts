/** One line of facts, `Box braids · 3 h`, without those that are empty. */
export const joined = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');
