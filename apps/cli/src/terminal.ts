/** Where a command runs. */
export interface Host {
  out(text: string): void;
  err(text: string): void;
  /** The built web app. */
  webRoot: string;
}

/** Control characters, and the marks that reorder the rest of a line. */
const UNSAFE = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;

function escaped(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** A worker's text as one line that cannot drive the terminal. */
export function harmless(text: string): string {
  return text.replace(UNSAFE, escaped);
}

export function harmlessLines(text: string): string {
  return text.split('\n').map(harmless).join('\n');
}

/** JSON leaves some control characters bare. Escaped, they parse to the same text. */
export function jsonText(value: unknown): string {
  return `${harmlessLines(JSON.stringify(value, null, 2))}\n`;
}

/** Bad input: its lines are printed, and the command exits with 1. */
export class Refusal extends Error {
  readonly lines: readonly string[];

  constructor(...lines: string[]) {
    super(lines[0]);
    this.lines = lines;
  }
}

export function printMessages(host: Host, lines: readonly string[]): void {
  host.err(lines.map((line) => `shiftpay: ${harmless(line)}\n`).join(''));
}
