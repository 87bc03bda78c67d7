import type { TFunction } from 'i18next';

const THOUSANDS = new Intl.NumberFormat('en-US');
const MINUTE_MS = 60_000;
const KOREAN_OFFSET_MINUTES = 9 * 60;

export function formatAmount(won: number): string {
  return THOUSANDS.format(won);
}

/** A no-break space keeps the unit on its number's line. */
export function formatMetres(metres: number): string {
  if (metres < 995) return `${Math.round(metres / 10) * 10}\u00a0m`;
  return `${(metres / 1000).toFixed(metres < 99_950 ? 1 : 0)}\u00a0km`;
}

export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** A Date whose UTC fields show the wall clock at that offset. */
const wallClock = (at: number, offsetMinutes: number): Date =>
  new Date(at + offsetMinutes * MINUTE_MS);

const deviceOffset = (at: number): number => -new Date(at).getTimezoneOffset();

const dayOf = (time: Date): string => time.toISOString().slice(0, 10);

function describe(t: TFunction, time: Date, today: Date): string {
  const clock = time.toISOString().slice(11, 16);
  if (dayOf(time) === dayOf(today)) return clock;
  const year = time.getUTCFullYear();
  const month = t('time.months').split(' ')[time.getUTCMonth()];
  const parts = { year, month, day: time.getUTCDate(), clock };
  const yesterday = new Date(today.getTime() - 24 * 60 * MINUTE_MS);
  if (dayOf(time) === dayOf(yesterday)) return t('time.yesterday', parts);
  return year === today.getUTCFullYear() ? t('time.thisYear', parts) : t('time.otherYear', parts);
}

const onDevice = (at: number): Date => wallClock(at, deviceOffset(at));

export function isToday(timestamp: string, now: number): boolean {
  return dayOf(onDevice(Date.parse(timestamp))) === dayOf(onDevice(now));
}

/** By the device's clock: "14:05" today, "4 Jan 14:05" on another day. */
export function formatDeviceTime(t: TFunction, timestamp: string, now: number): string {
  return describe(t, onDevice(Date.parse(timestamp)), onDevice(now));
}

/** By the station's clock, which is named if the device keeps another. */
export function formatKoreanTime(t: TFunction, timestamp: string, now: number): string {
  const inKorea = (at: number): Date => wallClock(at, KOREAN_OFFSET_MINUTES);
  const time = describe(t, inKorea(Date.parse(timestamp)), inKorea(now));
  return deviceOffset(now) === KOREAN_OFFSET_MINUTES ? time : t('time.korean', { time });
}
