import type { Column, Sheet } from './model';

/** A4, in points. Both renderers draw from these values. */
export const page = { width: 595, height: 842, margin: 42 };

/** Dark on light throughout: it prints well, and survives a printer that drops backgrounds. */
export const ink = {
  text: '#141B2D',
  muted: '#556078',
  accent: '#1B3A8C',
  tint: '#EDF1FB',
  rule: '#D9DEE9',
};

/** At this size a figure's box holds a six-digit amount on one line. */
export const typeSize = { title: 22, figure: 16, subtitle: 12, heading: 12, body: 9.5, small: 8 };
export const LINE_HEIGHT = 1.3;
export const CELL_INSET = 6;
export const figureBox = { inset: 11, gap: 8, radius: 6 };

/** Heebo's files, in base 64. */
export interface Fonts {
  regular: string;
  bold: string;
}

const ROOMY_ROWS = 22;

/** A long sheet is set tighter, to keep it on one page. */
export function spacingOf({ blocks }: Sheet): { row: number; block: number } {
  const rows = blocks.flatMap((block) => (block.kind === 'table' ? block.rows : [])).length;
  return rows > ROOMY_ROWS ? { row: 1.75, block: 9 } : { row: 4, block: 16 };
}

/** Each column's share of the table, from 0 to 1. */
export function columnShares(columns: Column[]): number[] {
  const whole = columns.reduce((sum, { width }) => sum + width, 0);
  return columns.map(({ width }) => width / whole);
}
