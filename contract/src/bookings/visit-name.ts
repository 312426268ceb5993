type Visit<Line> = Line & { extras: readonly Line[] };

/** `Knotless + Cornrows` */
export const visitName = (visit: Visit<{ serviceName: string }>): string =>
  [visit, ...visit.extras].map(({ serviceName }) => serviceName).join(' + ');

/** `Knotless, Small, Waist + Cornrows` */
export const describeServices = (
  visit: Visit<{ serviceName: string; variantName: string | null }>,
): string =>
  [visit, ...visit.extras]
    .map(({ serviceName, variantName }) => [serviceName, variantName].filter(Boolean).join(', '))
    .join(' + ');
