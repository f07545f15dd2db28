import { roleOfHeader, type ColumnRole } from './headerNames';
import { readMoment } from './moment';
import type { Table, TableRow } from './table';

/** What each column holds, by position. A row may have several starts and ends, taken in pairs. */
export type Columns = readonly (ColumnRole | null)[];

export function givesTimes(columns: Columns): boolean {
  return columns.includes('range') || (columns.includes('start') && columns.includes('end'));
}

function namedColumns(cells: readonly string[]): Columns {
  const matches = cells.map(roleOfHeader);
  const columns = matches.map((match) => {
    if (!match) return null;
    const beaten = matches.some((other) => other?.role === match.role && other.rank < match.rank);
    return beaten ? null : match.role;
  });
  // With no "date" beside it, a "day" column is the date.
  if (columns.includes('date')) return columns;
  return columns.map((role) => (role === 'weekday' ? 'date' : role));
}

/** Null unless the row names both a start and an end. */
export function headerColumns({ cells }: TableRow): Columns | null {
  const columns = namedColumns(cells);
  return givesTimes(columns) ? columns : null;
}

function holdsDate({ cells }: TableRow): boolean {
  return cells.filter(Boolean).length > 1 && cells.some((cell) => readMoment(cell)?.date);
}

export interface ColumnSurvey {
  /** From the header where there is one; incomplete when the worker has to point. */
  columns: Columns;
  headers: readonly string[];
  /** A value from each column. */
  examples: readonly string[];
}

const SURVEYED_ROWS = 200;

/** What the worker needs in order to point at columns, or to correct the ones that were found. */
export function surveyColumns(tables: readonly Table[]): ColumnSurvey {
  const tops = tables.map(({ rows }) => rows.slice(0, SURVEYED_ROWS));
  const rows =
    tops.find((top) => top.some(headerColumns)) ?? tops.find((top) => top.some(holdsDate)) ?? [];
  const named = rows.findIndex(headerColumns);
  const headerAt = named >= 0 ? named : rows.findIndex(holdsDate) - 1;
  const headers = rows[headerAt]?.cells ?? [];
  const data = rows.slice(headerAt + 1).filter(holdsDate);
  const width = Math.max(headers.length, ...data.map(({ cells }) => cells.length));
  const padded = Array.from({ length: width }, (_, index) => headers[index]?.trim() ?? '');
  return {
    columns: namedColumns(padded),
    headers: padded,
    examples: padded.map(
      (_, index) => data.map(({ cells }) => cells[index]?.trim()).find(Boolean) ?? '',
    ),
  };
}
