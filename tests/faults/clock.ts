export const NOON = Date.parse('2027-01-06T03:00:00.000Z');

/** The instant that many minutes after noon in Korea. */
export const minute = (minutes: number) => new Date(NOON + minutes * 60_000).toISOString();

/** Runs every pending promise callback, whether or not timers are faked. */
export const settle = () => new Promise(require('node:timers').setImmediate);

/** Fakes the date alone, so that sockets and timers run as usual. */
export function freezeDate(at = NOON) {
  const doNotFake = ['Timeout', 'Interval', 'Immediate']
    .flatMap((timer) => [`set${timer}`, `clear${timer}`])
    .concat('nextTick', 'queueMicrotask', 'hrtime', 'performance');
  jest.useFakeTimers({ now: at, doNotFake });
}

export const advanceMinutes = (minutes: number) =>
  jest.setSystemTime(Date.now() + minutes * 60_000);
