import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { FIX_TIMEOUT_MS, toPositionFix, type PositionReading } from './positionReading';

/** A fix that the phone already has will do, if it is no older than this. */
const RECENT_FIX_MS = 30_000;

/** Checks first, because Android asks again on each request after "approximate" was chosen. */
async function obtainPermission(): Promise<boolean> {
  const { granted } = await getForegroundPermissionsAsync();
  return granted || (await requestForegroundPermissionsAsync()).granted;
}

async function takeFix(): Promise<PositionReading> {
  const recent = await getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS });
  if (recent) return toPositionFix(recent.coords);

  // iOS holds back a coarse fix for about 10 s while it tries for High.
  // Android uses GPS only at High.
  const accuracy = Platform.OS === 'ios' ? Accuracy.Balanced : Accuracy.High;
  // Google's "improve accuracy" dialog would turn a refusal into a failed reading.
  const options = { accuracy, mayShowUserSettingsDialog: false };
  const { coords } = await getCurrentPositionAsync(options);
  return toPositionFix(coords);
}

/** Obtains permission, then takes one reading. Never rejects. */
export async function readPosition(): Promise<PositionReading> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // First, because iOS reports the permission as denied while location is off.
    if (!(await hasServicesEnabledAsync())) return { problem: 'off' };
    if (!(await obtainPermission())) return { problem: 'denied' };
    const deadline = new Promise<PositionReading>((resolve) => {
      timer = setTimeout(() => resolve({ problem: 'noFix' }), FIX_TIMEOUT_MS);
    });
    return await Promise.race([takeFix(), deadline]);
  } catch {
    return { problem: 'noFix' };
  } finally {
    clearTimeout(timer);
  }
}
