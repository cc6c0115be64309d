/** Converts records with identical fields to `{ columns, rows }`, which stores each field name once. */
export function encodeTable(records) {
  const columns = Object.keys(records[0] ?? {});
  return { columns, rows: records.map((record) => columns.map((column) => record[column])) };
}

export function decodeTable({ columns, rows }) {
  return rows.map((row) => {
    const record = {};
    for (let index = 0; index < columns.length; index += 1) record[columns[index]] = row[index];
    return record;
  });
}
