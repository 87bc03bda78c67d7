import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { FIX_TIMEOUT_MS, toPositionFix, type PositionReading } from './positionReading';

async function takeFix(): Promise<PositionReading> {
  // iOS holds back a coarse fix for about 10 s while it tries for High, which outlasts our deadline.
  // Android uses GPS only at High.
  const accuracy = Platform.OS === 'ios' ? Accuracy.Balanced : Accuracy.High;
  // Google's "improve accuracy" dialog would turn a refusal into a failed reading.
  const options = { accuracy, mayShowUserSettingsDialog: false };
  const { coords } = await getCurrentPositionAsync(options);
  return toPositionFix(coords);
}

/** Asks for permission, then takes one reading. Never rejects. */
export async function readPosition(): Promise<PositionReading> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // First, because iOS reports the permission as denied while location is off.
    if (!(await hasServicesEnabledAsync())) return { problem: 'off' };
    if (!(await requestForegroundPermissionsAsync()).granted) return { problem: 'denied' };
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
