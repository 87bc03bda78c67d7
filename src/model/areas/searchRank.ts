import type { Area } from './areas';
import { isInitials } from './keystrokes';
import type { Alias, DistrictEntry, RegionEntry } from './searchIndex';

/** Results are listed in this order, and in the picker's order within each rank. */
export enum Rank {
  /** Puts 광주시, the city in Gyeonggi, above Gwangju, which is loosely called the same. */
  OfficialName,
  Region,
  InRegion,
  Name,
  Alias,
  RegionPrefix,
  NamePrefix,
  AliasPrefix,
  InRegionPrefix,
  Inside,
  None,
}

export type AreaMatch = { area: Area; alias: Alias | null; rank: Rank };

/** Enough to look for inside a name: a syllable or three Latin letters, but no bare 시, 군 or 구. */
const FRAGMENT = /^(?!(?:ㅅㅣ|ㄱㅜㄴ?|gun)$)(?:[ㄱ-ㅎ][ㅏ-ㅣ]|[a-z]{3})/;

type Query = { keys: string; canBeExact: boolean; isFragment: boolean };

function toQuery(keys: string): Query {
  // Initials are never an exact match: ㄱㄴ is as likely to mean 강남 as 경남.
  return { keys, canBeExact: !isInitials(keys), isFragment: FRAGMENT.test(keys) };
}

function equalsAny(names: readonly string[], { keys, canBeExact }: Query): boolean {
  return canBeExact && names.includes(keys);
}

function beginsAny(names: readonly string[], keys: string): boolean {
  return names.some((name) => name.startsWith(keys));
}

/** What is left of the query after each of the region's names that it starts with. */
function afterRegion(keys: string, { names }: RegionEntry): Query[] {
  return names
    .filter((name) => name.length < keys.length && keys.startsWith(name))
    .map((name) => toQuery(keys.slice(name.length)));
}

/** What comes before the region's name, which English addresses put last: "Jung-gu, Busan". */
function beforeRegion(keys: string, { names }: RegionEntry): string[] {
  const heads: string[] = [];
  for (let cut = 1; cut < keys.length; cut++) {
    if (beginsAny(names, keys.slice(cut))) heads.push(keys.slice(0, cut));
  }
  return heads;
}

function prefixRank({ alias }: DistrictEntry): Rank {
  return alias ? Rank.AliasPrefix : Rank.NamePrefix;
}

function rankDistrict(entry: DistrictEntry, query: Query): Rank {
  if (equalsAny(entry.names, query)) return entry.alias ? Rank.Alias : Rank.Name;
  if (beginsAny(entry.names, query.keys)) return prefixRank(entry);
  const isInside = query.isFragment && entry.official.some((name) => name.includes(query.keys));
  return isInside ? Rank.Inside : Rank.None;
}

function rankRegion({ names }: RegionEntry, query: Query): [region: Rank, districts: Rank] {
  if (equalsAny(names, query)) return [Rank.Region, Rank.InRegion];
  if (beginsAny(names, query.keys)) return [Rank.RegionPrefix, Rank.InRegionPrefix];
  return [Rank.None, Rank.None];
}

/** The areas that `keys` names or begins to name, each once, best first. */
export function rankAreas(regions: readonly RegionEntry[], keys: string): AreaMatch[] {
  const whole = toQuery(keys);
  const best = new Map<Area, AreaMatch>();
  function offer(area: Area, alias: Alias | null, rank: Rank): void {
    if (rank < (best.get(area)?.rank ?? Rank.None)) best.set(area, { area, alias, rank });
  }

  for (const region of regions) {
    const [regionRank, inherited] = rankRegion(region, whole);
    offer(region.area, null, regionRank);

    const queries = [whole, ...afterRegion(keys, region)];
    const heads = beforeRegion(keys, region);
    for (const entry of region.districts) {
      let rank = equalsAny(entry.official, whole) ? Rank.OfficialName : inherited;
      for (const query of queries) rank = Math.min(rank, rankDistrict(entry, query));
      if (heads.some((head) => entry.names.includes(head)))
        rank = Math.min(rank, prefixRank(entry));
      offer(entry.area, entry.alias, rank);
    }
  }
  const byRank = Array.from({ length: Rank.None }, (): AreaMatch[] => []);
  for (const match of best.values()) byRank[match.rank]?.push(match);
  return byRank.flat();
}
