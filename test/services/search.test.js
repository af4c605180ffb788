import { EMPTY_SEARCH } from "@/constants/search";
import { findSecondaryMatches } from "@/rules/search";
import { setItemArchived } from "@/services/itemService";
import { getLocations, searchItems } from "@/services/searchService";
import { addItem, addTask, createTestContext, getOffsetDate } from "../support/testContext";
import { restoreGeneratedItems } from "../support/transfers";

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const runSearch = (search, cursor = null) =>
  searchItems(context, cursor, { ...EMPTY_SEARCH, ...search });
const findNames = async (search) => (await runSearch(search)).rows.map(({ name }) => name);

describe("text", () => {
  test.each([
    [{ name: "Étuve" }, "étuve"],
    [{ name: "Étuve" }, "etuve"],
    [{ name: "ЧАЙНИК" }, "чайник"],
    [{ name: "Φούρνος" }, "ΦΟΥΡΝΟΣ"],
    [{ name: "Gießkanne" }, "giesskanne"],
    [{ name: "Łóżko" }, "lozko"],
    [{ name: "冷蔵庫" }, "蔵"],
    [{ name: "Children’s “big” desk" }, 'children\'s "big"'],
    [{ serialNumber: "SN-4471" }, "sn4471"],
    [{ serialNumber: "SN4471AB" }, "4471-ab"],
    [{ location: "Garage", notes: "Blue handle" }, "handle garage"],
    [{ brand: "Norvik", model: "DW-6", store: "Harbour" }, "harbour dw6 norvik"],
  ])("%j is found by %p", async (fields, query) => {
    const item = await addItem(context, fields);
    await addItem(context, { name: "Other" });
    expect(await findNames({ query })).toEqual([item.name]);
  });

  test.each(["AB_12", "AB%12", "AB'12"])(
    "every character of %p is literal",
    async (serialNumber) => {
      await addItem(context, { name: "Exact", serialNumber });
      await addItem(context, { name: "Similar", serialNumber: "ABX12" });
      expect(await findNames({ query: serialNumber })).toEqual(["Exact"]);
    },
  );

  test("every word must match", async () => {
    await addItem(context, { name: "Desk lamp" });
    expect(await findNames({ query: "desk chair" })).toEqual([]);
  });

  test("a match deep in long notes is shown with its surroundings", async () => {
    const item = await addItem(context, {
      notes: `${"Größe ".repeat(200)}spare Fuse ${"x ".repeat(200)}`,
    });
    expect(findSecondaryMatches(item, ["fuse", "dish"])).toEqual([
      { field: "notes", text: expect.stringMatching(/^…Größe spare Fuse x .*…$/) },
    ]);
  });
});

describe("filters", () => {
  test("several categories, including uncategorised, combine with the text", async () => {
    const { categoryId } = await addItem(context, { name: "Lamp A", categoryName: "Hall" });
    await addItem(context, { name: "Lamp B", categoryName: "Loft" });
    await addItem(context, { name: "Lamp C" });
    await addItem(context, { name: "Mirror", categoryId });
    expect(await findNames({ query: "lamp", categoryIds: [categoryId, null] })).toEqual([
      "Lamp A",
      "Lamp C",
    ]);
  });

  test.each([
    ["expired", ["-1"]],
    ["expiring", ["0", "30"]],
    ["active", ["31", "Lifetime"]],
    ["none", ["No warranty"]],
  ])("the warranty status %s selects %j", async (status, expectedNames) => {
    for (const offset of [-1, 0, 30, 31])
      await addItem(context, { name: String(offset), warrantyEndDate: getOffsetDate(offset) });
    await addItem(context, { name: "Lifetime", lifetimeWarranty: true });
    await addItem(context, { name: "No warranty" });
    expect(await findNames({ warrantyStatuses: [status] })).toEqual(expectedNames);
  });

  test("due maintenance means overdue, today or within seven days", async () => {
    for (const offset of [-1, 7, 8]) {
      const item = await addItem(context, { name: String(offset) });
      await addTask(context, { itemId: item.id, nextDueDate: getOffsetDate(offset) });
    }
    expect(await findNames({ hasDueMaintenance: true })).toEqual(["-1", "7"]);
  });

  test("a location covers its spellings in any case", async () => {
    for (const location of ["Kitchen", "kitchen", "Kitchenette"])
      await addItem(context, { location });
    const [{ key }] = await getLocations(context);
    expect(await findNames({ locationKey: key })).toHaveLength(2);
  });

  test.each([
    [false, ["Kept"]],
    [true, ["Sold"]],
  ])("isArchived=%p selects %j", async (isArchived, expectedNames) => {
    await addItem(context, { name: "Kept" });
    const item = await addItem(context, { name: "Sold" });
    await setItemArchived(context, { itemId: item.id, isArchived: true });
    expect(await findNames({ isArchived })).toEqual(expectedNames);
  });
});

test("the match count covers all pages", async () => {
  await restoreGeneratedItems(context, 100);
  const pages = [await runSearch({ query: "sn-" })];
  while (pages.at(-1).nextCursor)
    pages.push(await runSearch({ query: "sn-" }, pages.at(-1).nextCursor));
  const ids = new Set(pages.flatMap(({ rows }) => rows.map(({ id }) => id)));
  expect([pages[0].matchCount, ids.size]).toEqual([100, 100]);
});
