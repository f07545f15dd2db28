import { FIX_TIMEOUT_MS, type LocationFix } from './locationFix';

export function takeLocationFix(): Promise<LocationFix> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lon: coords.longitude }),
      ({ code, PERMISSION_DENIED }) =>
        resolve({ status: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: FIX_TIMEOUT_MS },
    );
  });
}
