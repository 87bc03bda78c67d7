import type { Clock } from './clock';
import type { Device } from './device';
import type { GestureHandlers } from './gestureHandlers';
import type { Realm } from './realm';
import type { Views } from './views';

/** What the stand-ins for native modules work with. */
export type NativeSide = {
  device: Device;
  clock: Clock;
  views: Views;
  gestures: GestureHandlers;
  realm: Realm;
  /** Sends JavaScript a device event. */
  emit: (name: string, event?: unknown) => void;
};

/** Names that JavaScript itself looks up, and that must not turn into methods. */
const RESERVED = new Set(['then', 'toJSON', '$$typeof']);

/** An object whose missing members are made on first use. */
export function lazyObject(make: (name: string) => unknown, members: object = {}): object {
  return new Proxy(members as Record<string | symbol, unknown>, {
    get(target, name) {
      if (name in target || typeof name !== 'string' || RESERVED.has(name)) return target[name];
      return (target[name] = make(name));
    },
  });
}

/** A native module with the given members. Any other method does nothing. */
export function nativeModule(members: object = {}): object {
  const ignore = (name: string) => () => (name.endsWith('Async') ? Promise.resolve() : undefined);
  return lazyObject(ignore, members);
}
