import { memoize } from '@/utils/memoize';

import { tellApart } from './tellApart';

/** Ltd., LLC and the like, some with a bracket missing. NFKC has already turned ㈜ into (주). */
const LEGAL_FORM =
  /\((?:주|유|유한|합|합자|사|재)\)|^\s*[주유]\)|(?:주식|유한(?:책임)?|합자|합명)회사|농업회사법인/g;

/** Every legal form is rewritten as this one. */
const LEGAL_MARK = '㈜';

/** "Fuel station". */
const STATION_SUFFIX = '주유소';

/** A word with one of these in it names a station, not a company. */
const STATION_WORD = /주유소|셀프|self|스테이션/i;

/** A branch name, such as 동부지점 (east branch), needs its company's name to mean anything. */
const BRANCH = /..(?:점|사업소)$/;

const REFINERS = 'SK에너지|(?:지에스|GS)칼텍스|(?:HD)?현대오일뱅크|에쓰오일|S-?OIL|SK|GS';
const REFINER = new RegExp(`^(?:${REFINERS})$`, 'i');
const BRAND_TAG = new RegExp(`\\((?:${REFINERS})\\)`, 'gi');

/** A company's name, known by its ending. Inside a word these mean nothing: 가람유통단지주유소. */
const COMPANY = /.(?:에너지|석유|유업|유화|유통|상사|홀딩스|개발|도로공사|오일뱅크|칼텍스|직영)$/;

/** Chains that put their own name first, with no legal form to mark it. */
const CHAIN =
  /^(?:구도일|디오티디|피트인 ?하이웨이|피트인|좋은기름나라|오일필드|케이피에스|풀무원푸드앤컬처|에너지 ?플러스 ?허브|SK행복충전)(?:주유소)? ?/;

const BRAND_PREFIX = /^(?:SK|GS)(?=[가-힣])/i;

/** Words that cannot name a station alone. */
const GENERIC_WORDS =
  /주유소|셀프|self|\bIC(?![가-힣])|직영|알뜰|본점|지점|산업|판매|^오일뱅크|제?\d+호?점?|\(.*\)|\s/gi;

/** Without 주유소 these would read as the brand or a rank, and 현대주유소 may well sell GS. */
const BRAND_OR_NUMBER =
  /^(?:SK|GS|LG|S-?OIL|NH|에스케이|지에스|에쓰오일|현대|(?:현대)?오일뱅크|알뜰|농협|셀프|제?\d+호?)$/i;

/** 원 or 신평 alone would not read as a station in a row. */
const MIN_LETTERS_WITHOUT_SUFFIX = 4;

function isDistinctive(text: string, letters = 1): boolean {
  return text.replace(GENERIC_WORDS, '').length >= letters;
}

