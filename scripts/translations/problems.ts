import type { CatalogType, ExtractedCatalogType } from '@lingui/cli/api';
import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage';

/** What keeps a catalogue from serving the messages that its folder uses. */
export function problemsOf(used: ExtractedCatalogType, catalogue: CatalogType): string[] {
  const unused = Object.entries(catalogue)
    .filter(([id]) => !used[id])
    .map(([id, { message = id }]) => `“${message}” is no longer used (npm run i18n)`);
  const faulty = Object.entries(used).flatMap(([id, { message }]) => {
    const english = message ?? id;
    const fault = faultOf(english, catalogue[id]?.translation);
    return fault ? [`“${english}” ${fault}`] : [];
  });
  return [...unused, ...faulty];
}

function faultOf(english: string, translation: string | undefined): string | undefined {
  if (translation === undefined) return 'is not extracted (npm run i18n)';
  if (translation === '') return 'has no translation';
  try {
    const given = placeholdersOf(compileMessageOrThrow(english));
    const wanted = placeholdersOf(compileMessageOrThrow(translation));
    const stray = wanted.find((name) => !given.includes(name));
    return stray && `has no {${stray}}, which its translation uses`;
  } catch {
    return 'or its translation is not a valid ICU message';
  }
}

function placeholdersOf(message: CompiledMessage): string[] {
  return message.flatMap((token) => {
    if (typeof token === 'string') return [];
    const [name, , choices] = token;
    const branches = typeof choices === 'object' && choices ? Object.values(choices) : [];
    return [name, ...branches.filter(Array.isArray).flatMap(placeholdersOf)];
  });
}

/** The app merges its catalogues, so of two translations of one message the last loaded would win. */
export function conflictsAmong(
  catalogues: { file: string; chosen: boolean; messages: CatalogType }[],
): string[] {
  return catalogues
    .filter(({ chosen }) => chosen)
    .flatMap(({ file, messages }) =>
      Object.entries(messages).flatMap(([id, { message = id, translation }]) => {
        const other = catalogues.find(({ messages: theirs }) => {
          const their = theirs[id]?.translation;
          return translation && their && their !== translation;
        });
        if (!other) return [];
        const theirs = `“${other.messages[id]?.translation}” in ${other.file}`;
        return [`${file}: “${message}” is “${translation}” here but ${theirs}`];
      }),
    );
}
