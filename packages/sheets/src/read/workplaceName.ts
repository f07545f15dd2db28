import { cleanTyped } from '@shiftpay/engine';

const PADDING = /^[\s\u200e\u200f]+|(?<![\s\u200e\u200f])[\s\u200e\u200f]+$/g;

/** On one line, and without the spaces, direction marks or NULs that pad a cell. */
export function nameInCell(cell: string): string {
  return cell.replace(/\p{Cc}+/gu, ' ').replace(PADDING, '');
}

/** Equal for names that differ only in case, spacing, Unicode form, the kind of quote or a closing period. */
export function plainName(name: string): string {
  return cleanTyped(name)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/["'״׳’]|\.$/g, '');
}
