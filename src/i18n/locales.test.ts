import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BRANDS } from '@/model/brand';
import { FUEL_TYPES } from '@/model/fuel';
import { FACILITIES } from '@/model/station';

import { languageFor } from '.';
import en from './locales/en.json';
import ko from './locales/ko.json';

const flatten = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([name, message]) =>
    typeof message === 'string'
      ? [[prefix + name, message]]
      : flatten(message, `${prefix}${name}.`),
  );
const [english, korean] = [en, ko].map((messages) => new Map(flatten(messages)));
const placeholdersIn = (message) => (message.match(/{{.*?}}/g) ?? []).sort();

const code = ['app', 'src']
  .map((folder) => join(__dirname, '../..', folder))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

/** Written out, or built as `group.${name}` from a name that the code holds. */
function isUsed(key) {
  const [group, name] = key.split('.');
  return (
    code.includes(`'${key}'`) || (code.includes(`\`${group}.\${`) && code.includes(`'${name}'`))
  );
}

/** Korean says "yesterday" where English gives the date, and names the area or fuel. */
const WORDED_APART = ['time.yesterday', 'ranking.empty', 'area.entire'];

test('both languages have the same keys, each with the same placeholders', () => {
  const shape = (messages) =>
    Object.fromEntries(
      [...messages].map(([key, text]) => [key, WORDED_APART.includes(key) || placeholdersIn(text)]),
    );
  expect(shape(korean)).toEqual(shape(english));
});

test('no message is blank, or needs the plural rules that Hermes lacks', () => {
  const isFaulty = ([key, text]) =>
    !text.trim() || text.includes('{{count') || /_(one|other)$/.test(key);
  expect([...english, ...korean].filter(isFaulty)).toEqual([]);
});

test('no key is unused', () => {
  expect([...english.keys()].filter((key) => !isUsed(key))).toEqual([]);
});

test('every fuel, brand, facility and month has a name', () => {
  const groups = [Object.keys(en.fuel), Object.keys(en.brand), Object.keys(en.facility)];
  expect(groups).toEqual(
    [FUEL_TYPES, BRANDS, FACILITIES].map((all) => expect.arrayContaining([...all])),
  );
  expect([en, ko].map(({ time }) => time.months.split(' ').length)).toEqual([12, 12]);
});

test.each([
  [['ko', 'en'], 'ko'],
  [['en', 'ko'], 'en'],
  [['ja', 'ko'], 'ko'],
  [['ja'], 'en'],
  [[], 'en'],
])('a device that prefers %j gets %s', (preferred, language) => {
  expect(languageFor(preferred.map((languageCode) => ({ languageCode })))).toBe(language);
});
