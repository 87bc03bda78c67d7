import { getChoseong } from 'es-hangul';

import {
  AREAS_BY_REGION,
  districtsOf,
  REGIONS,
  type Area,
  type District,
  type Region,
} from './areas';
import { keystrokesOf } from './keystrokes';
import { FORMER_NAMES, ISLAND_NAMES, REGION_NAMES, WARDS, type NamePair } from './otherNames';

/** A name that finds a district without being its own. */
export type Alias = { kind: 'former' | 'ward'; name: string; nameEn: string };

/** A district under its own name or under one alias. `official` and `names` are in keystrokes. */
export type DistrictEntry = {
  area: Area;
  alias: Alias | null;
  official: readonly string[];
  names: readonly string[];
};

export type RegionEntry = {
  area: Area;
  names: readonly string[];
  districts: readonly DistrictEntry[];
};

export type SearchIndex = {
  regions: readonly RegionEntry[];
  /** Every spelling of every region and district. */
  names: ReadonlySet<string>;
  /** For each region, its name and then a district's, which need no spaces: 서울구로구구로동. */
  addressStarts: readonly RegExp[];
};

/** 강남구 may drop its suffix. 중구 and Seo-gu may not: "seo" is more likely the start of Seoul. */
const SUFFIX = /^(.{2,})[시군구]$|^(?!(?:Jung|Dong|Seo|Nam|Buk)-)(.+)-(?:si|gun|gu)$/;

function withStem(name: string): string[] {
  return [name, name.replace(SUFFIX, '$1$2')];
}

function translateSuffix(name: string): string {
  return name.replace(/-si$/, ' City').replace(/-gun$/, ' County').replace(/-gu$/, ' District');
}

function isKorean(name: string): boolean {
  return /^[가-힣]/.test(name);
}

/** Each name in full, a Korean one as its initials too, and an English one as "Jeju City" too. */
function spellings(names: readonly string[]): string[] {
  const variants = names.map((name) =>
    isKorean(name) ? getChoseong(name) : translateSuffix(name),
  );
  return [...new Set([...names, ...variants])].map(keystrokesOf);
}

function districtEntries(area: Area, { code, name, nameEn }: District): DistrictEntry[] {
  const own = [...[name, nameEn].flatMap(withStem), ...(ISLAND_NAMES[code] ?? [])];

  function aliasEntry(kind: Alias['kind'], pair: NamePair): DistrictEntry {
    const names = pair.flatMap(withStem);
    // An address names a ward after its city: 성남시 분당구.
    const afterCity = (kind === 'ward' ? own : []).flatMap((city) =>
      names.filter((ward) => isKorean(ward) === isKorean(city)).map((ward) => city + ward),
    );
    const alias = { kind, name: pair[0], nameEn: pair[1] };
    return { area, alias, official: [], names: spellings([...names, ...afterCity]) };
  }

  return [
    { area, alias: null, official: [name, nameEn].map(keystrokesOf), names: spellings(own) },
    ...(WARDS[code] ?? []).map((pair) => aliasEntry('ward', pair)),
    ...(FORMER_NAMES[code] ?? []).map((pair) => aliasEntry('former', pair)),
  ];
}

function regionNames({ code, name, nameEn }: Region): string[] {
  return [name, nameEn, ...(REGION_NAMES[code] ?? [])];
}

function addressStart(region: Region): RegExp {
  const districts = districtsOf(region.code).map(({ name }) => name);
  return new RegExp(`(${regionNames(region).join('|')})\\s*(${districts.join('|')})`);
}

export function buildSearchIndex(): SearchIndex {
  const regions = AREAS_BY_REGION.map(([area, ...districts]): RegionEntry => ({
    area,
    names: spellings(regionNames(area.region)),
    districts: districts.flatMap((each) => districtEntries(each, each.district)),
  }));
  const entries = regions.flatMap((region) => [region, ...region.districts]);
  const names = new Set(entries.flatMap((entry) => entry.names));
  return { regions, names, addressStarts: REGIONS.map(addressStart) };
}
