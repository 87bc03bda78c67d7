import * as v from 'valibot';

import { FUEL_TYPES } from '@/model/fuel';
import { isInKoreaBox } from '@/model/geo';
import { katecToLatLng } from '@/model/katec';
import {
  FACILITIES,
  type Facility,
  type Timestamp,
  type PricedStation,
  type Station,
  type DetailReply,
} from '@/model/station';
import { cleanText } from '@/utils/cleanText';
import { parseEach } from '@/utils/parseEach';

import { SourceError } from '../fuelSource';
import { brandFromCode, PRODUCT_CODES } from './productCodes';

// The longest real name has 24 characters. The limits bound what a bad reply can store.
const MAX_NAME_LENGTH = 80;
const MAX_ADDRESS_LENGTH = 120;
const MAX_CODE_LENGTH = 30;

const FACILITY_FLAGS = {
  carWash: 'CAR_WASH_YN',
  shop: 'CVS_YN',
  repairs: 'MAINT_YN',
  certified: 'KPETRO_YN',
} as const satisfies Record<Facility, string>;

/** Text that a row can do without: anything else in its place reads as blank. */
const textUpTo = (maxLength: number): v.GenericSchema<unknown, string> =>
  v.pipe(
    v.fallback(v.union([v.string(), v.number()]), ''),
    v.transform((value) => cleanText(String(value), maxLength)),
  );
const optionalText = (maxLength: number): v.GenericSchema<unknown, string> =>
  v.optional(textUpTo(maxLength), '');
const Code = optionalText(MAX_CODE_LENGTH);

const Numeric = v.union([
  v.number(),
  v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/),
    v.transform((digits) => Number(digits.replaceAll(',', ''))),
  ),
]);

const STATION_FIELDS = {
  UNI_ID: v.pipe(Code, v.nonEmpty()),
  OS_NM: optionalText(MAX_NAME_LENGTH),
  NEW_ADR: optionalText(MAX_ADDRESS_LENGTH),
  VAN_ADR: optionalText(MAX_ADDRESS_LENGTH),
  GIS_X_COOR: Numeric,
  GIS_Y_COOR: Numeric,
};

const Envelope = v.pipe(
  v.string(),
  // Opinet has sent raw line breaks inside strings, which JSON forbids.
  v.transform((body) => body.replace(/[\u0000-\u001f]/g, ' ').trim()),
  v.parseJson(),
  v.object({ RESULT: v.object({ OIL: v.array(v.unknown()) }) }),
);

const ListRow = v.object({ ...STATION_FIELDS, POLL_DIV_CD: Code, PRICE: Numeric });

const DetailPrice = v.object({ PRODCD: Code, PRICE: Numeric, TRADE_DT: Code, TRADE_TM: Code });

/** Blank prices are unreported. With no PRICE field anywhere, the format has changed. */
const PriceEntries = v.pipe(
  v.array(v.unknown()),
  v.check((all) => all.length === 0 || parseEach(v.object({ PRICE: v.unknown() }), all).length > 0),
);

const DetailRow = v.object({
  ...STATION_FIELDS,
  // Replies name the brand POLL_DIV_CO, and Opinet's guide POLL_DIV_CD.
  POLL_DIV_CO: Code,
  POLL_DIV_CD: Code,
  TEL: Code,
  CAR_WASH_YN: Code,
  CVS_YN: Code,
  MAINT_YN: Code,
  KPETRO_YN: Code,
  OIL_PRICE: v.nullish(PriceEntries, []),
});

type StationFields = v.InferOutput<v.ObjectSchema<typeof STATION_FIELDS, undefined>>;

/** Seven decimals are a centimetre. */
const roundDegrees = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;

function toStation(row: StationFields, brandCode: string): Station {
  const { lat, lng } = katecToLatLng(row.GIS_X_COOR, row.GIS_Y_COOR);
  return {
    id: row.UNI_ID,
    // A missing name is no reason to hide a cheap station.
    name: row.OS_NM || row.UNI_ID,
    brand: brandFromCode(brandCode),
    roadAddress: row.NEW_ADR,
    lotAddress: row.VAN_ADR || null,
    lat: roundDegrees(lat),
    lng: roundDegrees(lng),
  };
}

/** Report times are in Korean time, whatever the device's zone. */
function toTimestamp(date: string, time: string): Timestamp | null {
  const digits = /^(\d{4})(\d\d)(\d\d) (\d\d)(\d\d)(\d\d)$/;
  const stamp = `${date} ${time && time.padStart(6, '0')}`;
  if (!digits.test(stamp)) return null;
  const wallClock = stamp.replace(digits, '$1-$2-$3T$4:$5:$6');
  // Date would take 30 February for a day in March.
  const exists = new Date(`${wallClock}Z`).toJSON()?.startsWith(wallClock);
  return exists ? new Date(`${wallClock}+09:00`).toISOString() : null;
}

function toPrices(entries: readonly unknown[]): DetailReply['prices'] {
  // A price of 0 stands for a fuel that is not sold.
  const reported = parseEach(DetailPrice, entries).filter(({ PRICE }) => PRICE > 0);
  const prices: DetailReply['prices'] = {};
  for (const fuel of FUEL_TYPES) {
    const entry = reported.find(({ PRODCD }) => PRODCD === PRODUCT_CODES[fuel]);
    if (!entry) continue;
    prices[fuel] = {
      priceKrw: entry.PRICE,
      reportedAt: toTimestamp(entry.TRADE_DT, entry.TRADE_TM),
    };
  }
  return prices;
}

export function readEnvelope(body: string): unknown[] {
  const parsed = v.safeParse(Envelope, body);
  if (!parsed.success) throw new SourceError('failed');
  return parsed.output.RESULT.OIL;
}

/** Skips unreadable rows. If none is left, the format has changed or the reply is damaged. */
export function readListRows(rows: readonly unknown[]): PricedStation[] {
  const priced = parseEach(ListRow, rows)
    .map((row) => ({ station: toStation(row, row.POLL_DIV_CD), priceKrw: row.PRICE }))
    .filter(({ station }) => isInKoreaBox(station));
  if (priced.length === 0 && rows.length > 0) throw new SourceError('failed');
  return priced;
}

export function readDetail(
  rows: readonly unknown[],
  stationId: string,
  fetchedAt: Timestamp,
): DetailReply {
  const row = parseEach(DetailRow, rows).find(({ UNI_ID }) => UNI_ID === stationId);
  const station = row && toStation(row, row.POLL_DIV_CO || row.POLL_DIV_CD);
  if (!station || !isInKoreaBox(station)) throw new SourceError('failed');
  return {
    station,
    prices: toPrices(row.OIL_PRICE),
    phone: row.TEL || null,
    facilities: FACILITIES.filter((facility) => row[FACILITY_FLAGS[facility]] === 'Y'),
    fetchedAt,
  };
}
