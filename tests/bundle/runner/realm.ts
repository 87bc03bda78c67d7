import { constants, createContext, runInContext } from 'node:vm';

export const BUNDLE_FILE = 'main.jsbundle';

/** Takes away what Node has and Hermes lacks, and puts dates on the test's clock. */
const LIKE_HERMES = `
  delete globalThis.console;
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'])
    delete Intl[name];
  Date = class extends Date {
    static now = () => wallClock();
    constructor(...parts) { super(...(parts.length ? parts : [Date.now()])); }
  };`;

/** What native code has attached to an object, out of JavaScript's sight. */
export const nativeState = new WeakMap<object, unknown>();

/** The JavaScript world of one thread in one run, apart from the test's own. */
export class Realm {
  // Node would otherwise intercept every use of a global, and make `Math.max` look expensive.
  readonly globals = createContext(constants.DONT_CONTEXTIFY);

  constructor(
    private readonly filename: string,
    readonly wallClock: () => number,
  ) {
    this.globals.wallClock = wallClock;
    this.evaluate(LIKE_HERMES);
  }

  evaluate(code: string): unknown {
    return runInContext(code, this.globals, { filename: this.filename, displayErrors: false });
  }

  /** Rebuilds a value's objects in this realm. Worklets refuses those of another. */
  copy<Value>(value: Value): Value {
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) return value.map((item) => this.copy(item)) as Value;
    const copy = new this.globals.Object();
    for (const key in value) copy[key] = this.copy(value[key]);
    return copy;
  }

  /** An object of this realm with native state. */
  holding(state: unknown, members: object = {}): object {
    const holder = this.copy(members);
    nativeState.set(holder, state);
    return holder;
  }
}
