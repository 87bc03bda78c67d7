import { EventEmitter } from 'node:events';

import { subtree, View, type Props } from './view';

/** React's description of a view. It makes a new one for each change, and for all around it. */
export type ShadowNode = { tag: number; name: string; props: Props; children: ShadowNode[] };

type Events = {
  mount: [View];
  /** Its props, or something within it, changed. */
  update: [View];
  /** It gained, lost or reordered children. */
  children: [View];
  unmount: [View];
  /** A set of changes is complete. */
  commit: [];
  /** JavaScript or a worklet tells a view to do something. */
  command: [view: View, name: string, args: unknown[]];
  /** A view tells worklets, or JavaScript, that something happened. */
  workletEvent: [view: View, type: string, event: object];
  event: [view: View, type: string, event: object];
};

export const ROOT_TAG = 1;

/** The tree of mounted views. The other stand-ins follow it by its events. */
export class Views extends EventEmitter<Events> {
  /** How many native views have been made. */
  created = 0;
  readonly root = new View(ROOT_TAG, 'RootView');
  private readonly mounted = new Map([[ROOT_TAG, this.root]]);
  private readonly nodes = new WeakMap<View, ShadowNode>();
  private readonly animatedProps = new WeakMap<View, Props>();

  byTag(tag: number): View | undefined {
    return this.mounted.get(tag);
  }

  /** Every view, parents first, without those under a view that `enters` refuses. */
  all(enters?: (view: View) => boolean): View[] {
    return subtree(this.root, enters);
  }

  fire(view: View, type: string, event: object = {}): void {
    this.emit('workletEvent', view, type.replace(/^top/, 'on'), event);
    this.emit('event', view, type, { target: view.tag, ...event });
  }

  /** Takes a new tree from React. */
  commit(children: ShadowNode[]): void {
    const { tag, name } = this.root;
    this.mount({ tag, name, props: { overflow: 'hidden' }, children });
    this.emit('commit');
  }

  /** Takes props from worklets. They outrank React's. */
  animate(changes: [View | undefined, Props][]): void {
    for (const [view, props] of changes) {
      if (!view) continue;
      this.animatedProps.set(view, { ...this.animatedProps.get(view), ...props });
      this.update(view);
    }
    this.emit('commit');
  }

  private update(view: View): void {
    view.props = { ...this.nodes.get(view)?.props, ...this.animatedProps.get(view) };
    this.emit('update', view);
  }

  private mount(node: ShadowNode, parent?: View): View {
    let view = this.mounted.get(node.tag);
    if (!view) {
      view = new View(node.tag, node.name, parent);
      this.mounted.set(node.tag, view);
      this.emit('mount', view);
    }
    if (this.nodes.get(view) === node) return view;
    this.nodes.set(view, node);
    this.setChildren(
      view,
      node.children.map((child) => this.mount(child, view)),
    );
    this.update(view);
    return view;
  }

  private setChildren(view: View, children: View[]): void {
    const before = view.children;
    if (before.length === children.length && before.every((child, at) => child === children[at]))
      return;
    view.children = children;
    this.emit('children', view);
    const removed = before.filter((child) => !children.includes(child));
    for (const gone of removed.flatMap((child) => subtree(child))) {
      this.mounted.delete(gone.tag);
      this.emit('unmount', gone);
    }
  }
}
