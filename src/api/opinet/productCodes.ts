import type { Brand } from '@/model/brand';
import type { FuelType } from '@/model/fuel';

export const PRODUCT_CODES: Record<FuelType, string> = {
  GASOLINE: 'B027',
  DIESEL: 'D047',
  PREMIUM: 'B034',
};

const BRANDS_BY_CODE = new Map<string, Brand>([
  ['SKE', 'SK'],
  ['GSC', 'GS'],
  ['HDO', 'HYUNDAI'],
  ['SOL', 'SOIL'],
  // Replies say RTO where Opinet's guide says RTE.
  ['RTO', 'ECONOMY'],
  ['RTE', 'ECONOMY'],
  ['RTX', 'EXPRESSWAY_ECONOMY'],
  ['NHO', 'NH'],
  ['ETC', 'INDEPENDENT'],
]);

export function brandFromCode(code: string): Brand {
  return BRANDS_BY_CODE.get(code.toUpperCase()) ?? 'UNKNOWN';
}
