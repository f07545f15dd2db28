import { queue, type InTurn } from '../store/queue';

/** Browsers have locks only on secure origins. Elsewhere, turns hold within one tab. */
export function lock(name: string): InTurn {
  return 'locks' in navigator ? (job) => navigator.locks.request(`shiftpay-${name}`, job) : queue();
}
