import * as fc from "fast-check";
import Papa from "papaparse";
import { addHousehold, householdArbitrary } from "../support/arbitraries";
import {
  addCompletion,
  addItem,
  addTask,
  createTestContext,
  readTables,
} from "../support/testContext";
import { exportCsvText, exportJsonText, importCsv, previewCsv } from "../support/transfers";

const STANDARD_FIELDS = [
  "name",
  "categoryName",
  "location",
  "serialNumber",
  "purchaseDate",
  "warrantyEndDate",
  "lifetimeWarranty",
  "notes",
];
const DETAILED_FIELDS = [
  ...STANDARD_FIELDS,
  "brand",
  "model",
  "store",
  "priceMinor",
  "currency",
  "warrantyContact",
  "archivedOn",
];

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function exportFirstRow() {
  return Papa.parse(await exportCsvText(context), { header: true }).data[0];
}

async function readItemFields(source, fields) {
  const { items, categories } = await readTables(source);
  return items
    .map((item) => ({
      ...item,
      categoryName: categories.find(({ id }) => id === item.categoryId)?.name,
    }))
    .map((item) => JSON.stringify(fields.map((field) => item[field])))
    .sort();
}

test("the file has a byte-order mark, nine columns and quoted cells", async () => {
  await addItem(context, {
    categoryName: "Kitchen",
    location: "Under sink",
    serialNumber: "SN-1",
    purchaseDate: "2026-03-01",
    warrantyEndDate: "2026-11-30",
    notes: 'Left, "blue" door',
  });
  expect(await exportCsvText(context)).toBe(
    "\ufeffname,category,location,serial,purchase date,warranty end,warranty status,next maintenance date,notes\r\n" +
      'Dishwasher,Kitchen,Under sink,SN-1,2026-03-01,2026-11-30,Expiring soon,,"Left, ""blue"" door"\r\n',
  );
});

test("the next maintenance date is the earliest among the active tasks", async () => {
  const { itemId } = await addTask(context, { nextDueDate: "2027-05-01" });
  await addTask(context, { itemId, nextDueDate: "2027-01-01" });
  await addCompletion(context, await addTask(context, { itemId }), { nextDueDateSet: null });
  expect(await exportFirstRow()).toMatchObject({ "next maintenance date": "2027-01-01" });
});

test("a lifetime warranty is exported as Active", async () => {
  await addItem(context, { lifetimeWarranty: true });
  expect(await exportFirstRow()).toMatchObject({ "warranty end": "", "warranty status": "Active" });
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=A1\nsecond line"])(
  "the cell %p cannot run as a formula",
  async (notes) => {
    await addItem(context, { notes });
    expect(await exportFirstRow()).toMatchObject({ notes: `'${notes}` });
  },
);

test.each(["004500", "12345678901234567890"])(
  "the serial %s is exact in the CSV and the backup",
  async (serialNumber) => {
    await addItem(context, { serialNumber });
    expect(await exportFirstRow()).toMatchObject({ serial: serialNumber });
    expect(JSON.parse(await exportJsonText(context)).items).toMatchObject([{ serialNumber }]);
  },
);

test.each([
  ["standard", false, STANDARD_FIELDS],
  ["detailed", true, DETAILED_FIELDS],
])(
  "importing the %s export returns the same items, without questions",
  async (_name, isDetailed, fields) => {
    const property = fc.asyncProperty(householdArbitrary, async (household) => {
      const [source, target] = [await createTestContext(), await createTestContext()];
      await addHousehold(source, household);
      const csvText = await exportCsvText(source, isDetailed);
      expect((await previewCsv(target, csvText)).plan.openQuestions).toEqual([]);
      await importCsv(target, csvText);
      expect(await readItemFields(target, fields)).toEqual(await readItemFields(source, fields));
    });
    await fc.assert(property, { seed: 3, numRuns: 40 });
  },
);
