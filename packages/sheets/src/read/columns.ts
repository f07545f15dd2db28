import { roleOfHeader, type ColumnRole } from './headerNames';
import { readMoment } from './moment';
import { isBlank, type Table, type TableRow } from './table';

/** What each column holds, by position. A row may have several starts and ends, taken in pairs. */
export type Columns = readonly (ColumnRole | null)[];

export function givesTimes(columns: Columns): boolean {
  return columns.includes('range') || (columns.includes('start') && columns.includes('end'));
}

const countOf = (columns: Columns, role: ColumnRole | null): number =>
  columns.filter((held) => held === role).length;

function namedColumns(cells: readonly string[]): Columns {
  const matches = cells.map(roleOfHeader);
  const bestRanks = new Map<ColumnRole, number>();
  for (const { role, rank } of matches.filter((match) => match !== null)) {
    bestRanks.set(role, Math.min(rank, bestRanks.get(role) ?? rank));
  }
  const columns = matches.map((match) =>
    match && match.rank === bestRanks.get(match.role) ? match.role : null,
  );
  // With no "date" beside it, a "day" column is the date.
  if (!columns.includes('date')) return columns.map((role) => (role === 'weekday' ? 'date' : role));
  // Date, in, date, out.
  if (countOf(columns, 'date') === 2 && countOf(columns, 'start') === 1) {
    const second = columns.lastIndexOf('date');
    if (second > columns.indexOf('start')) columns[second] = 'endDate';
  }
  return columns;
}

/** A header on two rows leaves some of its names in the upper one. */
function headerNames({ cells, line }: TableRow, above?: TableRow): string[] {
  const upper = above?.line === line - 1 && !/\d/.test(above.cells.join()) ? above.cells : [];
  return cells.map((cell, index) => (isBlank(cell) ? (upper[index] ?? '') : cell));
}

/** Null unless the row names both a start and an end. */
export function headerColumns(row: TableRow, above?: TableRow): Columns | null {
  return givesTimes(namedColumns(row.cells)) ? namedColumns(headerNames(row, above)) : null;
}

/** Months set side by side, each with its own date and times, are read as separate tables. */
export function blocksOf(columns: Columns): Columns[] {
  const dates = countOf(columns, 'date');
  if (dates < 2 || countOf(columns, 'start') + countOf(columns, 'range') < dates) return [columns];
  const blocks = Array.from({ length: dates }, () => [...columns]);
  for (const role of new Set(columns)) {
    const places = [...columns.keys()].filter((index) => columns[index] === role);
    if (places.length < dates) continue;
    places.forEach((place, nth) => {
      const owner = blocks[Math.floor((nth * dates) / places.length)];
      for (const block of blocks) if (block !== owner) block[place] = null;
    });
  }
  return blocks;
}

/** A date with something beside it, or two times of day. */
function looksLikeShift({ cells }: TableRow): boolean {
  const moments = cells.map(readMoment);
  if (cells.filter((cell, index) => moments[index] && cell.includes(':')).length > 1) return true;
  return cells.filter((cell) => /\d/.test(cell)).length > 1 && moments.some((at) => at?.date);
}

const isHeader = (row: TableRow): boolean => headerColumns(row) !== null;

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
    tops.find((top) => top.some(isHeader)) ?? tops.find((top) => top.some(looksLikeShift)) ?? [];
  const named = rows.findIndex(isHeader);
  const headerAt = named >= 0 ? named : rows.findIndex(looksLikeShift) - 1;
  const header = rows[headerAt];
  const headers = header ? headerNames(header, rows[headerAt - 1]) : [];
  const data = rows.slice(headerAt + 1).filter(looksLikeShift);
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
