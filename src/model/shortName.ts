import { memoize } from '@/utils/memoize';

/** Ltd., LLC and the like. NFKC has already turned ㈜ into (주). */
const LEGAL_FORM = /\((?:주|유|유한|합|합자|사|재)\)|(?:주식|유한|합자|합명)회사/g;

/** Stands in for any legal form. */
const MARK = '㈜';

const STATION = '주유소';

/** Endings that mark a word as a company's name rather than a station's. */
const TRADES = '에너지|석유|유업|유화|유통|상사|홀딩스|개발|도로공사|오일뱅크|칼텍스|직영';
const COMPANY = new RegExp(`(?:${TRADES})$|^(?:SK|GS|S-?OIL|에쓰오일)$`, 'i');
const JOINED_COMPANY = new RegExp(`^.+(?:${TRADES})|^(?:SK|GS)(?=[가-힣])`);

/** Chains that put their own name before a branch's, often with no legal form to mark it. */
const CHAIN =
  /^(?:구도일|디오티디|피트인 ?하이웨이|피트인|좋은기름나라|오일필드|케이피에스|풀무원푸드앤컬처|에너지 ?플러스 ?허브|SK행복충전)(?:주유소)? ?/;

/** Words that cannot name a station alone. */
const GENERIC =
  /주유소|셀프|self|\bIC(?![가-힣])|직영|알뜰|본점|지점|산업|판매|제?\d+호?점?|\(.*\)|\s/gi;

function isDistinctive(text: string, letters = 1): boolean {
  return text.replace(GENERIC, '').length >= letters;
}

/** Gives the many spellings of one thing a single form, and drops what says nothing. */
function tidy(name: string): string {
  return name
    .normalize('NFKC')
    .replace(LEGAL_FORM, MARK)
    .replace(/\((?:SK|GS|S-?OIL)\)/gi, '')
    .replace(/셀프\s*\(?self\)?/gi, '셀프')
    .replace(/주유소?[/,]?\S*충전소|충전소주유소|주유소지점/g, STATION)
    .replace(/\s(?:LPG|수소)?충전소,?/g, ' ')
    .replace(/\s(?:P-OIL|\S+고속(?=\())/g, '') // 망향주유소 경부고속(부산방향)
    .replace(/농업협동조합/g, '농협')
    .replace(/\(([^()]+(?:주유소|셀프))\)/g, ' $1') // 대득에너지(금천셀프주유소)
    .replace(/\s+(?=주유소|\()/g, '');
}

/** The legal form is written against the company's name, on either side of it. */
function wordsOutsideCompany(name: string): string[] {
  const [before = '', ...rest] = name.split(MARK);
  const leading = before.split(/\s+/).filter(Boolean);
  const trailing = rest.join(' ').split(/\s+/).filter(Boolean);
  if (rest.length === 0) return leading;

  // ㈜서울에너지 궁동주유소, but not ㈜백운주유소 인천점
  if (leading.length === 0) {
    const [first = '', ...others] = trailing;
    return !first.includes(STATION) && isDistinctive(others.join(' ')) ? others : trailing;
  }
  // 대신석유㈜대우주유소, but not 파주경인 ㈜곡송
  if (leading.length === 1 && !before.includes(STATION) && isDistinctive(trailing.join(''))) {
    return /\s$/.test(before) && !name.includes(STATION) ? leading : trailing;
  }
  // 두바이주유소 도안씨티㈜, but not 풍경주유소 ㈜풍경에너지
  const endsInCompany = leading.length > 1 && !/\s$/.test(before);
  if (endsInCompany && !leading[leading.length - 1]?.includes(STATION)) leading.pop();
  const after = trailing.join('');
  const stationFollows = !before.includes(STATION) && after.includes(STATION);
  return stationFollows && isDistinctive(after) ? trailing : leading;
}

/** Some names carry their company with no legal form: 천년에너지 광명주유소, SK큰나무셀프주유소. */
function withoutUnmarkedCompany(words: readonly string[]): string {
  const others = words.filter((word) => !COMPANY.test(word));
  const name = (isDistinctive(others.join(' ')) ? others : words).join(' ');
  const rest = name.replace(JOINED_COMPANY, '');
  const [head = ''] = rest.split(STATION);
  return !head.startsWith(' ') && isDistinctive(head, 2) ? rest : name;
}

function withoutChain(name: string): string {
  const branch = name.replace(CHAIN, '');
  return isDistinctive(branch, 2) ? branch : name;
}

/** A station's own name without its company, for rows. Blank only for a blank name. */
export const stationName = memoize((registeredName: string): string => {
  const words = withoutChain(wordsOutsideCompany(tidy(registeredName)).join(' '))
    .split(' ')
    .map((word) => word.replace(/^직영/, ''))
    .filter((word) => word !== '' && word !== '지점');
  return (
    withoutUnmarkedCompany(words).replace('직영주유소', STATION).trim() || registeredName.trim()
  );
});

/**
 * The part of a station's name that tells it from its neighbours, for a map label. It drops the
 * company and 주유소, and keeps 셀프 and an expressway's direction. Blank only for a blank name.
 */
export const shortName = memoize((registeredName: string): string => {
  const words = stationName(registeredName).replaceAll(STATION, '').split(' ');
  return [...new Set(words)].join(' ').trim() || registeredName.trim();
});
