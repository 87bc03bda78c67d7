// What is wrong with any screen: cut text, overflow, overlap, wasted lines and small targets.
import { TOUCH_SIZE } from '@/theme/metrics';

import type { App } from '../runner/app';
import { boxOf, centreOf, intersection, visibleBoxOf, type Box } from '../runner/geometry';
import { backToFront } from '../runner/hitTest';
import { axisOf } from '../runner/scrollViews';
import {
  isMarker,
  isScrollView,
  isShown,
  lineage,
  nameOf,
  textOf,
  type View,
} from '../runner/view';

/** Boxes are rounded to pixels. */
export const SLACK = 1;
/** More than margins, and less than a line. */
const MAX_BLANK = 16;
export const PRICE = /^₩?\d,\d{3}( ₩\/L|원\/L)?$/;

const isInk = ({ glyphs, name }: View): boolean => Boolean(glyphs) || name.includes('SvgView');
const isControl = ({ props }: View): boolean => Boolean(props.accessible && props.focusable);
const isOpaque = ({ props }: View): boolean => Number(props.backgroundColor) >>> 24 === 0xff;

export const describe = (view: View): string => `${nameOf(view)} "${textOf(view).slice(0, 40)}"`;

export function overlap(a?: Box, b?: Box, slack = SLACK): Box | undefined {
  const shared = a && b && intersection(a, b);
  return shared && Math.min(shared.width, shared.height) > slack ? shared : undefined;
}

/** The shown views, back to front. A text or an icon counts as one. */
const paintOrder = (view: View): View[] =>
  isShown(view) ? [view, ...(isInk(view) ? [] : backToFront(view).flatMap(paintOrder))] : [];

/** A box without the space above and below its text. */
function inkOf(view: View): Box {
  const box = boxOf(view);
  const [glyph] = view.glyphs ?? [];
  const leading = glyph ? glyph.lineHeight - glyph.fontSize : 0;
  return { ...box, y: box.y + leading / 2, height: box.height - leading };
}

function cutText(app: App, view: View): string[] {
  if (!view.glyphs) return [];
  const { lines, isCut } = app.paragraph(view);
  // A long Korean name has no spaces, so it may break between syllables.
  const splitsWord = lines.some((line) => line.splitsWord && !/[가-힣]/.test(line.text));
  const splitsPrice = lines.length > 1 && PRICE.test(textOf(view));
  return isCut || splitsWord || splitsPrice ? [`${describe(view)} is cut`] : [];
}

/** Text and icons stay within all the views around them, as far as a marker or what scrolls. */
function overflow(view: View): string[] {
  if (!isInk(view)) return [];
  const around = lineage(view.parent);
  const limit = around.findIndex((each) => isScrollView(each) || isMarker(each));
  const { x, y, width, height } = inkOf(view);
  const leaves = (parent: View): boolean => {
    const box = boxOf(parent);
    const beyond = {
      x: Math.max(box.x - x, x + width - box.x - box.width),
      y: Math.max(box.y - y, y + height - box.y - box.height),
    };
    if (isScrollView(parent)) beyond[axisOf(parent)] = 0;
    return Math.max(beyond.x, beyond.y) > SLACK;
  };
  const holders = limit < 0 ? around : around.slice(0, limit + 1);
  return holders.some(leaves) ? [`${describe(view)} overflows`] : [];
}

/** Text and icons may lie over others only with something opaque between, as on a sheet. */
function overprints(views: View[]): string[] {
  const drawn = views.flatMap((view) => {
    const visible = (isInk(view) || isOpaque(view)) && visibleBoxOf(view);
    const box = visible && intersection(visible, inkOf(view));
    return box ? { view, box } : [];
  });
  return drawn.flatMap((back, at) => {
    if (!isInk(back.view)) return [];
    const inFront = drawn.slice(at + 1);
    return inFront.flatMap((front) => {
      const shared = isInk(front.view) && overlap(back.box, front.box);
      if (!shared) return [];
      const spot = { ...centreOf(shared), width: SLACK, height: SLACK };
      const isCovered = inFront.some(({ view, box }) => isOpaque(view) && intersection(box, spot));
      return isCovered ? [] : `${describe(front.view)} overlaps ${describe(back.view)}`;
    });
  });
}

/** A wrapping row takes no line that it leaves blank, or that its children could do without. */
function wastedLine(row: View): string[] {
  const { props, frame, inset } = row;
  const frames = row.children.map((child) => child.frame).filter(({ height }) => height > 0);
  if (!String(props.flexWrap).startsWith('wrap') || frames.length === 0) return [];
  const top = Math.min(...frames.map(({ y }) => y));
  const bottom = Math.max(...frames.map(({ y, height }) => y + height));
  const needed = Math.max(bottom - top + inset.top + inset.bottom, Number(props.minHeight ?? 0));
  if (frame.height - needed > MAX_BLANK) return [`${describe(row)} has a blank line`];

  // For about one content width in fifty, Yoga's rounding wraps such a row although it has room.
  const isSizedByContent = row.parent?.props.flexDirection === 'row' && !props.flex && !props.width;
  return isSizedByContent ? [`${describe(row)} may wrap, and is only as wide as its content`] : [];
}

function smallTarget(view: View): string[] {
  const isSmall = Math.min(view.frame.width, view.frame.height) < TOUCH_SIZE - SLACK;
  return isControl(view) && isSmall ? [`${describe(view)} is too small to tap`] : [];
}

export function boxFaults(app: App): string[] {
  const views = paintOrder(app.views.root);
  const ofEach = views.flatMap((view) => [
    ...cutText(app, view),
    ...overflow(view),
    ...wastedLine(view),
    ...smallTarget(view),
  ]);
  return [...ofEach, ...overprints(views)];
}
