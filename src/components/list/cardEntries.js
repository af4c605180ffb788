// Converts `rows` to list entries of `type` that together form one card.
export function createCardEntries(type, rows) {
  return rows.map((row, index) => ({
    type,
    key: `${type}:${row.id}`,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}
