// Turns the runner's laid-out views into positioned HTML, so that a browser only has to paint.
import type { App } from '../../tests/bundle/runner/app';
import { boxOf, clipsChildren } from '../../tests/bundle/runner/geometry';
import { backToFront } from '../../tests/bundle/runner/hitTest';
import type { Line } from '../../tests/bundle/runner/paragraph';
import { isMap, isShown, isTextField, type View } from '../../tests/bundle/runner/view';

const MAP_COLOUR = '#d9dfdb';
const CORNERS = ['TopLeft', 'TopRight', 'BottomRight', 'BottomLeft'];
const SVG_NUMBERS = ['cx', 'cy', 'r', 'rx', 'x', 'y', 'x1', 'x2', 'y1', 'y2', 'width', 'height'];

/** Native colours are ARGB numbers, which an SVG wraps in a brush. */
function colour(value: unknown): string {
  const argb = (value as { payload?: unknown } | undefined)?.payload ?? value;
  if (typeof argb !== 'number') return 'transparent';
  const hex = (argb >>> 0).toString(16).padStart(8, '0');
  return `#${hex.slice(2)}${hex.slice(0, 2)}`;
}

function shape({ name, props, children }: View): string {
  const tag = name.replace('RNSVG', '').toLowerCase().replace('group', 'g');
  const given = ['d', ...SVG_NUMBERS].filter((key) => props[key] != null);
  return `<${tag} ${given.map((key) => `${key}="${props[key]}"`).join(' ')}
    fill="${colour(props.fill)}" stroke="${colour(props.stroke)}"
    >${children.map(shape).join('')}</${tag}>`;
}

function line({ glyphs, height }: Line, placeholder: unknown): string {
  const letters = glyphs.map(
    ({ char, width, fontSize, style }) =>
      `<span style="width:${width}px;font:${fontSize}px/${height}px ${style.fontFamily};
        font-variant-numeric:${style.fontVariant};color:${colour(placeholder ?? style.color)}"
        >&#${char.codePointAt(0)};</span>`,
  );
  return `<p style="height:${height}px">${letters.join('')}</p>`;
}

function text(app: App, view: View): string {
  const { props, inset } = view;
  const placeholder = isTextField(view) ? props.placeholderTextColor : undefined;
  const lines = app.paragraph(view).lines.map((each) => line(each, placeholder));
  return `<div style="inset:${inset.top}px ${inset.right}px ${inset.bottom}px ${inset.left}px;
    text-align:${props.textAlign};align-content:${isTextField(view) ? 'center' : 'start'}"
    >${lines.join('')}</div>`;
}

function content(app: App, view: View): string {
  if (view.glyphs) return text(app, view);
  if (view.name.includes('SvgView'))
    return `<svg viewBox="0 0 24 24">${view.children.map(shape).join('')}</svg>`;
  return backToFront(view)
    .map((child) => toHtml(app, child))
    .join('');
}

export function toHtml(app: App, view: View = app.views.root): string {
  if (!isShown(view)) return '';
  const { props, parent } = view;
  const { x, y, width, height } = boxOf(view);
  const origin = parent ? boxOf(parent) : { x, y };
  const radii = CORNERS.map((corner) => props[`border${corner}Radius`] ?? props.borderRadius ?? 0);
  const shadows = [
    `inset 0 0 0 ${props.borderWidth ?? 0}px ${colour(props.borderColor)}`,
    ...(props.boxShadow ? ['0 1px 6px #0003'] : []),
  ];
  return `<div style="left:${x - origin.x}px;top:${y - origin.y}px;width:${width}px;height:${height}px;
    border-radius:${radii.join('px ')}px;box-shadow:${shadows};opacity:${props.opacity ?? 1};
    background:${isMap(view) ? MAP_COLOUR : colour(props.backgroundColor)};
    overflow:${clipsChildren(view) ? 'hidden' : 'visible'}">${content(app, view)}</div>`;
}
