type Visit<Line> = Line & { extras: readonly Line[] };

/** `Knotless + Cornrows ×2` */
export const visitName = (visit: Visit<{ serviceName: string }>): string =>
  summed([visit, ...visit.extras].map(({ serviceName }) => serviceName));

/** `Knotless, Small, Waist + Cornrows ×2` */
export const describeServices = (
  visit: Visit<{ serviceName: string; variantName: string | null }>,
): string => summed([visit, ...visit.extras].map(describeService));

export const describeService = (line: {
  serviceName: string;
  variantName: string | null;
}): string => [line.serviceName, line.variantName].filter(Boolean).join(', ');

function summed(names: string[]): string {
  return [...new Set(names)]
    .map((name) => {
      const count = names.filter((other) => other === name).length;
      return count > 1 ? `${name} ×${count}` : name;
    })
    .join(' + ');
}
