import { FRAME_MS } from './clock';
import { between, boxOf, type Point } from './geometry';
import type { NativeSide } from './standIns';
import type { View } from './view';

/** Where the finger is, how far it went in the last frame, and its speed in dp a second. */
export type Motion = { at: Point; step: Point; velocity: Point };

/** Something native that may take a touch over: a gesture handler, a scroll view or the map. */
export type Recognizer = {
  view: View;
  /** Its tag in react-native-gesture-handler, and the tags of those that may share its touch. */
  tag?: number;
  sharesWith?: number[];
  /** Whether it takes a finger that has come this far. */
  wants: (travel: Point, isLifting: boolean) => boolean;
  start?: (motion: Motion) => void;
  move?: (motion: Motion) => void;
  end?: (motion: Motion) => void;
  /** Another has the touch, or the finger has left. */
  fail?: (motion: Motion) => void;
};

/** How far a finger moves before it counts as dragging, in dp. */
export const TOUCH_SLOP = { android: 8, ios: 10 };

const STILL = { x: 0, y: 0 };

const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
const allows = ({ sharesWith = [] }: Recognizer, { tag = NaN }: Recognizer): boolean =>
  sharesWith.includes(tag);

/** One touch, from when it lands. JavaScript follows it until a recognizer takes it. */
export class Finger {
  private motion: Motion;
  private readonly active: Recognizer[] = [];
  private readonly waiting: Set<Recognizer>;

  /** The first of `recognizers` has the first claim. */
  constructor(
    private readonly native: NativeSide,
    private readonly origin: Point,
    private readonly target: View,
    recognizers: Recognizer[],
  ) {
    this.motion = { at: origin, step: STILL, velocity: STILL };
    this.waiting = new Set(recognizers);
    this.tellJavaScript('topTouchStart');
  }

  /** Moves in a straight line at an even speed. With no distance, it rests. */
  async moveBy({ x = 0, y = 0 }: Partial<Point>, ms: number): Promise<void> {
    const from = this.motion.at;
    const frames = Math.ceil(ms / FRAME_MS);
    const step = { x: x / frames, y: y / frames };
    const velocity = between(STILL, step, 1000 / FRAME_MS);
    for (let frame = 1; frame <= frames; frame++) {
      const at = between(from, { x: from.x + x, y: from.y + y }, frame / frames);
      this.motion = { at, step, velocity };
      if (x !== 0 || y !== 0) {
        for (const recognizer of this.active) recognizer.move?.(this.motion);
        this.offer(false);
        this.tellJavaScript('topTouchMove');
      }
      await this.native.clock.advance(FRAME_MS);
    }
  }

  lift(): Promise<void> {
    this.offer(true);
    for (const recognizer of this.active) recognizer.end?.(this.motion);
    for (const recognizer of this.waiting) recognizer.fail?.(this.motion);
    this.tellJavaScript('topTouchEnd');
    return this.native.clock.advance(0);
  }

  private offer(isLifting: boolean): void {
    for (const taker of this.waiting) {
      if (!taker.wants(minus(this.motion.at, this.origin), isLifting)) continue;
      this.tellJavaScript('topTouchCancel');
      this.waiting.delete(taker);
      for (const other of this.waiting) {
        if (allows(taker, other) || allows(other, taker)) continue;
        this.waiting.delete(other);
        other.fail?.(this.motion);
      }
      this.active.push(taker);
      taker.start?.(this.motion);
    }
  }

  private tellJavaScript(type: string): void {
    if (this.active.length > 0) return;
    const { at } = this.motion;
    const within = minus(at, boxOf(this.target));
    const touch = {
      identifier: 0,
      target: this.target.tag,
      timestamp: this.native.clock.now,
      pageX: at.x,
      pageY: at.y,
      locationX: within.x,
      locationY: within.y,
    };
    const touches = /Start|Move/.test(type) ? [touch] : [];
    this.native.views.fire(this.target, type, { ...touch, touches, changedTouches: [touch] });
  }
}
