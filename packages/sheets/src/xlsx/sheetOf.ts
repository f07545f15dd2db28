import type { Cell, WriteSheet } from 'hucre/xlsx';

/** A number with its Excel format, or text. Text is stored as text, so it never runs as a formula. */
export type Entry = { value: number; format: string } | string;

export interface Column<Row> {
  header: string;
  /** In characters. */
  width: number;
  entry(row: Row): Entry;
}

/** In xlsx, `_x000D_` stands for a character, and the writer lets such text through as it is. */
const ESCAPE_LOOKALIKE = /_(?=x[\da-fA-F]{4}_)/g;

/** Right to left, under a bold header that stays in view, and one page wide in print. */
export function sheetOf<Row>(
  name: string,
  columns: readonly Column<Row>[],
  rows: readonly Row[],
): WriteSheet {
  const cells = new Map<string, Partial<Cell>>();
  columns.forEach(({ header, entry }, column) => {
    cells.set(`0,${column}`, { value: header, style: { font: { bold: true } } });
    rows.forEach((row, index) => {
      const held = entry(row);
      const cell =
        typeof held === 'string'
          ? { value: held.replace(ESCAPE_LOOKALIKE, '_x005F_') }
          : { value: held.value, style: { numFmt: held.format } };
      if (held !== '') cells.set(`${index + 1},${column}`, cell);
    });
  });
  return {
    name,
    cells,
    columns: columns.map(({ width }) => ({ width })),
    freezePane: { rows: 1 },
    view: { rightToLeft: true },
    pageSetup: {
      paperSize: 'a4',
      orientation: 'landscape',
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
    },
  };
}
