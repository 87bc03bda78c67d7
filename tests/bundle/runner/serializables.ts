// How react-native-worklets carries a value from one thread to another (Serializable.cpp).
import { nativeState, type Realm } from './realm';
import type { Props } from './view';

/** Builds the value in a realm. */
type Build = (to: Realm) => unknown;

export const unpack = <Value = unknown>(serializable: unknown, to: Realm): Value =>
  (serializable && (nativeState.get(serializable) as Build)(to)) as Value;

/** For a value that keeps its identity in each realm. */
function retained(build: Build): Build {
  const built = new Map<Realm, unknown>();
  return (to) => {
    if (!built.has(to)) built.set(to, build(to));
    return built.get(to);
  };
}

const array =
  (items: unknown[]): Build =>
  (to) =>
    to.globals.Array.from(items, (item: unknown) => unpack(item, to));

function object(members: Props, source?: object): Build {
  const state = source && nativeState.get(source);
  return (to) => {
    const built = (state ? to.holding(state) : to.copy({})) as Props;
    for (const name in members) built[name] = unpack(members[name], to);
    return built;
  };
}

const worklet = (members: Props): Build =>
  retained((to) => to.globals.__valueUnpacker(object(members)(to)));

/** The value that all threads share, for each synchronizable. */
const sharedValues = new WeakMap<Build, unknown>();

/** The methods with which code in the realm `own` packs its values. */
export function serializers(own: Realm, ui: Realm): Props {
  const pack = (build: Build, isRetained = false): object =>
    own.holding(isRetained ? retained(build) : build, { __serializableRef: true });
  const asItIs = (value?: unknown): object => pack(() => value);
  const read = (holder: object): unknown =>
    unpack(sharedValues.get(nativeState.get(holder) as Build), own);

  return {
    createSerializableString: asItIs,
    createSerializableNumber: asItIs,
    createSerializableBoolean: asItIs,
    createSerializableUndefined: asItIs,
    createSerializableHostObject: asItIs,
    createSerializableNull: () => asItIs(null),
    createSerializableArray: (items: unknown[], isRetained: boolean) =>
      pack(array(items), isRetained),
    createSerializableObject: (members: Props, isRetained: boolean, source?: object) =>
      pack(object(members, source), isRetained),
    createSerializableLEGACY: (members: Props, source?: object) =>
      pack(members.__workletHash ? worklet(members) : object(members, source)),
    createSerializableSet: (items: unknown[]) => pack((to) => new to.globals.Set(array(items)(to))),
    createSerializableMap: (keys: unknown[], values: unknown[]) =>
      pack((to) => new to.globals.Map(keys.map((key, at) => array([key, values[at]])(to)))),
    createSerializableRegExp: (pattern: string, flags: string) =>
      pack((to) => new to.globals.RegExp(pattern, flags)),
    createSerializableError: (name: string, message: string, stack: string) =>
      pack((to) => Object.assign(new to.globals.Error(message), { name, stack })),
    createSerializableWorklet: (members: Props) => pack(worklet(members)),
    createSerializableInitializer: (members: Props) => pack(worklet(members)),

    /** Another thread can only send such a function back to be called. */
    createSerializableNonWorkletFunction(original: unknown, name?: string) {
      const build: Build = (to) => {
        if (to === own) return original;
        const remote = to.globals.__remoteFunctionUnpacker(name);
        nativeState.set(remote, build);
        return remote;
      };
      return pack(build);
    },

    /** A shared value, which lives on the UI thread. */
    createShareable(_thread: number, initial: unknown, _isEager: boolean, decorate: unknown) {
      const host = (): unknown =>
        ui.globals.__shareableHostUnpacker(unpack(initial, ui), unpack(decorate, ui));
      const guest: object = pack((to) => (to === ui ? host() : guest), true);
      return guest;
    },

    createSynchronizable(value: unknown) {
      const build: Build = (to) => to.globals.__synchronizableUnpacker(to.holding(build));
      sharedValues.set(build, value);
      return own.holding(build);
    },
    createSerializableSynchronizable: (holder: object) => holder,
    synchronizableGetDirty: read,
    synchronizableGetBlocking: read,
    synchronizableSetBlocking: (holder: object, value: unknown) =>
      void sharedValues.set(nativeState.get(holder) as Build, value),
  };
}
