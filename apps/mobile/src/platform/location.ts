import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { FIX_TIMEOUT_MS, type LocationFix } from './locationFix';

export type { LocationFix };

async function position(): Promise<LocationFix> {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return { status: 'found', lat: coords.latitude, lon: coords.longitude };
}

/** Asks for permission if need be, and takes one fix. Never rejects. */
export async function takeLocationFix(): Promise<LocationFix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
    // expo-location has no time limit of its own, and indoors a fix may never come.
    const tooLate = new Promise<LocationFix>((resolve) => {
      timer = setTimeout(() => resolve({ status: 'unavailable' }), FIX_TIMEOUT_MS);
    });
    return await Promise.race([position(), tooLate]);
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
