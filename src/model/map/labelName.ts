import { memoize } from '@/utils/memoize';

import { shortName, shortNames } from '../shortName';
import { tellApart } from '../tellApart';
import { LABEL } from './labelSize';
import { textWidth } from './textWidth';

/** Self-service, and an expressway's direction: (목포), (하), 천안방향 or 상행. */
const ESSENTIAL = /셀프|self|\([가-힣]{1,4}\)|[가-힣]{2,3}(?:방향|방면)|[상하]행/gi;
/** How many characters stay. The last ones stay only if no other part after the start must. */
const KEPT = { start: 2, end: 4, difference: 2 };

type Span = readonly [start: number, length: number];

const fits = (name: string): boolean =>
  textWidth(name, LABEL.nameFontSize, 'regular') <= LABEL.maxNameWidth;

/** A name that is too wide first loses the 방향 of its direction. */
const tighten = (name: string): string =>
  fits(name) ? name : name.replace(/[ (]([가-힣]{1,4}) ?(?:방향|방면)\)?/, '($1)');

const firstDifference = (name: string, other: string): number =>
  name.split('').findIndex((character, i) => character !== other[i]);

/** For each character, whether it must stay. */
function essentialCharacters(name: string, spans: readonly Span[]): boolean[] {
  const isKept = Array.from({ length: name.length }, (_, i) => i < KEPT.start);
  for (const { index, 0: part } of name.matchAll(ESSENTIAL)) {
    isKept.fill(true, index, index + part.length);
  }
  for (const [start, length] of spans) if (start >= 0) isKept.fill(true, start, start + length);
  const keepsEnd = spans.length === 0 && !isKept.includes(true, KEPT.start);
  return keepsEnd ? isKept.fill(true, -KEPT.end) : isKept;
}

/** Cuts a name from its end backwards until it fits, sparing its essentials and `spans`. */
function elide(name: string, spans: readonly Span[] = []): string {
  const isKept = essentialCharacters(name, spans);
  const isShown = isKept.map(() => true);
  let elided = name;
  for (let i = name.length - 1; i >= 0 && !fits(elided); i--) {
    if (isKept[i]) continue;
    isShown[i] = false;
    elided = isShown
      .map((shown, at) => (shown ? name[at] : '…'))
      .join('')
      .replace(/ ?…[… ]*/g, '…');
  }
  return elided;
}

/**
 * A station's name on its label. One that is too wide loses its middle, but never its direction or
 * 셀프, which are often all that tells two neighbours apart. Those may leave it over the limit.
 */
export const labelName = memoize((registeredName: string): string =>
  elide(tighten(shortName(registeredName))),
);

/** The `labelName` of each station in one list. Two that would be the same keep their difference. */
export function labelNames(registeredNames: readonly string[]): string[] {
  const shorts = shortNames(registeredNames);
  const distinctName = (name: string): string => shorts[registeredNames.indexOf(name)] ?? name;

  function besideTwins(registeredName: string): string {
    const shared = labelName(registeredName);
    const name = tighten(distinctName(registeredName));
    const differences = registeredNames
      .filter((other) => labelName(other) === shared)
      .map((twin): Span => [firstDifference(name, tighten(distinctName(twin))), KEPT.difference]);
    return elide(name, [[name.indexOf(shared), shared.length], ...differences]);
  }

  return tellApart(registeredNames, [labelName, besideTwins, distinctName]);
}
