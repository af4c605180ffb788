import Papa from "papaparse";
import { i18n } from "@/constants/i18n";
import { toDecimalText } from "@/rules/money";
import { getWarrantyStatus, WARRANTY_STATUSES } from "@/rules/warranty";
import { FORMULA_PATTERN } from "./csvFormulas";

const BYTE_ORDER_MARK = "\ufeff";
const LINE_END = "\r\n";
const UNCATEGORISED_LABEL = i18n.t("categories.uncategorised");
const STATUS_LABELS = Object.fromEntries(
  WARRANTY_STATUSES.map((status) => [status, i18n.t(`warranty.status.${status}`)]),
);

// Maps each heading to `getValue(item, expiringRange)`.
const STANDARD_COLUMNS = {
  name: (item) => item.name,
  category: (item) => item.categoryName ?? UNCATEGORISED_LABEL,
  location: (item) => item.location,
  serial: (item) => item.serialNumber,
  "purchase date": (item) => item.purchaseDate,
  "warranty end": (item) => item.warrantyEndDate,
  "warranty status": (item, expiringRange) => STATUS_LABELS[getWarrantyStatus(item, expiringRange)],
  "next maintenance date": (item) => item.nextMaintenanceDate,
  notes: (item) => item.notes,
};

const DETAILED_COLUMNS = {
  ...STANDARD_COLUMNS,
  brand: (item) => item.brand,
  model: (item) => item.model,
  store: (item) => item.store,
  price: (item) => item.currency && toDecimalText(item.priceMinor, item.currency),
  currency: (item) => item.currency,
  "lifetime warranty": (item) => (item.lifetimeWarranty ? "yes" : "no"),
  "warranty contact": (item) => item.warrantyContact,
  "archived on": (item) => item.archivedOn,
};

function getColumns(isDetailed) {
  return isDetailed ? DETAILED_COLUMNS : STANDARD_COLUMNS;
}

function serializeRows(rows) {
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_PATTERN }) + LINE_END;
}

export function createCsvHeader(isDetailed) {
  return BYTE_ORDER_MARK + serializeRows([Object.keys(getColumns(isDetailed))]);
}

export function createCsvRows(items, isDetailed, expiringRange) {
  const valueGetters = Object.values(getColumns(isDetailed));
  return serializeRows(
    items.map((item) => valueGetters.map((getValue) => getValue(item, expiringRange))),
  );
}
