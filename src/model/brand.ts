export const BRANDS = [
  'SK',
  'GS',
  'HYUNDAI',
  'SOIL',
  'ECONOMY',
  'NH',
  'INDEPENDENT',
  'EXPRESSWAY_ECONOMY',
  'UNKNOWN',
] as const;

export type Brand = (typeof BRANDS)[number];
