import type { LatLng } from '../geo';
import table from './generated/places.json';

/** South-west corner, then north-east. */
export type Bounds = readonly [LatLng, LatLng];

type Place = { centre: LatLng; bounds: Bounds };

/** The mainland and Jeju. Baengnyeong and Dokdo would leave the view mostly sea. */
export const COUNTRY_BOUNDS: Bounds = [
  { lat: 33.1, lng: 125.9 },
  { lat: 38.65, lng: 129.65 },
];

type Row = [lat: number, lng: number, south: number, west: number, north: number, east: number];

const places = new Map(
  Object.entries(table).map(([code, row]): [string, Place] => {
    const [lat, lng, south, west, north, east] = row as Row;
    const bounds: Bounds = [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ];
    return [code, { centre: { lat, lng }, bounds }];
  }),
);

function placeOf(areaCode: string): Place {
  const place = places.get(areaCode);
  if (!place) throw new RangeError('Unknown area code');
  return place;
}

/** A point well inside the land of a district or region. Throws for an unknown code. */
export function centreOf(areaCode: string): LatLng {
  return placeOf(areaCode).centre;
}

/** The box around a district or region, far islands included. Throws for an unknown code. */
export function boundsOf(areaCode: string): Bounds {
  return placeOf(areaCode).bounds;
}
