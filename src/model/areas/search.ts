import { convertQwertyToAlphabet } from 'es-hangul';

import type { Area, Region } from './areas';
import { isInitials, keystrokesOf } from './keystrokes';
import { buildSearchIndex, type SearchIndex } from './searchIndex';
import { Rank, rankAreas, type AreaMatch } from './searchRank';

/** A whole address fits, even in English. The rest of a longer query is ignored. */
const MAX_QUERY_LENGTH = 120;

/** An address names its region and district among its first few place names. */
const MAX_NAMES = 4;

const EXACT_RANKS = [Rank.OfficialName, Rank.Region, Rank.Name, Rank.Alias];

let index: SearchIndex | undefined;

/** The place names in a text, as keystrokes. Each starts a word or follows another name. */
function namesIn(text: string, known: ReadonlySet<string>): string[] {
  const letters = [...text.normalize('NFC')].map(keystrokesOf);
  const names: string[] = [];
  let start = 0;
  while (start < letters.length && names.length < MAX_NAMES) {
    let keys = '';
    let nameEnd = 0;
    for (let end = start + 1; end <= letters.length; end++) {
      keys += letters[end - 1];
      if (known.has(keys) && !isInitials(keys)) nameEnd = end;
    }
    if (nameEnd > 0) names.push(letters.slice(start, nameEnd).join(''));
    // Spacing and punctuation have no keystrokes, so they end a word.
    start = nameEnd || letters.indexOf('', start) + 1 || letters.length;
  }
  return names;
}

/** Ways to read a query, as keystrokes, from the most literal to the most forgiving. */
function* interpretations(query: string, known: ReadonlySet<string>): Generator<string> {
  // The second is Korean typed in Latin mode: rkdska is 강남.
  const texts = new Set([query, convertQwertyToAlphabet(query.toLowerCase())]);
  for (const text of texts) yield keystrokesOf(text);
  // Only the names count: 부산 and 해운대구 in an address, or 울릉 in 울릉도.
  for (const text of texts) {
    const names = namesIn(text, known);
    yield* names.slice(1).map((name, previous) => names[previous] + name);
    yield* names.slice(0, 1);
  }
}

/** Regions and districts that match what has been typed so far, best first. */
export function searchAreas(query: string, leadingRegion: Region | null = null): AreaMatch[] {
  const text = query.slice(0, MAX_QUERY_LENGTH);
  if (keystrokesOf(text) === '') return [];
  index ??= buildSearchIndex();

  for (const keys of interpretations(text, index.names)) {
    const matches = rankAreas(index.regions, keys);
    if (matches.length === 0) continue;
    const leading = matches.filter(({ area }) => area.region === leadingRegion);
    return [...new Set([...leading, ...matches])];
  }
  return [];
}

/**
 * The area that the keyboard's Search key chooses: the only match, or the only exact one.
 * Of several called 중구, it is the one in `leadingRegion`.
 */
export function unambiguousArea(
  matches: readonly AreaMatch[],
  leadingRegion: Region | null = null,
): Area | null {
  const exact = matches.filter(({ rank }) => EXACT_RANKS.includes(rank));
  // Exact matches are in order of rank within the leading region, and within the rest.
  const [first, second] = exact.length > 0 ? exact : matches;
  if (!first || !second) return first?.area ?? null;
  const isAlone =
    first.rank !== second.rank ||
    (first.area.region === leadingRegion && second.area.region !== leadingRegion);
  return exact.length > 0 && isAlone ? first.area : null;
}
