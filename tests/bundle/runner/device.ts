import type { Platform } from '../../../scripts/builds/plan';
import { inventedStations } from '../../support/inventedStations';
import { replyBody } from '../../support/opinetServer';

export type Request = { url: URL; sendsCookies: boolean };
export type CrashReport = { message: string; frames: { fn: string; file: string }[] };

export type DeviceSettings = Partial<
  Pick<
    Device,
    'screen' | 'insets' | 'language' | 'textScale' | 'colourScheme' | 'reducesMotion' | 'stations'
  >
>;

export const PIXELS_PER_DP = 3;
/** Keeps a float's error from adding or losing a pixel. */
const TOLERANCE = 1e-3;

export const ceilToPixel = (dp: number): number =>
  Math.ceil(dp * PIXELS_PER_DP - TOLERANCE) / PIXELS_PER_DP;
export const floorToPixel = (dp: number): number => -ceilToPixel(-dp);

/** The phone around the app. It outlives a restart. */
export class Device {
  // The app reads these at its launch. `App` has methods for those that can change afterwards.
  screen = { width: 360, height: 780 };
  insets = { top: 24, right: 0, bottom: 24, left: 0 };
  language: 'en' | 'ko' = 'en';
  textScale = 1;
  colourScheme: 'light' | 'dark' = 'light';
  reducesMotion = false;
  isOnline = true;

  // A test may change these at any time.
  canOpenLinks = true;
  location = {
    isOn: true,
    isGranted: true,
    /** Null never answers. */
    fix: null as { latitude: number; longitude: number; accuracy: number } | null,
  };
  reply = (url: URL): string => replyBody(this.stations, url);

  readonly stations: ReturnType<typeof inventedStations>;
  readonly storage = new Map<string, string>();
  readonly requests: Request[] = [];
  readonly links: string[] = [];
  readonly crashReports: CrashReport[] = [];
  /** What React Native's own handler received, logged errors and warnings, and stale markers. */
  readonly errors: string[] = [];
  /** Whether Android's Back fell through to the system. */
  hasLeftApp = false;

  constructor(
    readonly platform: Platform,
    { stations = inventedStations(), ...settings }: DeviceSettings = {},
  ) {
    this.stations = stations;
    Object.assign(this, settings);
  }
}