function wordsOf(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

function unifySpelling(name: string): string {
  return name
    .normalize('NFKC')
    .replace(LEGAL_FORM, LEGAL_MARK)
    .replace(/셀프\s*\(?self\)?/gi, '셀프')
    .replace(/직영점/g, '직영')
    .replace(/농업협동조합/g, '농협');
}

/** Also unifies spacing, and drops brand tags, road names and LPG or hydrogen suffixes. */
function normalizeName(name: string): string {
  return unifySpelling(name)
    .replace(BRAND_TAG, '')
    .replace(/주유소?[/,]?\S*충전소|충전소[/,]?주유소|주유소\s?지점/g, STATION_SUFFIX)
    .replace(/\s(?:LPG|수소)?충전소,?/g, ' ')
    .replace(/\s(?:P-OIL|\S+고속(?=\())/g, '') // 망향주유소 경부고속(부산방향)
    .replace(/주유소\([^()]+지점\)/g, STATION_SUFFIX) // 신암로주유소(금강개발대구지점)
    .replace(/\(([^()]*주유소|[^()]+셀프)\)/g, ' $1') // 대득에너지(금천셀프주유소)
    .replace(/\s([^\s()]+방향)\s*$/, '($1)') // 정읍주유소 천안방향
    .replace(/\s+(?=주유소|\()/g, '');
}

/** A name that is only a company and its branch, such as ㈜한영 동부지점, or else null. */
function companyAndBranch(name: string): string[] | null {
  if (STATION_WORD.test(name)) return null;
  const words = wordsOf(name.replaceAll(LEGAL_MARK, ' ')).filter((word) => !REFINER.test(word));
  const branch = words.findIndex((word) => BRANCH.test(word));
  return branch < 0 ? null : words.slice(0, branch + 1);
}

/** The words left once the company is removed. Its name is the word that touches the legal mark. */
function wordsOutsideCompany(name: string): string[] {
  const [before = '', ...rest] = name.split(LEGAL_MARK);
  const leading = wordsOf(before);
  const trailing = wordsOf(rest.join(' '));
  if (rest.length === 0) return leading;

  // Company first: ㈜서울에너지 궁동주유소, but not ㈜백운주유소 인천점
  const [first = '', ...others] = trailing;
  const afterCompany =
    !first.includes(STATION_SUFFIX) && isDistinctive(others.join(' ')) ? others : [];
  if (leading.length === 0) return afterCompany.length > 0 ? afterCompany : trailing;
  // Company between a chain and its branch: 구도일주유소 ㈜디오티디 인천킹크랩
  if (before.includes(STATION_SUFFIX) && before.replace(CHAIN, '') === '') {
    return [...leading, ...afterCompany];
  }
  // Company just before the mark: 대신석유㈜대우주유소, but not 파주경인 ㈜곡송
  const after = trailing.join('');
  if (leading.length === 1 && !STATION_WORD.test(before) && isDistinctive(after)) {
    return /\s$/.test(before) && !name.includes(STATION_SUFFIX) ? leading : trailing;
  }
  // Company last: 두바이주유소 도안씨티㈜, but not 풍경주유소 ㈜풍경에너지 or 가온 네트웍스㈜
  const last = leading[leading.length - 1] ?? '';
  const endsInCompany = STATION_WORD.test(before) && !/\s$/.test(before);
  if (endsInCompany && !STATION_WORD.test(last) && !BRANCH.test(last)) leading.pop();
  const stationFollows = !before.includes(STATION_SUFFIX) && after.includes(STATION_SUFFIX);
  return stationFollows && isDistinctive(after) ? trailing : leading;
}

/** Removes what `pattern` matches, unless too little would be left to name the station. */
function stripIfDistinctive(pattern: RegExp, name: string): string {
  const rest = name.replace(pattern, '');
  const [head = ''] = rest.split(STATION_SUFFIX);
  return !head.startsWith(' ') && isDistinctive(head, 2) ? rest : name;
}

/** Also removes a company that no legal mark sets off: 천년에너지 광명주유소. */
function ownName(name: string): string {
  const words = wordsOutsideCompany(name)
    .map((word) => word.replace(/^직영/, ''))
    .filter((word) => word !== '지점');
  const own = words.filter((word, index) => {
    const next = words[index + 1];
    const isRepeatedOrBranch =
      next?.includes(STATION_SUFFIX) && (next.startsWith(word) || word.endsWith('지점'));
    return !COMPANY.test(word) && !REFINER.test(word) && !isRepeatedOrBranch;
  });
  const joined = (isDistinctive(own.join(' ')) ? own : words).join(' ').trim();
  // 디오티디 아산부엉이주유소 has a name of its own, but 구도일주유소 두꺼비 needs its chain's.
  const afterChain = stripIfDistinctive(CHAIN, joined);
  return afterChain.includes(STATION_SUFFIX) ? afterChain : joined;
}

/** The registered name without its legal form. */
function fullName(registeredName: string): string {
  return wordsOf(unifySpelling(registeredName).replaceAll(LEGAL_MARK, ' ')).join(' ');
}

function withoutSuffix(name: string): string {
  const short = wordsOf(name.replaceAll(STATION_SUFFIX, '')).join(' ');
  return short === '' || BRAND_OR_NUMBER.test(short) ? name : short;
}

/** A station's own name, with 주유소 and without its company, for rows. Blank only for a blank name. */
export const stationName = memoize((registeredName: string): string => {
  const normalized = normalizeName(registeredName);
  const name = (companyAndBranch(normalized)?.join(' ') ?? ownName(normalized)).replace(
    /\s*(?:직영)?주유소/g,
    STATION_SUFFIX,
  );
  if (name === '') return registeredName.trim();
  const needsSuffix =
    normalized.includes(STATION_SUFFIX) || name.length < MIN_LETTERS_WITHOUT_SUFFIX;
  return needsSuffix && !name.includes(STATION_SUFFIX) ? name + STATION_SUFFIX : name;
});

/**
 * The part of a station's name that tells it from its neighbours, for a map label. It drops the
 * company and 주유소, and keeps 셀프 and an expressway's direction. Blank only for a blank name.
 */
export const shortName = memoize((registeredName: string): string => {
  const own = stationName(registeredName);
  const branch = companyAndBranch(own)?.pop();
  return withoutSuffix(branch ?? stripIfDistinctive(BRAND_PREFIX, stripIfDistinctive(CHAIN, own)));
});

/** The `stationName` of each station in one list. Two that would be the same keep their companies. */
export function stationNames(registeredNames: readonly string[]): string[] {
  return tellApart(registeredNames, [stationName, fullName]);
}

/** The `shortName` of each station in one list. Two that would be the same lose less. */
export function shortNames(registeredNames: readonly string[]): string[] {
  return tellApart(registeredNames, [
    shortName,
    (name) => withoutSuffix(stationName(name)),
    (name) => withoutSuffix(fullName(name)),
    fullName,
  ]);
}

/** Whether the registered name says more than `stationName`, such as which company runs it. */
export function hasUsefulRegisteredName(registeredName: string): boolean {
  const gist = (name: string): string =>
    fullName(name)
      .replace(BRAND_TAG, '')
      .replace(/주유소|직영|[\s()]/g, '');
  return gist(registeredName) !== gist(stationName(registeredName));
}
