import type { GeometryCollection, Polygon, Position } from 'geojson';
import simplify from 'simplify-js';
import { topology } from 'topojson-server';
import type * as TopoJson from 'topojson-specification';

import type { District } from '../../src/model/areas/areas';
import type { Ring } from '../../src/model/areas/rings';
import { metresBetween } from '../../src/model/geo';
import { chainRings } from './chain';
import { boxAround, squareMetresOf, toLatLng, toMetres } from './measure';
import type { Piece } from './pieces';

const TOLERANCE_M = 200;

/** In a city, the other side of the road is often another district. */
const CITY_TOLERANCE_M = TOLERANCE_M / 3;

/** A coast can be coarser: it separates no districts, and a position just off it finds the nearest. */
const COAST_COARSENING = 3;

/** Smaller rings are rocks, or slivers between shapes that do not quite meet. */
const MIN_RING_M2 = 200_000;

/** Dokdo's two islets are smaller than that, and far from any other land. */
const DOKDO_WEST_LNG = 131.8;

function simplifyArc(arc: Position[], tolerance: number): Position[] {
  // An islet narrower than the tolerance would collapse into a line.
  const span = metresBetween(...boxAround(arc.map(toLatLng)));
  const points = arc.map((position) => ({ ...toMetres(toLatLng(position)), position }));
  const kept = simplify(points, Math.min(tolerance, span / 6), true) as typeof points;
  return kept.map(({ position }) => position);
}

/** How many of the shapes run along each arc. */
function countArcs(shapes: readonly TopoJson.Polygon[]): Map<number, number> {
  const counts = new Map<number, number>();
  for (const signed of shapes.flatMap(({ arcs }) => arcs.flat())) {
    // TopoJSON writes an arc that is walked backwards as the complement of its index.
    const arc = signed < 0 ? ~signed : signed;
    counts.set(arc, (counts.get(arc) ?? 0) + 1);
  }
  return counts;
}

function isWorthKeeping(ring: Ring): boolean {
  return squareMetresOf(ring) >= MIN_RING_M2 || ring.some(({ lng }) => lng > DOKDO_WEST_LNG);
}

/**
 * Cuts the land into borders and simplifies each once, so that neighbours, and a region and its
 * districts, still agree. Returns a function that gives an area's rings, largest first.
 */
export function outlineTracer(pieces: readonly Piece[]): (areaCode: string) => Ring[] {
  const land: GeometryCollection<Polygon> = {
    type: 'GeometryCollection',
    geometries: pieces.map(({ edge }) => ({ type: 'Polygon', coordinates: [edge] })),
  };
  const exact = topology({ land });
  const shapes = (exact.objects.land as TopoJson.GeometryCollection)
    .geometries as TopoJson.Polygon[];
  const shapesWhere = (wanted: (district: District) => boolean) =>
    shapes.filter((_, index) => pieces[index]?.districts.some(wanted));

  const cityArcs = countArcs(shapesWhere(({ name }) => name.endsWith('구')));
  const sides = countArcs(shapes);
  const toleranceOf = (arc: number) =>
    (cityArcs.has(arc) ? CITY_TOLERANCE_M : TOLERANCE_M) *
    (sides.get(arc) === 1 ? COAST_COARSENING : 1);
  const simplified = exact.arcs.map((arc, index) => simplifyArc(arc, toleranceOf(index)));

  return (areaCode) => {
    const uses = countArcs(shapesWhere(({ code }) => code.startsWith(areaCode)));
    // A border between two parts of the area is walked twice, and its outline once.
    const outer = simplified.filter((_, arc) => (uses.get(arc) ?? 0) % 2 === 1);
    return chainRings(outer)
      .map((ring) => ring.map(toLatLng))
      .filter(isWorthKeeping)
      .sort((a, b) => squareMetresOf(b) - squareMetresOf(a));
  };
}
