import { convertQwertyToAlphabet } from 'es-hangul';

import type { Area, Region } from './areas';
import { isInitials, keystrokesOf } from './keystrokes';
import { buildSearchIndex, type SearchIndex } from './searchIndex';
import { Rank, rankAreas, type AreaMatch } from './searchRank';

/** A whole address fits, even in English. The rest of a longer query is ignored. */
const MAX_QUERY_LENGTH = 120;

/** Spacing or punctuation, but no hyphen: Yeongdong-daero is one word. */
const WORD_BREAK = /\s|(?!\p{Pd})\p{P}/u;

/** The space in "Yeongdong daero" or "Pyeongchang dong", which name a road and a town. */
const BEFORE_SUFFIX = /\s+(?=대로|(?:daero|ro|gil|eup|myeon|dong(?!\W*(?:gu|district)))\b)/gi;

const EXACT_RANKS = [Rank.OfficialName, Rank.Region, Rank.Name, Rank.Alias];

let searchIndex: SearchIndex | undefined;

/** The words of a text, as keystrokes. */
function wordsOf(text: string, { addressStarts }: SearchIndex): string[] {
  return addressStarts
    .reduce((spaced, start) => spaced.replace(start, '$1 $2 '), text.normalize('NFC'))
    .replace(BEFORE_SUFFIX, '')
    .split(WORD_BREAK)
    .map(keystrokesOf)
    .filter(Boolean);
}

/** The place names among `words`. Each is a whole word, or the longest run of them: 일산 동구. */
function namesIn(words: readonly string[], known: ReadonlySet<string>): string[] {
  for (let length = words.length; length > 0; length--) {
    const keys = words.slice(0, length).join('');
    if (known.has(keys) && !isInitials(keys)) return [keys, ...namesIn(words.slice(length), known)];
  }
  return words.length > 0 ? namesIn(words.slice(1), known) : [];
}

/** What the surest name in a text means, narrowed by each other name that agrees with it. */
function areasNamedIn(text: string, index: SearchIndex): AreaMatch[] {
  const [surest = [], ...others] = namesIn(wordsOf(text, index), index.names)
    .map((name) => rankAreas(index.regions, name).filter(({ rank }) => rank <= Rank.Alias))
    .sort(([a], [b]) => (a?.rank ?? Rank.None) - (b?.rank ?? Rank.None));
  return others.reduce((matches, other) => {
    const agreed = matches.filter(({ area }) => other.some((match) => match.area === area));
    return agreed.length > 0 ? agreed : matches;
  }, surest);
}

/** What a query finds in each way of reading it, from the most literal to the most forgiving. */
function* readings(query: string, index: SearchIndex): Generator<AreaMatch[]> {
  // The second is Korean typed in Latin mode: rkdska is 강남.
  const texts = new Set([query, convertQwertyToAlphabet(query.toLowerCase())]);
  for (const text of texts) yield rankAreas(index.regions, keystrokesOf(text));
  for (const text of texts) yield areasNamedIn(text, index);
}

/** Regions and districts that match what has been typed so far, best first. */
export function searchAreas(query: string, leadingRegion: Region | null = null): AreaMatch[] {
  const text = query.slice(0, MAX_QUERY_LENGTH);
  if (keystrokesOf(text) === '') return [];
  searchIndex ??= buildSearchIndex();

  for (const matches of readings(text, searchIndex)) {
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
