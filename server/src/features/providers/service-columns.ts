/** A service as the contract gives it. */
export const SERVICE_COLUMNS = [
  'services.id',
  'services.name',
  'services.skill',
  'services.durationMin',
  'services.priceCents',
  'services.variants',
  'services.addOns',
  'services.description',
  'services.hair',
  'services.hairPacks',
  'services.preparation',
  'services.redoAfterWeeks',
  'services.active',
] as const;
