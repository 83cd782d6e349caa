/** Writes rows as CSV, with a column for every key that any row has. */
export function csv(rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const line = (values) =>
    values
      .map((value) => `"${String(value ?? '').replaceAll('"', '""')}"`)
      .join(',');
  return [
    line(columns),
    ...rows.map((row) => line(columns.map((column) => row[column]))),
  ].join('\n');
}
