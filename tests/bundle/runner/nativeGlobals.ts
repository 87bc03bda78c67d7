import { expoModules } from './expoModules';
import { uiManager } from './fabric';
import { reactNativeModules } from './reactNativeModules';
import { lazyObject, type NativeSide } from './standIns';

const WARNING_LOG_LEVEL = 2;

/** On iOS, the map's lines are still views of the old architecture. */
const legacyViewConfig = (name: string): object | undefined =>
  name.startsWith('AIR') ? { NativeProps: {}, Commands: {} } : undefined;

/** The globals that a phone installs before it loads the bundle. */
export function nativeGlobals(native: NativeSide, appConfig: object): object {
  const { device, clock } = native;
  return {
    ...clock.globals(),
    TextEncoder,
    HermesInternal: {
      hasPromise: () => true,
      // Node itself fails the run on an unhandled rejection.
      enablePromiseRejectionTracker() {},
      getRuntimeProperties: () => ({}),
    },
    nativeLoggingHook(text: string, level: number) {
      if (level >= WARNING_LOG_LEVEL) device.errors.push(text);
    },
    nativeFabricUIManager: uiManager(native),
    nativeModuleProxy: reactNativeModules(native),
    expo: expoModules(device, appConfig),
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => lazyObject(legacyViewConfig),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: legacyViewConfig,
    __nativeComponentRegistry__hasComponent: () => true,
  };
}
