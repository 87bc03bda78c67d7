// Lays the views out with Yoga after each change, as React Native does.
import { isDeepStrictEqual } from 'node:util';

import {
  Edge,
  Errata,
  loadYoga,
  MeasureMode,
  type MeasureFunction,
  type Node,
} from 'yoga-layout/load';

import { ceilToPixel, floorToPixel, PIXELS_PER_DP, type Device } from './device';
import { glyphsOf } from './glyphs';
import { heightOf, wrap } from './paragraph';
import type { NativeSide } from './standIns';
import { isTextField, lineage, type View } from './view';
import { applyStyle } from './yogaStyle';

const isText = (view: View): boolean => view.name === 'RCTText' || isTextField(view);
/** A text or a drawing places its own content. */
const isLeaf = (view: View): boolean => isText(view) || view.name.startsWith('RNSVG');

const measureText =
  (view: View, { platform }: Device): MeasureFunction =>
  (width, widthMode, height, heightMode) => {
    let room = widthMode === MeasureMode.Undefined ? Infinity : width;
    // Android sets text in a whole number of pixels (TextLayoutManager.kt).
    if (platform === 'android')
      room = widthMode === MeasureMode.Exactly ? ceilToPixel(room) : floorToPixel(room);
    const { lines, droppedLines } = wrap(view, room, platform);
    const wraps = lines.length + droppedLines.length > 1;
    const maxHeight = heightMode === MeasureMode.Undefined ? Infinity : height;
    return {
      // Text that wraps takes all the width on offer.
      width:
        wraps && room < Infinity
          ? room
          : ceilToPixel(Math.max(0, ...lines.map((line) => line.width))),
      height: Math.min(ceilToPixel(heightOf(lines)), maxHeight),
    };
  };

export async function startLayout({ views, device }: NativeSide): Promise<void> {
  // Each run loads its own Yoga, so that the nodes go when the run does.
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(PIXELS_PER_DP);
  const nodes = new Map<View, Node>();
  const reported = new WeakMap<View, View['frame']>();

  function add(view: View): void {
    if (lineage(view.parent).some(isLeaf)) return;
    const node = yoga.Node.create(config);
    if (isText(view)) node.setMeasureFunc(measureText(view, device));
    nodes.set(view, node);
  }

  function restyle(view: View): void {
    const node = nodes.get(view);
    if (!node) return;
    // Copying also clears the styles that the view has lost.
    const styled = yoga.Node.create(config);
    applyStyle(styled, view.props);
    node.copyStyle(styled);
    styled.free();
    if (!isText(view)) return;
    view.glyphs = glyphsOf(view, device);
    node.markDirty();
  }

  function arrange(view: View): void {
    const node = nodes.get(view);
    if (!node) return;
    while (node.getChildCount() > 0) node.removeChild(node.getChild(0));
    const children = view.children.flatMap((child) => nodes.get(child) ?? []);
    children.forEach((child, index) => node.insertChild(child, index));
  }

  function remove(view: View): void {
    nodes.get(view)?.free();
    nodes.delete(view);
  }

  function read(view: View): void {
    const node = nodes.get(view);
    if (!node?.hasNewLayout()) return;
    node.markLayoutSeen();
    const { left: x, top: y, width, height } = node.getComputedLayout();
    const inset = (edge: Edge): number =>
      node.getComputedPadding(edge) + node.getComputedBorder(edge);
    view.frame = { x, y, width, height };
    view.inset = {
      left: inset(Edge.Left),
      top: inset(Edge.Top),
      right: inset(Edge.Right),
      bottom: inset(Edge.Bottom),
    };
    view.children.forEach(read);
  }

  function layOut(): void {
    nodes.get(views.root)?.calculateLayout(device.screen.width, device.screen.height);
    read(views.root);
    for (const view of nodes.keys()) {
      const layout = view.frame;
      if (!view.props.onLayout || isDeepStrictEqual(reported.get(view), layout)) continue;
      reported.set(view, layout);
      views.fire(view, 'topLayout', { layout });
    }
  }

  add(views.root);
  views.on('mount', add).on('update', restyle).on('children', arrange).on('unmount', remove);
  views.on('commit', layOut);
}
