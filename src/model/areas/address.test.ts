import { districtOf, townOf } from './address';
import { DISTRICTS, findArea } from './areas';

const SEOUL_CITY_HALL = { lat: 37.5663, lng: 126.9779 };

const station = (roadAddress: string, lotAddress: string | null = null, at = SEOUL_CITY_HALL) => ({
  id: 'A',
  name: '주유소',
  brand: 'SK' as const,
  roadAddress,
  lotAddress,
  ...at,
});

test('reads every district from its address, wherever the station stands', () => {
  const misread = DISTRICTS.filter((district) => {
    const { region } = findArea(district.code)!;
    return districtOf(station(`${region.name} ${district.name} 중앙로 1`)) !== district;
  });
  expect(misread).toEqual([]);
});

test.each([
  ['부산광역시  중구 대청로 1', '1001'],
  ['제주특별자치도제주시 내도동 580-3', '1101'],
  ['전남광주통합특별시 북구 하서로 47', '1603'],
  ['광주시 북구 하서로 47', '1603'],
  ['광주시 오포로 1', '0228'],
  ['경북 포항시 남구 대송로 290', '0801'],
  ['포항시 남구 대송로 290', '0801'],
  ['충 천안시 동남구 천안대로 1', '0502'],
  ['경북 군위군 군위읍 중앙길 1', '1432'],
  ['세종 소담로 40', '1901'],
  ['인천 남구 경인로 194', '1503'],
])('reads %s', (address, code) => {
  expect(districtOf(station(address))?.code).toBe(code);
  expect(districtOf(station('', address))?.code).toBe(code);
});

test('asks the outlines where the address names several districts, or none', () => {
  const airport = { lat: 37.4492, lng: 126.4508 };
  expect(districtOf(station('인천 중구 공항로 1', null, airport))?.name).toBe('영종구');
  expect(districtOf(station(''))?.code).toBe('0102');
  expect(districtOf(station('', null, { lat: 36, lng: 125 }))).toBeNull();
});

test.each([
  ['서울 양천구 신정로 236', '서울 양천구 신정3동 1294-6', '신정3동'],
  ['', '충남 부여군 내산면 율암리 134', '내산면'],
  ['', '경기 양주시 광사동233-6', '광사동'],
  ['', '인천 중구 항동7가91-3', '항동7가'],
  ['', '충북 청주시 서원구개신동 321-13', '개신동'],
  ['', '서울 강남구 압구정동 1', '압구정동'],
  ['', '경북 안동시 옥동 산12', '옥동'],
  ['충북 증평군 증평읍 삼보로 7', '충북 증평군 연탄리 507-1', '증평읍'],
  ['세종시 다정북로 221(다정동)', null, '다정동'],
  ['경기 하남시 미사동로40번길 3 (망월동, 상가)', null, '망월동'],
  ['서울 구로구 개봉동2길 5', null, null],
  ['', null, null],
])('the town of "%s" or "%s" is %s', (road, lot, town) => {
  expect(townOf(station(road, lot))).toBe(town);
});
