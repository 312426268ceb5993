import { foldText } from '../places/keys';

export const wordsOfName = (name: string): string[] => foldText(name).match(/[\p{L}\d]+/gu) ?? [];

/** A name is never stored without the key that orders and finds it. */
export const named = (name: string): { name: string; nameKey: string } => ({
  name,
  nameKey: wordsOfName(name).join(' ') || name,
});

const RELATIVE =
  /^(?:filles?|fils|enfants?|maman|mere|papa|pere|soeur|frere|niece|cousine?|amie?|mari|daughters?|sons?|child|kids?|mum|mom|mother|dad|father|sister|brother|friend|husband|wife)$/;

/**
 * Whether two names could be one person's: each word of the shorter is in the longer, in any order,
 * whole or as an initial. "DIALLO Awa", "Awa" and "Awa D." agree; "Inès Diallo" is her daughter,
 * and so is "Inès (fille d'Awa)".
 */
export function namesAgree(one: string, other: string): boolean {
  const [shorter = [], longer = []] = [one, other]
    .map(wordsOfName)
    .sort((a, b) => a.length - b.length);
  if (longer.some((word) => RELATIVE.test(word) && !shorter.includes(word))) return false;
  return shorter.every((word) =>
    longer.some((match) => match === word || match === word[0] || match[0] === word),
  );
}
