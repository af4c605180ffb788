import { i18n } from "@/constants/i18n";
import { itemInputSchema } from "@/validation/itemValidation";
import { checkInput } from "@/validation/validate";
import { APPEND_TO_NOTES } from "./columnSynonyms";
import { parseDateCell } from "./dateCells";
import { isSplitPrice, parsePriceCell, parseQuantityCell } from "./priceCells";
import { createRowReader, parseBooleanCell } from "./rowReader";
import { isUnspecifiedWarranty, readWarranty, WARRANTY_TERM_FIELDS } from "./warrantyCells";

// How many years ahead of today a two-digit year may lie.
const PURCHASE_PIVOT_OFFSET = 10;
const WARRANTY_PIVOT_OFFSET = 50;
// Item fields whose column has another name.
const COLUMN_FIELDS = { categoryName: "category", priceMinor: "price" };

function readLocation(reader, row, { fields }) {
  const subLocations = row.cells.filter((_cell, index) => fields[index] === "subLocation");
  return [reader.getCell("location"), ...subLocations].filter(Boolean).join(" / ");
}

function readNotes(reader, row, { fields, headings }) {
  const lines = [reader.getCell("notes")];
  const quantityCell = reader.getCell("quantity");
  if (quantityCell && parseQuantityCell(quantityCell).value !== 1) {
    lines.push(`${i18n.t("fields.quantity")}: ${quantityCell}`);
  }
  row.cells.forEach((cell, index) => {
    const isWarrantyRemark =
      WARRANTY_TERM_FIELDS.includes(fields[index]) && isUnspecifiedWarranty(cell);
    if (cell && (fields[index] === APPEND_TO_NOTES || isWarrantyRemark))
      lines.push(`${headings[index]}: ${cell}`);
  });
  return lines.filter(Boolean).join("\n");
}

// A row is one item, so a price for each unit is multiplied by the quantity.
function readPrice(reader, conventions) {
  const currencyCell = reader.getCell("currency");
  const price = reader.readValue("price", (cell) =>
    parsePriceCell(cell, currencyCell, conventions),
  );
  // Other trackers export an unset price as a zero without a currency.
  const isUnset =
    price?.priceMinor === 0 && !currencyCell && /^[\d.,]+$/.test(reader.getCell("price"));
  if (!price || isUnset) return {};
  if (conventions.priceBasis !== "each") return price;
  const quantity = reader.readValue("quantity", parseQuantityCell) || 1;
  return { ...price, priceMinor: price.priceMinor * quantity };
}

// The column holds either a date or a boolean; true means archived today.
function parseArchivedCell(cell, today, parsePastDate) {
  const { value: isArchived, code } = parseBooleanCell(cell);
  return code ? parsePastDate(cell) : { value: isArchived ? today : null };
}

function readItemInput(reader, row, plan) {
  const { conventions, today } = plan;
  const createDateParser = (pivotOffset) => (cell) =>
    parseDateCell(cell, conventions.dateOrder, Number(today.slice(0, 4)) + pivotOffset);
  const parsePastDate = createDateParser(PURCHASE_PIVOT_OFFSET);
  const purchaseDate = reader.readValue("purchaseDate", parsePastDate);
  return {
    name: reader.getCell("name"),
    categoryName: reader.getCell("category") || null,
    location: readLocation(reader, row, plan),
    serialNumber: reader.getCell("serialNumber"),
    brand: reader.getCell("brand"),
    model: reader.getCell("model"),
    store: reader.getCell("store"),
    warrantyContact: reader.getCell("warrantyContact"),
    notes: readNotes(reader, row, plan),
    purchaseDate,
    archivedOn: reader.readValue("archivedOn", (cell) =>
      parseArchivedCell(cell, today, parsePastDate),
    ),
    ...readWarranty(reader, purchaseDate, createDateParser(WARRANTY_PIVOT_OFFSET)),
    ...readPrice(reader, conventions),
  };
}

// Returns `{ number, item }` for a valid row, or `{ number, name, problems }`.
export function convertRow(row, plan) {
  const { number, cells } = row;
  const reader = createRowReader(row, plan);
  const name = reader.getCell("name");

  // An unquoted delimiter shifts every later cell, so none of the row can be trusted.
  const lastIndex = cells.findLastIndex(Boolean);
  if (lastIndex >= plan.headings.length) {
    const column = i18n.t("import.unnamedColumn", { number: lastIndex + 1 });
    return { number, name, problems: [{ column, cell: cells[lastIndex], code: "extraCells" }] };
  }

  if (isSplitPrice(reader.getCell("price"), cells[plan.fields.indexOf("price") + 1] ?? "")) {
    reader.addProblem("price", { code: "splitPrice" });
  }

  const input = readItemInput(reader, row, plan);
  const { value: item, fieldErrors } = checkInput(itemInputSchema, input, {
    latestDate: plan.today,
  });
  for (const error of fieldErrors)
    reader.addProblem(COLUMN_FIELDS[error.field] ?? error.field, error);
  return reader.problems.length > 0
    ? { number, name, problems: reader.problems }
    : { number, item };
}
