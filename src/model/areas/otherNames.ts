/** What else drivers call an area. These lists are model-labelled. */

type ByAreaCode<Name> = Readonly<Record<string, readonly Name[]>>;

export type NamePair = readonly [korean: string, english: string];

const MERGED_CITY = ['전남광주', '전남광주통합특별시', 'Jeonnam-Gwangju'];

/** The old provinces, each of which is a north and a south region. */
const CHUNGCHEONG = ['충청도', 'Chungcheong-do', 'Chungcheong'];
const JEOLLA = ['전라도', 'Jeolla-do', 'Jeolla'];
const GYEONGSANG = ['경상도', 'Gyeongsang-do', 'Gyeongsang'];

/** Official, former and romanised names. */
export const REGION_NAMES: ByAreaCode<string> = {
  '01': ['서울특별시', '서울시', 'Seoul-si'],
  '02': ['경기도', 'Gyeonggi-do'],
  '03': ['강원특별자치도', '강원도', 'Gangwon-do'],
  '04': ['충청북도', 'Chungbuk', 'Chungcheongbuk-do', 'Chungcheongbuk', ...CHUNGCHEONG],
  '05': ['충청남도', 'Chungnam', 'Chungcheongnam-do', 'Chungcheongnam', ...CHUNGCHEONG],
  '06': [
    '전북특별자치도',
    '전라북도',
    'Jeonbuk',
    'Jeonbuk-do',
    'Jeollabuk-do',
    'Jeollabuk',
    ...JEOLLA,
  ],
  '07': ['전라남도', 'Jeonnam', 'Jeollanam-do', 'Jeollanam', ...JEOLLA, ...MERGED_CITY],
  '08': ['경상북도', 'Gyeongbuk', 'Gyeongsangbuk-do', 'Gyeongsangbuk', ...GYEONGSANG],
  '09': ['경상남도', 'Gyeongnam', 'Gyeongsangnam-do', 'Gyeongsangnam', ...GYEONGSANG],
  '10': ['부산광역시', '부산시', 'Busan-si', 'Pusan'],
  '11': ['제주특별자치도', '제주도', 'Jeju-do'],
  '14': ['대구광역시', '대구시', 'Daegu-si'],
  '15': ['인천광역시', '인천시', 'Incheon-si'],
  '16': ['광주광역시', '광주시', 'Gwangju-si', ...MERGED_CITY],
  '17': ['대전광역시', '대전시', 'Daejeon-si'],
  '18': ['울산광역시', '울산시', 'Ulsan-si'],
  '19': ['세종특별자치시'],
};

/** Districts that are better known as islands. */
export const ISLAND_NAMES: ByAreaCode<string> = {
  '0844': ['울릉도', 'Ulleung-do'],
  '0910': ['거제도', 'Geoje-do'],
  '0934': ['남해도', 'Namhae-do'],
  '1512': ['영종도', 'Yeongjong-do'],
  '1531': ['강화도', 'Ganghwa-do'],
};

/** Prices are listed by city, so a ward finds its city. */
export const WARDS: ByAreaCode<NamePair> = {
  '0201': [
    ['장안구', 'Jangan-gu'],
    ['권선구', 'Gwonseon-gu'],
    ['팔달구', 'Paldal-gu'],
    ['영통구', 'Yeongtong-gu'],
  ],
  '0202': [
    ['수정구', 'Sujeong-gu'],
    ['중원구', 'Jungwon-gu'],
    ['분당구', 'Bundang-gu'],
  ],
  '0204': [
    ['만안구', 'Manan-gu'],
    ['동안구', 'Dongan-gu'],
  ],
  '0205': [
    ['원미구', 'Wonmi-gu'],
    ['소사구', 'Sosa-gu'],
    ['오정구', 'Ojeong-gu'],
  ],
  '0212': [
    ['상록구', 'Sangnok-gu'],
    ['단원구', 'Danwon-gu'],
  ],
  '0219': [
    ['덕양구', 'Deogyang-gu'],
    ['일산', 'Ilsan'],
    ['일산동구', 'Ilsandong-gu'],
    ['일산서구', 'Ilsanseo-gu'],
  ],
  '0220': [
    ['처인구', 'Cheoin-gu'],
    ['기흥구', 'Giheung-gu'],
    ['수지구', 'Suji-gu'],
  ],
  '0224': [
    ['만세구', 'Manse-gu'],
    ['효행구', 'Hyohaeng-gu'],
    ['병점구', 'Byeongjeom-gu'],
    ['동탄구', 'Dongtan-gu'],
  ],
  '0401': [
    ['상당구', 'Sangdang-gu'],
    ['서원구', 'Seowon-gu'],
    ['흥덕구', 'Heungdeok-gu'],
    ['청원구', 'Cheongwon-gu'],
  ],
  '0502': [
    ['동남구', 'Dongnam-gu'],
    ['서북구', 'Seobuk-gu'],
  ],
  '0601': [
    ['완산구', 'Wansan-gu'],
    ['덕진구', 'Deokjin-gu'],
  ],
  '0801': [
    ['남구', 'Nam-gu'],
    ['북구', 'Buk-gu'],
  ],
  '0902': [
    ['의창구', 'Uichang-gu'],
    ['성산구', 'Seongsan-gu'],
    ['마산', 'Masan'],
    ['마산합포구', 'Masanhappo-gu'],
    ['마산회원구', 'Masanhoewon-gu'],
    ['진해구', 'Jinhae-gu'],
  ],
};

/** Incheon's districts before they were renamed in 2018 and redrawn in 2026. */
export const FORMER_NAMES: ByAreaCode<NamePair> = {
  '1503': [['남구', 'Nam-gu']],
  '1511': [
    ['중구', 'Jung-gu'],
    ['동구', 'Dong-gu'],
  ],
  '1512': [['중구', 'Jung-gu']],
  '1513': [['서구', 'Seo-gu']],
  '1514': [['서구', 'Seo-gu']],
};
