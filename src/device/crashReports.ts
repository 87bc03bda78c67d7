import { Platform } from 'react-native';

import { settings } from '@/config/settings';

type Reporter = typeof import('./crashlytics');

/** Development builds send nothing, and their error overlay needs the messages that we remove. */
function loadReporter(): Reporter | undefined {
  const linked = settings.crashReports[Platform.OS === 'ios' ? 'ios' : 'android'];
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Firebase throws when unlinked
  return linked && !__DEV__ ? require('./crashlytics') : undefined;
}

/** Reports uncaught errors from now on. Does nothing in a build without a Firebase file. */
export function startCrashReports(): void {
  loadReporter()?.connect();
}

/** Reports an error that the app survived: its type and stack frames, nothing else. */
export function reportError(error: unknown): void {
  loadReporter()?.record(error);
}
