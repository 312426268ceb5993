import { priceCap } from '@tresse/contract/money/currencies';

import { Refusal } from '../../platform/refusal';

/** Refuses, by the path of their field, the prices that pass the cap of the provider's currency. */
export function checkPriceCap(currency: string, prices: [path: string, cents: number][]): void {
  const tooLarge = { code: 'too_large', limit: priceCap(currency) } as const;
  const over = prices.filter(([, cents]) => cents > tooLarge.limit);
  if (over.length === 0) return;
  throw new Refusal('invalid', {
    fields: Object.fromEntries(over.map(([path]) => [path, tooLarge])),
  });
}
