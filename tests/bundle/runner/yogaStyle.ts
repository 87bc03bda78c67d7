import {
  Align,
  BoxSizing,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

import type { Props } from './view';

const KEYWORDS: Record<string, object> = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  boxSizing: BoxSizing,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  justifyContent: Justify,
  overflow: Overflow,
};

const LENGTHS = /^(flex(Grow|Shrink|Basis)?|width|height|(min|max)(Width|Height)|aspectRatio)$/;

const EDGE = '(|Left|Top|Right|Bottom|Start|End|Horizontal|Vertical)';
/** Styles whose name holds a side or an axis: the name's pattern, Yoga's name, and its sides. */
const SIDED: [RegExp, string, object][] = [
  [new RegExp(`^margin${EDGE}$`), 'margin', Edge],
  [new RegExp(`^padding${EDGE}$`), 'padding', Edge],
  [new RegExp(`^border${EDGE}Width$`), 'border', Edge],
  [/^(?:inset|(left|top|right|bottom|start|end))$/, 'position', Edge],
  [/^(?:gap|(row|column)Gap)$/, 'gap', Gutter],
];

const pascalCase = (name: string): string =>
  name.replace(/(?:^|-)(.)/g, (_, letter: string) => letter.toUpperCase());

function member(of: object, name: unknown): unknown {
  const found = (of as Props)[pascalCase(String(name))];
  if (found === undefined) throw new Error(`Yoga has no "${name}".`);
  return found;
}

/** Gives a node those of a view's props that affect layout. */
export function applyStyle(node: Node, props: Props): void {
  const set = (name: string, ...values: unknown[]): void =>
    Reflect.apply(node[`set${pascalCase(name)}` as keyof Node], node, values);

  for (const [name, value] of Object.entries(props)) {
    if (value == null) continue;
    if (name === 'position') set('positionType', member(PositionType, value));
    if (KEYWORDS[name]) set(name, member(KEYWORDS[name], value));
    if (LENGTHS.test(name)) set(name, value);
    for (const [pattern, yogaName, sides] of SIDED) {
      const match = pattern.exec(name);
      if (match) set(yogaName, member(sides, match[1] || 'all'), value);
    }
  }
}
