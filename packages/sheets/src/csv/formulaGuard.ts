/**
 * Text that a spreadsheet would run, which gets an apostrophe in front. Text that already looks
 * guarded gets one more, so that reading can always take one off.
 */
export const FORMULA_START = /^'*(?:[\t\r]|\s*[=+\-@])/;

export function withoutFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
