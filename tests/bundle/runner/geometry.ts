import { isMap, lineage, type View } from './view';

export type Point = { x: number; y: number };
export type Box = Point & { width: number; height: number };

type Transform = { translateX?: number; translateY?: number }[];

export const centreOf = ({ x, y, width, height }: Box): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

export const between = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export const clamp = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(value, max));

/** Undefined if they share nothing. */
export function intersection(a: Box, b: Box): Box | undefined {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

/** A view's place on the screen, in dp. It follows scrolling and translation, not scale or rotation. */
export function boxOf(view: View): Box {
  const box = { ...view.frame, x: 0, y: 0 };
  for (const { frame, props, parent } of lineage(view)) {
    box.x += frame.x - (parent?.scroll.x ?? 0);
    box.y += frame.y - (parent?.scroll.y ?? 0);
    for (const { translateX = 0, translateY = 0 } of (props.transform ?? []) as Transform) {
      box.x += translateX;
      box.y += translateY;
    }
  }
  return box;
}

export const clipsChildren = (view: View): boolean =>
  view.props.overflow === 'hidden' || view.props.overflow === 'scroll' || isMap(view);

/** What the screen and the views around it leave of a view's box. Others may still cover it. */
export function visibleBoxOf(view: View): Box | undefined {
  const clips = lineage(view.parent).filter(clipsChildren).map(boxOf);
  return clips.reduce<Box | undefined>((box, clip) => box && intersection(box, clip), boxOf(view));
}
