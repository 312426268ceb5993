import type { Service } from '@tresse/contract/services/schemas';

/** `40 € – 115 €` across a service's options, or one figure where they all agree. */
export function rangeOf(
  service: Service,
  figure: 'durationMin' | 'priceCents',
  format: (value: number) => string,
): string {
  const highest = Math.max(...[service, ...service.variants].map((each) => each[figure]));
  return [...new Set([service[figure], highest])].map(format).join(' – ');
}
