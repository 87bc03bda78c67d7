type Timer = { at: number; run: () => void; repeatMs?: number };

export const FRAME_MS = 16;

/** A clock that moves only when a test waits, so that every run does the same work. */
export class Clock {
  /** Milliseconds since the launch. */
  now = 0;
  private lastId = 0;
  private readonly timers = new Map<number, Timer>();

  constructor(private readonly onError: (error: unknown) => void) {}

  after(ms: number, run: () => void, repeatMs?: number): number {
    this.timers.set(++this.lastId, { at: this.now + ms, run, repeatMs });
    return this.lastId;
  }

  everyFrame(run: () => void): number {
    return this.after(FRAME_MS, run, FRAME_MS);
  }

  cancel = (id: number): void => void this.timers.delete(id);

  /** Runs each timer that falls due, and lets promises settle between them. */
  async advance(ms: number): Promise<void> {
    const end = this.now + ms;
    for (;;) {
      await new Promise(setImmediate);
      const next = this.firstDueBy(end);
      if (!next) break;
      const [id, timer] = next;
      this.now = timer.at;
      if (timer.repeatMs) timer.at += timer.repeatMs;
      else this.cancel(id);
      try {
        timer.run();
      } catch (error) {
        this.onError(error);
      }
    }
    this.now = end;
  }

  private firstDueBy(end: number): [number, Timer] | undefined {
    let first: [number, Timer] | undefined;
    for (const entry of this.timers) {
      if (entry[1].at <= end && (!first || entry[1].at < first[1].at)) first = entry;
    }
    return first;
  }

  /** The timer functions that React Native's native side installs. */
  globals(): object {
    return {
      setTimeout: (run: (...args: unknown[]) => void, ms = 0, ...args: unknown[]) =>
        this.after(Math.max(ms, 0), () => run(...args)),
      setInterval: (run: () => void, ms = 0) => this.after(ms, run, Math.max(ms, FRAME_MS)),
      requestAnimationFrame: (run: (now: number) => void) =>
        this.after(FRAME_MS, () => run(this.now)),
      clearTimeout: this.cancel,
      clearInterval: this.cancel,
      cancelAnimationFrame: this.cancel,
      nativePerformanceNow: () => this.now,
    };
  }
}
