import table from './areas.json';

export type Region = { code: string; name: string; nameEn: string };

/** A city, county or district. Its code starts with its region's. */
export type District = { code: string; regionCode: string; name: string; nameEn: string };

/** What a top ten is asked for: one district, or an entire region when `district` is null. */
export type Area = { code: string; region: Region; district: District | null };

type RegionAreas = readonly [entire: Area, ...districts: (Area & { district: District })[]];

export const REGIONS: readonly Region[] = table.map(({ code, name, nameEn }) => ({
  code,
  name,
  nameEn,
}));

/** Region by region, each in Korean alphabetical order, which is the code point order of Hangul. */
export const DISTRICTS: readonly District[] = table.flatMap((region) =>
  region.districts
    .map((district) => ({ ...district, regionCode: region.code }))
    .sort((a, b) => (a.name < b.name ? -1 : 1)),
);

const NO_DISTRICTS: readonly District[] = [];
const districtsByRegion = new Map<string, readonly District[]>();
const areasByCode = new Map<string, Area>();

/** For each region in order: the entire region, then its districts. */
export const AREAS_BY_REGION: readonly RegionAreas[] = REGIONS.map((region) => {
  const districts = DISTRICTS.filter(({ regionCode }) => regionCode === region.code);
  districtsByRegion.set(region.code, districts);
  const areas: RegionAreas = [
    { code: region.code, region, district: null },
    ...districts.map((district) => ({ code: district.code, region, district })),
  ];
  for (const area of areas) areasByCode.set(area.code, area);
  return areas;
});

export function districtsOf(regionCode: string): readonly District[] {
  return districtsByRegion.get(regionCode) ?? NO_DISTRICTS;
}

/** A code always gives the same object, so an area can be a hook's dependency. */
export function findArea(code: string | null): Area | null {
  return code === null ? null : (areasByCode.get(code) ?? null);
}
