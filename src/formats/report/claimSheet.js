import { i18n } from "@/constants/i18n";
import { getWarrantyStatus } from "@/rules/warranty";
import { getItemFacts, getRecordTitle, getWarrantyTimeLabel } from "@/utils/labels";
import { createMarkup, createReportDocument } from "./html";

const PRODUCT_FIELDS = ["brand", "model", "serialNumber", "purchaseDate", "store", "price"];
const WARRANTY_FIELDS = ["warrantyEndDate", "warrantyContact"];

function renderImage({ mimeType, base64, fileName }) {
  return createMarkup`<img alt="${fileName}" src="data:${mimeType};base64,${base64}">`;
}

function renderFacts(heading, facts) {
  const rows = facts
    .filter(({ value }) => value)
    .map(
      ({ label, value }) => createMarkup`<tr><th width="30%">${label}</th><td>${value}</td></tr>`,
    );
  return rows.length > 0 && createMarkup`<h2>${heading}</h2><table>${rows}</table>`;
}

function renderWarranty({ item, expiringRange, today, formatters }) {
  const status = getWarrantyStatus(item, expiringRange);
  const timeLabel = getWarrantyTimeLabel(item, today);
  const value =
    status === "none" ? timeLabel : `${i18n.t(`warranty.status.${status}`)} · ${timeLabel}`;
  return renderFacts(i18n.t("warranty.title"), [
    { label: i18n.t("claim.status"), value },
    ...getItemFacts(item, WARRANTY_FIELDS, formatters),
  ]);
}

function renderHistory({ records, tasks, costTotals, formatters }) {
  if (records.length === 0) return null;
  const rows = records.map(
    (record) => createMarkup`
      <tr>
        <td>${formatters.formatCalendarDate(record.completedOn)}</td>
        <td>
          ${getRecordTitle(record, tasks, "claim.unnamedWork")}
          <div class="muted multiline">${record.notes}</div>
        </td>
        <td class="amount">
          ${record.currency && formatters.formatMoney(record.costMinor, record.currency)}
        </td>
      </tr>`,
  );
  const totalRow = createMarkup`
    <tr class="total">
      <td colspan="2">${i18n.t("reports.total")}</td>
      <td class="amount">${formatters.formatTotals(costTotals)}</td>
    </tr>`;
  return createMarkup`
    <h2>${i18n.t("claim.history")}</h2>
    <table>
      <thead>
        <tr>
          <th width="18%">${i18n.t("claim.date")}</th>
          <th>${i18n.t("claim.work")}</th>
          <th width="20%" class="amount">${i18n.t("fields.cost")}</th>
        </tr>
      </thead>
      <tbody>${rows}${costTotals.length > 0 && totalRow}</tbody>
    </table>`;
}

function renderReceiptIndex({ appendedReceipts, separateReceipts }, imageReceipts) {
  const toFacts = (receipts, label) => receipts.map(({ fileName }) => ({ label, value: fileName }));
  return renderFacts(i18n.t("claim.receipts"), [
    ...toFacts([...imageReceipts, ...appendedReceipts], i18n.t("claim.receiptIncluded")),
    ...toFacts(separateReceipts, i18n.t("claim.receiptSeparate")),
  ]);
}

// Returns the claim sheet as HTML. The item's notes and location are private, so they are omitted.
export function createClaimSheet(claim) {
  const { item, images, today, formatters } = claim;
  const [mainPhoto, ...otherPhotos] = images.filter(({ kind }) => kind === "photo");
  const imageReceipts = images.filter(({ kind }) => kind === "receipt");
  const gallery = createMarkup`
    <h2>${i18n.t("claim.photos")}</h2><div class="gallery">${otherPhotos.map(renderImage)}</div>`;

  return createReportDocument({
    overline: i18n.t("claim.title"),
    title: item.name,
    preparedOn: formatters.formatCalendarDate(today),
    headerImage: mainPhoto && renderImage(mainPhoto),
    body: [
      renderFacts(i18n.t("claim.product"), getItemFacts(item, PRODUCT_FIELDS, formatters)),
      renderWarranty(claim),
      renderHistory(claim),
      renderReceiptIndex(claim, imageReceipts),
      otherPhotos.length > 0 && gallery,
      imageReceipts.map(
        (receipt) =>
          createMarkup`<figure><h2>${receipt.fileName}</h2>${renderImage(receipt)}</figure>`,
      ),
    ],
  });
}
