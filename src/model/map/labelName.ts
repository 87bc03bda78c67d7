import { memoize } from '@/utils/memoize';

import { shortName } from '../shortName';
import { LABEL } from './labelSize';
import { textWidth } from './textWidth';

/** Self-service, and an expressway's direction: (목포), (하), 천안방향 or 상행. */
const ESSENTIAL = /셀프|self|\([가-힣]{1,4}\)|[가-힣]{2,3}(?:방향|방면)|[상하]행/gi;
/** How many characters stay at each end. The last ones stay only if no later part is essential. */
const KEPT = { start: 2, end: 4 };

const fits = (name: string): boolean =>
  textWidth(name, LABEL.nameFontSize, 'regular') <= LABEL.maxNameWidth;

/**
 * A station's name on its label. One that is too wide loses its middle, but never its direction or
 * 셀프, which are often all that tells two neighbours apart. Those may leave it over the limit.
 */
export const labelName = memoize((registeredName: string): string => {
  const short = shortName(registeredName);
  if (fits(short)) return short;

  const name = short.replace(/[ (]([가-힣]{1,4}) ?(?:방향|방면)\)?/, '($1)');
  const isKept = essentialCharacters(name);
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
});

/** For each character, whether it must stay. */
function essentialCharacters(name: string): boolean[] {
  const isKept = Array.from({ length: name.length }, (_, i) => i < KEPT.start);
  for (const { index, 0: part } of name.matchAll(ESSENTIAL)) {
    isKept.fill(true, index, index + part.length);
  }
  return isKept.includes(true, KEPT.start) ? isKept : isKept.fill(true, -KEPT.end);
}
