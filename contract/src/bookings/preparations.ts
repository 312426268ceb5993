import type { Preparation } from './schemas';

export type Named = Pick<Preparation, 'serviceName'>;

const namesOf = (lines: readonly Named[]): string =>
  [...new Set(lines.map(({ serviceName }) => serviceName))].join(' + ');

/** Whether one of `saidOnce`'s instructions is for every line of the visit. */
export const isAboutAll = (asked: Named, lines: readonly Named[]): boolean =>
  asked.serviceName === namesOf(lines);

/** From what each line of a visit asks. An instruction that services share is given under all their names. */
export function saidOnce(lines: Preparation[]): Preparation[] {
  const preparations = perService(lines);
  const askersOf = (text: string) => preparations.filter(({ preparation }) => preparation === text);
  const shared = [...new Set(preparations.map(({ preparation }) => preparation))].filter(
    (text) => text !== '' && askersOf(text).length > 1,
  );
  return [
    ...preparations
      .map((own) => (shared.includes(own.preparation) ? { ...own, preparation: '' } : own))
      .filter(({ hair, preparation }) => hair !== 'none' || preparation !== ''),
    ...shared.map((preparation) => ({
      serviceName: namesOf(askersOf(preparation)),
      preparation,
      hair: 'none' as const,
      hairPacks: null,
    })),
  ];
}

/** A service that is booked for two people takes twice the hair. */
function perService(lines: Preparation[]): Preparation[] {
  const services = new Map<string, Preparation>();
  for (const line of lines) {
    const key = [line.serviceName, line.hair, line.preparation].join('\n');
    const packsSoFar = services.get(key)?.hairPacks ?? 0;
    services.set(key, { ...line, hairPacks: line.hairPacks && line.hairPacks + packsSoFar });
  }
  return [...services.values()];
}
