import type { Instant } from '@shiftpay/records';

export const currentInstant = (): Instant => Math.floor(Date.now() / 1000);

/** Lets the screen draw before more work is done. */
export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
