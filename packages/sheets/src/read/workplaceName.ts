import { cleanTyped } from '@shiftpay/engine';

/** Equal for names that differ only in case, spacing, Unicode form, the kind of quote or a closing period. */
export function plainName(name: string): string {
  return cleanTyped(name)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/["'״׳’]|\.$/g, '');
}
