import { cleanTyped } from '@shiftpay/engine';

/** Equal for names that differ only in case, spacing, the kind of quote or a closing period. */
export function plainName(name: string): string {
  return cleanTyped(name)
    .normalize()
    .toLowerCase()
    .replace(/["'״׳’]|\.$/g, '');
}
