// The native side of react-native-gesture-handler, for one finger: pans, taps and wrapped scroll views.
import type { Device } from './device';
import { TOUCH_SLOP, type Motion, type Recognizer } from './finger';
import { boxOf, type Point } from './geometry';
import { hitTest } from './hitTest';
import { lineage, type View } from './view';
import type { Views } from './views';

type Config = Partial<
  Record<`${'active' | 'fail'}Offset${'X' | 'Y'}${'Start' | 'End'}`, number>
> & {
  enabled?: boolean;
  minDist?: number;
  simultaneousHandlers?: number[];
};
type Handler = { tag: number; kind: string; config: Config; viewTag?: number };

const STATE = { undetermined: 0, failed: 1, began: 2, active: 4, end: 5 };
const KINDS = ['PanGestureHandler', 'TapGestureHandler', 'NativeViewGestureHandler'];

const isPast = (limit: 'active' | 'fail', config: Config, { x, y }: Point): boolean =>
  x < (config[`${limit}OffsetXStart`] ?? -Infinity) ||
  x > (config[`${limit}OffsetXEnd`] ?? Infinity) ||
  y < (config[`${limit}OffsetYStart`] ?? -Infinity) ||
  y > (config[`${limit}OffsetYEnd`] ?? Infinity);

export class GestureHandlers {
  private readonly handlers = new Map<number, Handler>();

  constructor(
    private readonly views: Views,
    private readonly device: Device,
  ) {}

  nativeModule(): object {
    const change = (tag: number, changes: Partial<Handler>): unknown =>
      Object.assign(this.handlers.get(tag) ?? {}, changes);
    return {
      install: () => true,
      createGestureHandler: (kind: string, tag: number, config: Config) => {
        if (!KINDS.includes(kind)) this.device.errors.push(`The runner has no ${kind}.`);
        this.handlers.set(tag, { tag, kind, config });
      },
      attachGestureHandler: (tag: number, viewTag: number) => change(tag, { viewTag }),
      updateGestureHandler: (tag: number, config: Config) => change(tag, { config }),
      dropGestureHandler: (tag: number) => this.handlers.delete(tag),
    };
  }

  /** Begins the pans and taps under a finger that has just landed. */
  recognizersAt(point: Point): Recognizer[] {
    const { platform } = this.device;
    // Android's handlers reach through a plain view with no background (GestureHandlerOrchestrator.kt).
    const isSolid = (view: View): boolean =>
      platform === 'ios' ||
      view.name !== 'RCTView' ||
      view.props.backgroundColor != null ||
      this.handlersOf(view).length > 0;
    return lineage(hitTest(this.views.root, point, platform, isSolid)).flatMap((view) =>
      this.handlersOf(view)
        .filter(({ kind }) => kind !== 'NativeViewGestureHandler')
        .map((handler) => this.begin(handler, view, point)),
    );
  }

  /** Lets a native view's recognizer share a touch, as the handler that wraps the view says. */
  wrap(recognizer: Recognizer): Recognizer {
    const handler = this.handlersOf(recognizer.view).find(
      ({ kind }) => kind === 'NativeViewGestureHandler',
    );
    return { ...recognizer, tag: handler?.tag, sharesWith: handler?.config.simultaneousHandlers };
  }

  private handlersOf({ tag }: View): Handler[] {
    const handlers = [...this.handlers.values()];
    return handlers.filter(({ viewTag, config }) => viewTag === tag && config.enabled !== false);
  }

  private begin({ tag, kind, config }: Handler, view: View, point: Point): Recognizer {
    const slop = TOUCH_SLOP[this.device.platform];
    const hasOffsets = Object.keys(config).some((name) => name.startsWith('activeOffset'));
    const minDist = config.minDist ?? (hasOffsets ? Infinity : slop);
    let state = STATE.undetermined;
    let origin = point;
    let hasStrayed = false;

    const send = (next: number, { at, velocity }: Omit<Motion, 'step'>): void => {
      const box = boxOf(view);
      const isChange = next !== state;
      const event = {
        handlerTag: tag,
        numberOfPointers: 1,
        state: next,
        ...(isChange && { oldState: state }),
        x: at.x - box.x,
        y: at.y - box.y,
        absoluteX: at.x,
        absoluteY: at.y,
        translationX: at.x - origin.x,
        translationY: at.y - origin.y,
        velocityX: velocity.x,
        velocityY: velocity.y,
      };
      state = next;
      const type = isChange ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
      this.views.emit('workletEvent', view, type, event);
    };

    send(STATE.began, { at: point, velocity: { x: 0, y: 0 } });
    return {
      view,
      tag,
      sharesWith: config.simultaneousHandlers,
      wants(travel, isLifting) {
        const distance = Math.hypot(travel.x, travel.y);
        if (kind === 'TapGestureHandler') return isLifting && distance < slop;
        hasStrayed ||= isPast('fail', config, travel);
        return !hasStrayed && (isPast('active', config, travel) || distance >= minDist);
      },
      start(motion) {
        // A pan is measured from where it became active.
        origin = motion.at;
        send(STATE.active, motion);
      },
      move: (motion) => send(STATE.active, motion),
      end: (motion) => send(STATE.end, motion),
      fail: (motion) => send(STATE.failed, motion),
    };
  }
}
