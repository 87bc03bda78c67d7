import type { Platform } from '../../../scripts/builds/plan';
import { inventedStations } from '../../support/inventedStations';
import { replyBody } from '../../support/opinetServer';

export type Request = { url: URL; sendsCookies: boolean };
export type CrashReport = { message: string; frames: { fn: string; file: string }[] };

/** The phone around the app. It outlives a restart, and a test may change it at any time. */
export class Device {
  isOnline = true;
  canOpenLinks = true;
  location = {
    isOn: true,
    isGranted: true,
    /** Null never answers. */
    fix: null as { latitude: number; longitude: number; accuracy: number } | null,
  };
  reply = (url: URL): string => replyBody(this.stations, url);

  readonly storage = new Map<string, string>();
  readonly requests: Request[] = [];
  readonly links: string[] = [];
  readonly crashReports: CrashReport[] = [];
  /** What React Native's own handler or the error log received. */
  readonly errors: string[] = [];
  /** Whether Android's Back fell through to the system. */
  hasLeftApp = false;

  constructor(
    readonly platform: Platform,
    readonly stations = inventedStations(),
  ) {}
}
