import { i18n } from "@/constants/i18n";
import { getInventoryGroupLabel, joinLabels } from "@/utils/labels";
import { createMarkup, createReportDocument } from "./html";

const GROUP_KEY_FIELDS = { category: "categoryId", location: "locationKey" };

function renderSummary({ summary, grouping, formatters }) {
  const renderCells = (label, { itemCount, totals }) => createMarkup`
    <td>${label}</td>
    <td class="amount">${itemCount}</td>
    <td class="amount">${formatters.formatTotals(totals)}</td>`;
  const groupRows = summary.groups.map(
    (group) =>
      createMarkup`<tr>${renderCells(getInventoryGroupLabel(group, grouping), group)}</tr>`,
  );
  return createMarkup`
    <h2>${i18n.t("inventory.summary")}</h2>
    <table>
      <thead>
        <tr>
          <th>${i18n.t(`fields.${grouping}`)}</th>
          <th width="14%" class="amount">${i18n.t("entities.items")}</th>
          <th width="42%" class="amount">${i18n.t("inventory.value")}</th>
        </tr>
      </thead>
      <tbody>
        ${groupRows}
        <tr class="total">${renderCells(i18n.t("reports.total"), summary)}</tr>
      </tbody>
    </table>
    <p class="muted">${i18n.t("inventory.unpriced", { count: summary.unpricedCount })}</p>`;
}

function renderItemRow(item, formatters) {
  const product = joinLabels([item.brand, item.model], " ");
  const purchaseDate = item.purchaseDate && formatters.formatCalendarDate(item.purchaseDate);
  const price = item.currency && formatters.formatMoney(item.priceMinor, item.currency);
  return createMarkup`
    <tr><td>${item.name}<div class="muted">${product}</div></td><td>${item.serialNumber}</td>
    <td>${purchaseDate}</td><td class="amount">${price}</td></tr>`;
}

function renderGroup(group, items, { grouping, formatters }) {
  return createMarkup`
    <h2>
      ${getInventoryGroupLabel(group, grouping)}
      <span class="muted">· ${i18n.t("items.count", { count: group.itemCount })}</span>
    </h2>
    <table>
      <thead>
        <tr>
          <th>${i18n.t("fields.name")}</th>
          <th width="25%">${i18n.t("fields.serialNumber")}</th>
          <th width="17%">${i18n.t("fields.purchaseDate")}</th>
          <th width="17%" class="amount">${i18n.t("fields.price")}</th>
        </tr>
      </thead>
      <tbody>${items.map((item) => renderItemRow(item, formatters))}</tbody>
    </table>`;
}

// Returns the home inventory as HTML: a summary, then one table of `items` per group.
export function createInventoryReport(report) {
  const { summary, items, grouping, today, formatters } = report;
  const itemsByKey = new Map(summary.groups.map(({ key }) => [key, []]));
  for (const item of items) itemsByKey.get(item[GROUP_KEY_FIELDS[grouping]]).push(item);

  return createReportDocument({
    overline: i18n.t(`inventory.groupings.${grouping}`),
    title: i18n.t("inventory.title"),
    preparedOn: formatters.formatCalendarDate(today),
    body: [
      renderSummary(report),
      summary.groups.map((group) => renderGroup(group, itemsByKey.get(group.key), report)),
    ],
  });
}
