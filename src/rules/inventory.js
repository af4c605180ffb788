// Returns `{ itemCount, unpricedCount, totals }`. `totals` has one entry per currency, most used first.
function summarizeRows(rows) {
  const summary = { itemCount: 0, unpricedCount: 0 };
  const totalsByCurrency = new Map();
  for (const { currency, itemCount, amountMinor } of rows) {
    summary.itemCount += itemCount;
    if (currency === null) {
      summary.unpricedCount += itemCount;
      continue;
    }
    const total = totalsByCurrency.get(currency) ?? { currency, itemCount: 0, amountMinor: 0 };
    total.itemCount += itemCount;
    total.amountMinor += amountMinor;
    totalsByCurrency.set(currency, total);
  }
  const totals = [...totalsByCurrency.values()].sort(
    (first, second) => second.itemCount - first.itemCount,
  );
  return { ...summary, totals };
}

// Aggregates rows per group and currency into an overall summary with one summary per group.
export function summarizeInventory(rows) {
  const rowsByKey = new Map();
  for (const row of rows) rowsByKey.set(row.key, [...(rowsByKey.get(row.key) ?? []), row]);
  const groups = [...rowsByKey].map(([key, groupRows]) => ({
    key,
    name: groupRows[0].name,
    ...summarizeRows(groupRows),
  }));
  return { ...summarizeRows(rows), groups };
}
