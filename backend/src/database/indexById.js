export const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));
