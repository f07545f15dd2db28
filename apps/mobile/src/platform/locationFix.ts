export type LocationFix =
  | { status: 'found'; lat: number; lon: number }
  | { status: 'denied' }
  /** Location services are off, or no fix came in time. */
  | { status: 'unavailable' };

export const FIX_TIMEOUT_MS = 15_000;
