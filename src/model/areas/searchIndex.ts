import { getChoseong } from 'es-hangul';

import { REGIONS, districtsOf, findArea, type Area, type District } from './areas';
import { keystrokesOf } from './keystrokes';
import { FORMER_NAMES, REGION_NAMES, WARDS } from './otherNames';

/** Every string here is in keystrokes. */
export type DistrictEntry = {
  area: Area;
  official: readonly string[];
  own: readonly string[];
  borrowed: readonly string[];
};

export type RegionEntry = {
  area: Area;
  names: readonly string[];
  districts: readonly DistrictEntry[];
};

/** 강남구 is also 강남, but 중구 is never 중: nor is Seo-gu "seo", which is on the way to Seoul. */
const SUFFIX = /^(.{2,})[시군구]$|^(?!(?:Jung|Dong|Seo|Nam|Buk)-)(.+)-(?:si|gun|gu)$/;

function withStem(name: string): string[] {
  return [name, name.replace(SUFFIX, '$1$2')];
}

function isKorean(name: string): boolean {
  return /^[가-힣]/.test(name);
}

/** Each name in full, and a Korean one as its initial consonants too. */
function spellings(names: readonly string[]): string[] {
  const distinct = [...new Set(names)];
  const initials = distinct.filter(isKorean).map((name) => getChoseong(name));
  return [...new Set([...distinct, ...initials].map(keystrokesOf))];
}

function districtEntry(area: Area, { code, name, nameEn }: District): DistrictEntry {
  const own = [name, nameEn].flatMap(withStem);
  const wards = (WARDS[code] ?? []).flatMap(withStem);
  const addresses = own.flatMap((city) =>
    wards.filter((ward) => isKorean(ward) === isKorean(city)).map((ward) => city + ward),
  );
  return {
    area,
    official: [name, nameEn].map(keystrokesOf),
    own: spellings(own),
    borrowed: spellings([...wards, ...addresses, ...(FORMER_NAMES[code] ?? [])]),
  };
}

export function buildSearchIndex(): readonly RegionEntry[] {
  return REGIONS.flatMap(({ code, name, nameEn }) => {
    const districts = districtsOf(code).flatMap((district) => {
      const area = findArea(district.code);
      return area ? [districtEntry(area, district)] : [];
    });
    const names = spellings([name, nameEn, ...(REGION_NAMES[code] ?? [])]);
    const area = findArea(code);
    return area ? [{ area, names, districts }] : [];
  });
}
