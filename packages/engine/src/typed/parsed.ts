export type Parsed<Value, Problem extends string> =
  { ok: true; value: Value } | { ok: false; problem: Problem };

export function parsed<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function refused<const Problem extends string>(
  problem: Problem,
): { ok: false; problem: Problem } {
  return { ok: false, problem };
}

/** Drops the direction marks that Hebrew keyboards and pasted text bring, and evens out the rest. */
export function cleanTyped(text: string): string {
  return text
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\u05be\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - 0x660))
    .replace(/\s+/g, ' ')
    .trim();
}
