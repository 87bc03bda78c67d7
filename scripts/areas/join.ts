import { districtsOf, type District } from '../../src/model/areas/areas';

/** The government's province codes, which start each shape's code, and ours. */
const REGION_CODES: Record<string, string> = {
  11: '01',
  26: '10',
  27: '14',
  28: '15',
  29: '16',
  30: '17',
  31: '18',
  36: '19',
  41: '02',
  43: '04',
  44: '05',
  46: '07',
  47: '08',
  48: '09',
  50: '11',
  51: '03',
  52: '06',
};

/**
 * Shapes whose names do not tell their district, by the start of the government's code. Where a
 * shape has been split, the district that took its islands comes first.
 */
const BY_GOVERNMENT_CODE: Record<string, string[]> = {
  28110: ['1512', '1511'], // Incheon's old 중구
  28140: ['1511'], // Incheon's old 동구
  28260: ['1513', '1514'], // Incheon's old 서구
  3611: ['1901'], // 세종특별자치시
  4119: ['0205'], // 부천시's wards
  4128: ['0219'], // 고양시's wards
  4146: ['0220'], // 용인시's wards
  4311: ['0401'], // 청주시's wards
};

/** The districts that cover a shape: one, unless it has been split since it was drawn. */
export function districtsOfShape(governmentCode: string, shapeName: string): District[] {
  const districts = districtsOf(REGION_CODES[governmentCode.slice(0, 2)] ?? '');
  const listed =
    BY_GOVERNMENT_CODE[governmentCode] ?? BY_GOVERNMENT_CODE[governmentCode.slice(0, 4)];
  // Some names start with their region, and a ward's starts with its city.
  const bareName = shapeName.replace(/^(서울시|\S+광역시 )/, '');
  const found = listed
    ? listed.flatMap((wanted) => districts.filter(({ code }) => code === wanted))
    : districts.filter(({ name }) => bareName.startsWith(name));
  if (found.length !== (listed?.length ?? 1)) {
    throw new Error(`Shape ${governmentCode} ${shapeName} matches ${found.length} districts`);
  }
  return found;
}
