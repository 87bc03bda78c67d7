import type { Box, Point } from './geometry';
import type { Glyph } from './glyphs';

export type Props = Record<string, unknown>;
export type Sides = { left: number; top: number; right: number; bottom: number };

export const NO_SIDES: Sides = { left: 0, top: 0, right: 0, bottom: 0 };

/** A native view. It is the same object, kept up to date, for as long as it is mounted. */
export class View {
  /** Styles are among the props, and so is whatever a worklet has set. */
  props: Props = {};
  children: View[] = [];
  /** Within its parent, before transforms and scrolling. `boxOf` gives its place on the screen. */
  frame: Box = { x: 0, y: 0, width: 0, height: 0 };
  /** Padding and border together. */
  inset = NO_SIDES;
  /** How far its content is scrolled. */
  scroll: Point = { x: 0, y: 0 };
  /** Only a text or a text field has these. `paragraphOf` gives their lines. */
  glyphs?: Glyph[];

  constructor(
    readonly tag: number,
    readonly name: string,
    readonly parent?: View,
  ) {}
}

export const isMap = ({ name }: View): boolean => /^RNMaps\w*MapView$/.test(name);
export const isMarker = ({ name }: View): boolean => /^RNMaps\w*Marker$/.test(name);
export const isScrollView = ({ name }: View): boolean => name.endsWith('ScrollView');
export const isTextField = ({ name }: View): boolean => name.includes('TextInput');

/** False for a closed tab or a spare marker. A shown view may still be off screen, or covered. */
export const isShown = ({ props }: View): boolean =>
  props.display !== 'none' && props.opacity !== 0;

/** The view and all that lie around it, innermost first. */
export const lineage = (view?: View): View[] => (view ? [view, ...lineage(view.parent)] : []);

/** The view and all within it, parents first, without those under a view that `enters` refuses. */
export function subtree(root: View, enters: (view: View) => boolean = () => true): View[] {
  const found: View[] = [];
  const visit = (view: View): void => {
    if (!enters(view)) return;
    found.push(view);
    view.children.forEach(visit);
  };
  visit(root);
  return found;
}

/** The shown text within a view. */
export function textOf({ children }: View): string {
  const views = children.flatMap((child) => subtree(child, isShown));
  return views.flatMap(({ name, props }) => (name === 'RCTRawText' ? props.text : [])).join(' ');
}

/** The nearest testID, for messages. */
export const nameOf = (view: View): string =>
  String(lineage(view).find(({ props }) => props.testID)?.props.testID ?? view.name);
