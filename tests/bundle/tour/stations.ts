// One district's stations get all that is hardest to lay out.
import type { ServedStation } from '../../support/inventedStations';

export const HARD_DISTRICT = '0116';

const LONG_NAMES = [
  '예시에너지(주) 예시고속도로고인돌휴게소(서울방향)셀프주유소',
  '예시드림월드제일셀프주유소',
  'WWW MEGA SELF주유소',
];
/** The first is unusually low. The rest tie, beyond tenth place. */
const GASOLINE = [1389, 1699, 1699, 1725, 1748, 1788, 1799];
const TIE = 1888;

const EVERY_FACILITY = { TEL: '02-2345-6789', CVS_YN: 'Y', MAINT_YN: 'Y', KPETRO_YN: 'Y' };

export function harden(station: ServedStation, index: number): void {
  station.name = LONG_NAMES[index] ?? station.name;
  station.road += ' (예시동, 예시복합상가)';
  station.detail = EVERY_FACILITY;
  // Diesel runs the other way, so that the last station is in its ten. None sells premium.
  station.prices = { B027: GASOLINE[index] ?? TIE, D047: 1690 - 5 * index };
}

export const hardStations = (stations: ServedStation[]): ServedStation[] =>
  stations.filter(({ district }) => district === HARD_DISTRICT);
