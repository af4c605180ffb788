import { convertLines, listProblems, previewLines } from "../support/importResults";
import { addItem, createTestContext, readTables } from "../support/testContext";
import { importCsv } from "../support/transfers";

describe("rows", () => {
  test("a problem names its row, column and cause", async () => {
    expect(await listProblems(["Name,Serial", "A,1", `B,${"9".repeat(61)}`, "C,3"])).toEqual([
      [3, "Serial", "tooLong"],
    ]);
  });

  test("a price split at an unquoted comma is a problem", async () => {
    expect(await listProblems(["Item,Price,Notes", "TV,$1,299.00"])).toEqual([
      [2, "Price", "splitPrice"],
    ]);
  });

  test("an unquoted separator is a problem, not a shifted row", async () => {
    expect(await listProblems(["Name,Room", "Desk, oak,Office"])).toEqual([
      [2, "Column 3", "extraCells"],
    ]);
  });

  test.each([
    "Kitchen total,,528",
    "Subtotal,Kitchen,528",
    "Total for insurance,,528",
    ",Sum,528",
    "-----",
  ])("the row %p is not an item", async (line) => {
    expect(await convertLines(["Item,Room,Cost", "Fridge,Kitchen,528", line])).toHaveLength(1);
  });

  describe("possible section titles and footnotes", () => {
    const lines = ["Item,Cost", "KITCHEN,", "Fridge,499", "Kettle,", "Last updated 3 May,"];

    test("are asked about", async () => {
      expect((await previewLines(lines)).plan.openQuestions).toEqual(["captionRows"]);
    });

    test.each([
      ["skip", 2],
      ["import", 4],
    ])("the answer %s gives %i items", async (captionRows, itemCount) => {
      expect(await convertLines(lines, { captionRows })).toHaveLength(itemCount);
    });
  });

  test("items whose names start with Total are kept", async () => {
    expect(await convertLines(["Name,Room", "Total Gym,", "Total,Hall"])).toHaveLength(2);
  });
});

describe("items that are already present", () => {
  let context;
  beforeEach(async () => {
    context = await createTestContext();
  });

  test("three rows, then the same three and one more, make four items", async () => {
    await importCsv(context, "Name\nA\nB\nC");
    await importCsv(context, "Name\nA\nB\nC\nD");
    expect((await readTables(context)).items.map(({ name }) => name)).toEqual(["A", "B", "C", "D"]);
  });

  test("copies are counted", async () => {
    await addItem(context, { name: "Chair" });
    expect(await importCsv(context, "Name\nChair\nChair\nChair")).toBe(2);
  });

  test("an existing item is never changed", async () => {
    await addItem(context, { name: "Chair", notes: "Mine" });
    await importCsv(context, "Name,Notes\nChair,Theirs");
    expect((await readTables(context)).items).toMatchObject([{ notes: "Mine" }]);
  });
});
