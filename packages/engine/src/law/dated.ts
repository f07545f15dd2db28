/** The last row that began on or before `date`. Rows are in date order. */
export function inForceOn<Row extends { from: string }>(
  rows: readonly Row[],
  date: string,
): Row | undefined {
  let found: Row | undefined;
  for (const row of rows) if (row.from <= date) found = row;
  return found;
}
