export const FUEL_TYPES = ['GASOLINE', 'DIESEL', 'PREMIUM'] as const;

export type FuelType = (typeof FUEL_TYPES)[number];
