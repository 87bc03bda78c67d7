import type { Area } from './areas';
import { keystrokesOf } from './keystrokes';
import { buildSearchIndex, type DistrictEntry, type RegionEntry } from './searchIndex';

/** Well over the longest region and district in English, or in decomposed Hangul. */
const MAX_QUERY_LENGTH = 100;

/** Results are listed in this order, and in the picker's order within each. */
enum Match {
  /** 광주시 is a city in Gyeonggi before it is a loose name for Gwangju. */
  OfficialName,
  Region,
  InRegion,
  Own,
  Borrowed,
  RegionPrefix,
  OwnPrefix,
  BorrowedPrefix,
  InRegionPrefix,
  Inside,
  None,
}

/** Initials are never an exact match: ㄱㄴ is as likely to mean 강남 as 경남. */
const INITIALS = /^[ㄱ-ㅎ]+$/;

/** Enough to look for in the middle of a name: a whole syllable, or three Latin letters. */
const FRAGMENT = /^(?:[ㄱ-ㅎ][ㅏ-ㅣ]|[a-z]{3})/;

type Typed = { keys: string; canBeExact: boolean; isFragment: boolean };

let index: readonly RegionEntry[] | undefined;

function typed(keys: string): Typed {
  return { keys, canBeExact: !INITIALS.test(keys), isFragment: FRAGMENT.test(keys) };
}

function equalsAny(names: readonly string[], { keys, canBeExact }: Typed): boolean {
  return canBeExact && names.includes(keys);
}

function beginsAny(names: readonly string[], keys: string): boolean {
  return names.some((name) => name.startsWith(keys));
}

/** What is left of the query after each of the region's names that it starts with. */
function afterRegion(keys: string, { names }: RegionEntry): Typed[] {
  return names
    .filter((name) => name.length < keys.length && keys.startsWith(name))
    .map((name) => typed(keys.slice(name.length)));
}

function matchName({ own, borrowed }: DistrictEntry, query: Typed): Match {
  if (equalsAny(own, query)) return Match.Own;
  if (equalsAny(borrowed, query)) return Match.Borrowed;
  if (beginsAny(own, query.keys)) return Match.OwnPrefix;
  if (beginsAny(borrowed, query.keys)) return Match.BorrowedPrefix;
  if (query.isFragment && own.some((name) => name.includes(query.keys))) return Match.Inside;
  return Match.None;
}

/** English addresses put the region last: "Jung-gu, Busan". */
function beforeRegion(keys: string, { names }: RegionEntry): string[] {
  const heads: string[] = [];
  for (let cut = 1; cut < keys.length; cut++) {
    if (beginsAny(names, keys.slice(cut))) heads.push(keys.slice(0, cut));
  }
  return heads;
}

function matchBeforeRegion({ own, borrowed }: DistrictEntry, keys: string): Match {
  if (own.includes(keys)) return Match.OwnPrefix;
  return borrowed.includes(keys) ? Match.BorrowedPrefix : Match.None;
}

function matchRegion({ names }: RegionEntry, query: Typed): [region: Match, districts: Match] {
  if (equalsAny(names, query)) return [Match.Region, Match.InRegion];
  if (beginsAny(names, query.keys)) return [Match.RegionPrefix, Match.InRegionPrefix];
  return [Match.None, Match.None];
}

/** Regions and districts that match what has been typed so far, best first. */
export function searchAreas(query: string): readonly Area[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const whole = typed(keystrokesOf(query));
  if (whole.keys === '') return [];
  index ??= buildSearchIndex();

  const byMatch = Array.from({ length: Match.None }, (): Area[] => []);
  for (const region of index) {
    const [regionMatch, inherited] = matchRegion(region, whole);
    byMatch[regionMatch]?.push(region.area);

    const readings = [whole, ...afterRegion(whole.keys, region)];
    const heads = beforeRegion(whole.keys, region);
    for (const district of region.districts) {
      let match = equalsAny(district.official, whole) ? Match.OfficialName : inherited;
      for (const reading of readings) match = Math.min(match, matchName(district, reading));
      for (const head of heads) match = Math.min(match, matchBeforeRegion(district, head));
      byMatch[match]?.push(district.area);
    }
  }
  return byMatch.flat();
}
