import type { Preparation } from './schemas';

/** An instruction that several services share is given once, under all their names. */
export function saidOnce(preparations: Preparation[]): Preparation[] {
  const askersOf = (text: string) => preparations.filter(({ preparation }) => preparation === text);
  const shared = [...new Set(preparations.map(({ preparation }) => preparation))].filter(
    (text) => text !== '' && askersOf(text).length > 1,
  );
  return [
    ...preparations
      .map((own) => (shared.includes(own.preparation) ? { ...own, preparation: '' } : own))
      .filter(({ hair, preparation }) => hair !== 'none' || preparation !== ''),
    ...shared.map((preparation) => ({
      serviceName: askersOf(preparation)
        .map(({ serviceName }) => serviceName)
        .join(' + '),
      preparation,
      hair: 'none' as const,
      hairPacks: null,
    })),
  ];
}
