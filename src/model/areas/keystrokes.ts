import { disassemble, getChoseong } from 'es-hangul';

import { memoize } from '@/utils/memoize';

const FULL_WIDTH = /[\uFF01-\uFF5E]/g;

/** A lone initial consonant that decomposed (NFD) text leaves behind. */
const CONJOINING_INITIAL = /[\u1100-\u1112]/g;

/** Spacing, punctuation, and the dots that Cheonjiin keyboards show in an unfinished vowel. */
const IGNORED = /[\s.,:'’()/_\-\u2010-\u2015\u00B7\u318D\u119E\u11A2\u2025]/g;

/** Hangul fillers and format characters, which draw nothing and arrive in pasted text. */
const INVISIBLE = /[\u115F\u1160\u3164\uFFA0\p{Cf}]/gu;

/** Phone keyboards turn two taps of a key into its tense consonant: ㄱㄱ for 경기 shows as ㄲ. */
const DOUBLED: Record<string, string> = {
  ㄲ: 'ㄱㄱ',
  ㄸ: 'ㄷㄷ',
  ㅃ: 'ㅂㅂ',
  ㅆ: 'ㅅㅅ',
  ㅉ: 'ㅈㅈ',
};

/** Names reuse few syllables, and taking one apart is most of the work of indexing them. */
const keysOfLetter = memoize((letter: string) =>
  [...disassemble(letter)].map((key) => DOUBLED[key] ?? key).join(''),
);

/**
 * Spells text as the keys that type it. A Korean keyboard shows 섳 on the way to 서초, and as keys
 * the first is a prefix of the second: ㅅㅓㅊ, ㅅㅓㅊㅗ.
 */
export function keystrokesOf(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(FULL_WIDTH, (letter) => letter.normalize('NFKC'))
    .replace(CONJOINING_INITIAL, (letter) => getChoseong(letter))
    .replace(IGNORED, '')
    .toLowerCase()
    .replace(/[가-힣ㄱ-ㅣ]/g, keysOfLetter);
}

export function isInitials(keys: string): boolean {
  return /^[ㄱ-ㅎ]+$/.test(keys);
}
