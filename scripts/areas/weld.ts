import type { Position } from 'geojson';

import { toLatLng, toMetres } from './measure';
import type { Piece } from './pieces';

const WELD_M = 20;
const CELL_M = 500;

type Point = { x: number; y: number };
type Vertex = Point & { position: Position; pieces: Set<Piece> };

class VertexGrid {
  private readonly cells = new Map<string, Vertex[]>();

  /** Every vertex within welding distance of the box around two points, and some more. */
  around(a: Point, b: Point): Vertex[] {
    const cellsAlong = (from: number, to: number) => {
      const first = Math.floor((Math.min(from, to) - WELD_M) / CELL_M);
      const last = Math.floor((Math.max(from, to) + WELD_M) / CELL_M);
      return Array.from({ length: last - first + 1 }, (_, step) => first + step);
    };
    return cellsAlong(a.x, b.x).flatMap((column) =>
      cellsAlong(a.y, b.y).flatMap((row) => this.cells.get(`${column},${row}`) ?? []),
    );
  }

  /** The vertex already at about this position, or else a new one. */
  snap(position: Position): Vertex {
    const point = toMetres(toLatLng(position));
    const known = this.around(point, point).find(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) <= WELD_M,
    );
    if (known) return known;
    const vertex = { ...point, position, pieces: new Set<Piece>() };
    const cell = `${Math.floor(point.x / CELL_M)},${Math.floor(point.y / CELL_M)}`;
    this.cells.set(cell, [...(this.cells.get(cell) ?? []), vertex]);
    return vertex;
  }
}

/** The vertices that a segment passes within welding distance, in order. */
function passedBy(from: Vertex, to: Vertex, vertices: readonly Vertex[]): Vertex[] {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const [east, north] = [(to.x - from.x) / length, (to.y - from.y) / length];
  const along = ({ x, y }: Point) => (x - from.x) * east + (y - from.y) * north;
  const aside = ({ x, y }: Point) => Math.abs((x - from.x) * north - (y - from.y) * east);
  return vertices
    .filter((vertex) => aside(vertex) <= WELD_M && along(vertex) > 0 && along(vertex) < length)
    .sort((a, b) => along(a) - along(b));
}

/**
 * Some neighbours, most of them in Gyeonggi, draw their common border through different points.
 * This gives both the same points, without which the border would count as two coasts.
 */
export function weld(pieces: readonly Piece[]): Piece[] {
  const grid = new VertexGrid();
  const snapped = pieces.map((piece) => {
    const vertices = piece.edge.map((position) => grid.snap(position));
    for (const vertex of vertices) vertex.pieces.add(piece);
    return { piece, vertices };
  });

  return snapped.map(({ piece, vertices }) => {
    const edge = vertices.flatMap((to, index) => {
      const from = vertices[index - 1];
      if (!from) return [to];
      if (from === to) return [];
      const foreign = grid.around(from, to).filter((vertex) => !vertex.pieces.has(piece));
      return [...passedBy(from, to, foreign), to];
    });
    return { ...piece, edge: edge.map(({ position }) => position) };
  });
}
