import type { Platform } from '../../../scripts/builds/plan';
import { boxOf, clipsChildren, type Point } from './geometry';
import { NO_SIDES, type Sides, type View } from './view';

function contains(view: View, point: Point): boolean {
  const { x, y, width, height } = boxOf(view);
  const hitSlop = view.props.hitSlop as number | Partial<Sides> | undefined;
  const slop = (side: keyof Sides): number =>
    typeof hitSlop === 'number' ? hitSlop : { ...NO_SIDES, ...hitSlop }[side];
  return (
    point.x >= x - slop('left') &&
    point.x < x + width + slop('right') &&
    point.y >= y - slop('top') &&
    point.y < y + height + slop('bottom')
  );
}

/** A view's children in the order in which they are painted. */
export const backToFront = ({ children }: View): View[] =>
  [...children].sort((a, b) => Number(a.props.zIndex ?? 0) - Number(b.props.zIndex ?? 0));

/** The innermost view in front at a point. One that `isSolid` refuses lets the touch through. */
export function hitTest(
  view: View,
  point: Point,
  platform: Platform,
  isSolid: (view: View) => boolean = () => true,
): View | undefined {
  const { display, opacity, pointerEvents } = view.props;
  if (display === 'none' || pointerEvents === 'none') return undefined;
  // On Android, an invisible view still takes touches.
  if (platform === 'ios' && Number(opacity ?? 1) < 0.01) return undefined;
  const isInside = contains(view, point);
  if (!isInside && clipsChildren(view)) return undefined;
  for (const child of pointerEvents === 'box-only' ? [] : backToFront(view).reverse()) {
    const hit = hitTest(child, point, platform, isSolid);
    if (hit) return hit;
  }
  return isInside && pointerEvents !== 'box-none' && isSolid(view) ? view : undefined;
}
