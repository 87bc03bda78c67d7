import { DISTRICTS, REGIONS } from '@/model/areas/areas';

import { opinetAreaCode } from './areaCodes';

test.each([
  ['16', '20'],
  ['07', '20'],
  ['1604', '2004'],
  ['0702', '2006'],
  ['0742', '2037'],
])('asks for %s as %s', (ours, theirs) => {
  expect(opinetAreaCode(ours)).toBe(theirs);
});

test('renumbers all of Gwangju and South Jeolla and nothing else', () => {
  for (const { code } of [...REGIONS, ...DISTRICTS]) {
    if (/^(16|07)/.test(code)) expect(opinetAreaCode(code)).toMatch(/^20/);
    else expect(opinetAreaCode(code)).toBe(code);
  }
});

test('never gives two districts the same code', () => {
  expect(new Set(DISTRICTS.map(({ code }) => opinetAreaCode(code))).size).toBe(DISTRICTS.length);
});
