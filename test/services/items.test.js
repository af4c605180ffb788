import { deleteCategory, saveCategory } from "@/services/categoryService";
import { getItemPage } from "@/services/itemListService";
import { deleteItem, saveItem, setItemArchived } from "@/services/itemService";
import {
  addItem,
  addPopulatedItem,
  createTestContext,
  getFieldErrorCodes,
  getOffsetDate,
  readTables,
  TODAY,
} from "../support/testContext";
import { restoreGeneratedItems } from "../support/transfers";

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function listAllRows(collapsedCategoryIds = []) {
  const rows = [];
  let cursor = null;
  do {
    const page = await getItemPage(context, cursor, collapsedCategoryIds);
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

const listNames = async () => (await listAllRows()).map(({ name }) => name);

describe("validation", () => {
  test("a name is trimmed", async () => {
    expect(await addItem(context, { name: "  Kettle " })).toMatchObject({ name: "Kettle" });
  });

  test("every invalid field is reported at once", async () => {
    const saving = addItem(context, {
      name: "   ",
      purchaseDate: getOffsetDate(1),
      warrantyEndDate: TODAY,
      serialNumber: "x".repeat(61),
      priceMinor: NaN,
    });
    expect(await getFieldErrorCodes(saving)).toEqual({
      name: "required",
      purchaseDate: "inFuture",
      warrantyEndDate: "beforePurchase",
      serialNumber: "tooLong",
      priceMinor: "invalidAmount",
    });
  });

  test("the length limit counts code points", async () => {
    const name = "🔧".repeat(80);
    expect(await addItem(context, { name })).toMatchObject({ name });
  });

  test("an unchanged purchase date is accepted after travelling west", async () => {
    const item = await addItem(context, { purchaseDate: TODAY });
    context.device.clock.setUtcOffsetHours(-10);
    expect(await saveItem(context, { ...item, name: "Renamed" })).toMatchObject({
      purchaseDate: TODAY,
    });
  });
});

describe("the grouped list", () => {
  test("names are in natural order", async () => {
    for (const name of ["Lamp 10", "lamp 1", "Lamp 2", "Étuve"]) await addItem(context, { name });
    expect(await listNames()).toEqual(["Étuve", "lamp 1", "Lamp 2", "Lamp 10"]);
  });

  test("categories are in name order, with uncategorised items last", async () => {
    await addItem(context, { name: "A" });
    await addItem(context, { name: "B", categoryName: "Zoo" });
    await addItem(context, { name: "C", categoryName: "attic" });
    expect(await listNames()).toEqual(["C", "B", "A"]);
  });

  test("paging returns every item exactly once", async () => {
    await restoreGeneratedItems(context, 900);
    const listedIds = (await listAllRows()).map(({ id }) => id);
    const storedIds = (await readTables(context)).items.map(({ id }) => id);
    expect(listedIds.toSorted()).toEqual(storedIds.toSorted());
  });

  test("the items of collapsed categories are not loaded", async () => {
    const { categoryId } = await addItem(context, { categoryName: "Kitchen" });
    await addItem(context, { name: "Uncategorised item" });
    await addItem(context, { name: "Drill", categoryName: "Tools" });
    expect(await listAllRows([categoryId, null])).toMatchObject([{ name: "Drill" }]);
  });

  test("an archived item is not listed", async () => {
    const item = await addItem(context);
    await setItemArchived(context, { itemId: item.id, isArchived: true });
    expect(await listNames()).toEqual([]);
  });
});

describe("an item's children", () => {
  test("survive an edit", async () => {
    const { item } = await addPopulatedItem(context);
    await saveItem(context, { id: item.id, name: "Renamed" });
    expect(await readTables(context)).toMatchObject({
      tasks: [{}],
      records: [{}],
      attachments: [{}],
    });
  });

  test("are deleted with it", async () => {
    const { item } = await addPopulatedItem(context);
    await deleteItem(context, item.id);
    expect(await readTables(context)).toMatchObject({
      items: [],
      tasks: [],
      records: [],
      attachments: [],
    });
  });

  test("a duplicate copies the tasks but not the history or files", async () => {
    const { item } = await addPopulatedItem(context);
    const copy = await addItem(context, { sourceItemId: item.id });
    expect(await readTables(context)).toMatchObject({
      tasks: [{ itemId: item.id }, { itemId: copy.id, intervalDays: 30 }],
      records: [{ itemId: item.id }],
      attachments: [{ itemId: item.id }],
    });
  });
});

describe("categories", () => {
  test.each([
    ["Küche", "KÜCHE"],
    ["Кухня", "кухня"],
    ["Straße", "STRASSE"],
    ["Κήπος", "ΚΉΠΟΣ"],
  ])("%s and %s are the same name", async (firstName, secondName) => {
    await saveCategory(context, { name: firstName });
    expect(await getFieldErrorCodes(saveCategory(context, { name: secondName }))).toEqual({
      name: "duplicateCategory",
    });
  });

  test("the name Uncategorised is reserved", async () => {
    expect(await getFieldErrorCodes(saveCategory(context, { name: "uncategorised" }))).toEqual({
      name: "reservedCategory",
    });
  });

  test("a new category named like an existing one reuses it", async () => {
    const category = await saveCategory(context, { name: "Kitchen" });
    expect(await addItem(context, { categoryName: "kitchen" })).toMatchObject({
      categoryId: category.id,
    });
  });

  test("deleting one keeps its items as uncategorised", async () => {
    const item = await addItem(context, { categoryName: "Kitchen" });
    await deleteCategory(context, item.categoryId);
    expect(await listAllRows()).toMatchObject([{ id: item.id, categoryId: null }]);
  });
});
