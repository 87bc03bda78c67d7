import { memoize } from '@/utils/memoize';

import type { Station } from '../station';
import { DISTRICTS, REGIONS, districtsOf, type District } from './areas';
import { districtAt } from './locate';
import { FORMER_NAMES, REGION_NAMES } from './otherNames';

/** 개봉동, 신정3동, 조치원읍 or 항동7가. Addresses may run it into the ward or the lot number. */
const TOWN =
  /(?:^|[\s(])(?:[가-힣]{2,}구(?=[가-힣]{3}))?([가-힣]+[\d.·]*[동읍면]|[가-힣]+\d가)(?=$|[\s,)]|산?\d+(?:$|[\s-]))/;

function districtsStarting(text: string, among: readonly District[]): District[] {
  return among.filter(
    ({ code, name }) =>
      text.startsWith(name) || FORMER_NAMES[code]?.some(([former]) => text.startsWith(former)),
  );
}

/** The region may be spelled in any of its forms, joined to the district, mistyped or missing. */
function districtsNamedIn(address: string): readonly District[] {
  const afterRegion = REGIONS.flatMap(({ code, name }) =>
    [name, ...(REGION_NAMES[code] ?? [])]
      .filter((prefix) => address.startsWith(prefix))
      .flatMap((prefix) => {
        const districts = districtsOf(code);
        const rest = address.slice(prefix.length).trimStart();
        // Sejong is its own only district, so its addresses name none.
        return districts.length === 1 ? districts : districtsStarting(rest, districts);
      }),
  );
  if (afterRegion.length > 0) return [...new Set(afterRegion)];
  const withoutRegion = districtsStarting(address, DISTRICTS);
  if (withoutRegion.length > 0) return withoutRegion;
  return districtsStarting(address.replace(/^\S+\s+/, ''), DISTRICTS);
}

/**
 * The district that a station's address names. The outlines, which can be wrong near a border,
 * decide only where the address names none or several, as Incheon's former 중구 does.
 */
export const districtOf = memoize((station: Station): District | null => {
  for (const address of [station.roadAddress, station.lotAddress ?? '']) {
    const [district, other] = districtsNamedIn(address.trim());
    if (district && !other) return district;
  }
  return districtAt(station);
});

/** A station's 동, 읍 or 면. The lot address comes first, since a road address may omit it. */
export function townOf({ lotAddress, roadAddress }: Station): string | null {
  return TOWN.exec(lotAddress ?? '')?.[1] ?? TOWN.exec(roadAddress)?.[1] ?? null;
}
