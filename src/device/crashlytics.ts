import { type Crashlytics, getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import polyfillRejections from 'promise/setimmediate/rejection-tracking';
import ExceptionsManager from 'react-native/Libraries/Core/ExceptionsManager';

import { scrubError, scrubNativeReport } from './scrubError';

declare const HermesInternal:
  | {
      enablePromiseRejectionTracker?(options: {
        allRejections: boolean;
        onUnhandled(id: number, reason: unknown): void;
      }): void;
    }
  | undefined;

let crashlytics: Crashlytics | undefined;

/** Starts Crashlytics, once, and makes every error pass through the scrubber first. */
export function connect(): Crashlytics {
  if (crashlytics) return crashlytics;

  // React Native turns a fatal error into a native crash that quotes the message. React's uncaught
  // render errors go there directly, past the global handler.
  ExceptionsManager.unstable_setExceptionDecorator(scrubNativeReport);

  // This call installs Firebase's two handlers, and both would send raw messages.
  const reactNativeHandler = ErrorUtils.getGlobalHandler();
  crashlytics = getCrashlytics();
  const firebaseHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (isFatal) return firebaseHandler(scrubError(error), true);
    // Firebase's handler would count this one as a crash too.
    record(error);
    reactNativeHandler(error, false);
  });

  // Firebase watches only a Promise polyfill. Hermes has its own Promise, with its own tracker.
  polyfillRejections.disable();
  if (typeof HermesInternal === 'object') {
    HermesInternal.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, reason) => record(reason),
    });
  }

  return crashlytics;
}

export function record(error: unknown): void {
  recordError(connect(), scrubError(error));
}
