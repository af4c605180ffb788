import { convertLines, listProblems, previewLines } from "../support/importResults";

// Builds a file with one named item per cell of the column `heading`.
const createLines = (heading, ...cells) => [
  `Name;${heading}`,
  ...cells.map((cell) => `Thing 1;${cell}`),
];

describe("dates", () => {
  test.each([
    "2024-03-25",
    "2024-03-25T23:30:00-08:00",
    "2024-03-25 00:00:00",
    "2024/3/25",
    "20240325",
    "25/03/2024",
    "3/25/2024 1:05 PM",
    "25.3.24",
    "25-Mar-24",
    "25th March 2024",
    "Mar 25, 2024",
    "Monday, March 25, 2024",
    "45376",
    "45376.75",
  ])("%p is 25 March 2024", async (cell) => {
    expect(await convertLines(createLines("Date purchased", cell))).toMatchObject([
      { purchaseDate: "2024-03-25" },
    ]);
  });

  test("a two-digit purchase year can be in the last century", async () => {
    expect(await convertLines(createLines("Bought", "25/12/68"))).toMatchObject([
      { purchaseDate: "1968-12-25" },
    ]);
  });

  test.each([
    ["2019", "bareYear"],
    ["31/02/2024", "impossibleDate"],
    ["09/30/0202", "yearOutOfRange"],
    ["March 2024", "unreadableDate"],
    ["last spring", "unreadableDate"],
    ["2030-01-01", "inFuture"],
  ])("%p is a problem: %s", async (cell, code) => {
    expect(await listProblems(createLines("Bought", cell))).toEqual([[2, "Bought", code]]);
  });

  test("one unambiguous date settles the order for the file", async () => {
    expect(await convertLines(createLines("Bought", "11/03/2025", "11/25/2025"))).toMatchObject([
      { purchaseDate: "2025-11-03" },
      { purchaseDate: "2025-11-25" },
    ]);
  });

  test("a date in another column settles the order too", async () => {
    expect(await convertLines(["Name,Bought,Expires", "A,03/04/2025,04/30/2027"])).toMatchObject([
      { purchaseDate: "2025-03-04" },
    ]);
  });

  test.each([[["03/04/2025"]], [["25/04/2025", "04/25/2025"]]])(
    "the order of %j is asked",
    async (cells) => {
      expect((await previewLines(createLines("Bought", ...cells))).plan.openQuestions).toEqual([
        "dateOrder",
      ]);
    },
  );

  test("a row that contradicts the chosen order is a problem", async () => {
    expect(
      await listProblems(createLines("Bought", "25/04/2025", "04/25/2025"), {
        dateOrder: "dayFirst",
      }),
    ).toEqual([[3, "Bought", "impossibleDate"]]);
  });
});

describe("warranties", () => {
  test.each([
    ["Warranty", "2 years", "2026-02-28"],
    ["Warranty", "18mo", "2025-08-29"],
    ["Warranty", "1.5 yrs", "2025-08-29"],
    ["Warranty", "1 year and 6 months", "2025-08-29"],
    ["Warranty", "90 days", "2024-05-29"],
    ["Warranty", "2027-01-01", "2027-01-01"],
    ["Warranty", "No", null],
    ["Warranty (years)", "4", "2028-02-29"],
    ["Warranty months", "6", "2024-08-29"],
  ])("under %p, %p from 29 February 2024 ends %s", async (heading, cell, warrantyEndDate) => {
    expect(await convertLines([`Name,Bought,${heading}`, `A,2024-02-29,${cell}`])).toMatchObject([
      { warrantyEndDate },
    ]);
  });

  test.each([
    ["2", "unreadableWarranty"],
    ["2 years", "lengthWithoutPurchase"],
    ["2 years parts, 1 year labour", "unreadableWarranty"],
  ])("%p alone is a problem: %s", async (cell, code) => {
    expect(await listProblems(createLines("Warranty", cell))).toEqual([[2, "Warranty", code]]);
  });

  test("Yes is kept in the notes beside an end date", async () => {
    expect(await convertLines(["Item,Warranty?,Expires", "TV,Yes,2028-01-05"])).toMatchObject([
      { warrantyEndDate: "2028-01-05", notes: "Warranty?: Yes" },
    ]);
  });

  test("a typed status of Active is not taken for a lifetime warranty", async () => {
    expect(await convertLines(createLines("Warranty status", "Active"))).toMatchObject([
      { lifetimeWarranty: false, notes: "Warranty status: Active" },
    ]);
  });
});

describe("prices", () => {
  test.each([
    ["Cost", "$1,249.90", 124990, "USD"],
    ["Cost", "1.249,90 €", 124990, "EUR"],
    ["Cost", "£12", 1200, "GBP"],
    ["Cost", "１２．５０", 1250, "USD"],
    ["Cost", "1 249,90 Kč", 124990, "CZK"],
    ["Cost (EUR)", "249,9", 24990, "EUR"],
    ["Price GBP", "5", 500, "GBP"],
    ["Cost", "39.950000000000003", 3995, "USD"],
    ["Cost", "n/a", null, null],
  ])("under %p, %p is %p in %s", async (heading, cell, priceMinor, currency) => {
    expect(await convertLines(createLines(heading, cell))).toMatchObject([
      { priceMinor, currency },
    ]);
  });

  test.each(["gift", "about 50", "-20", "(20.00)", "10-20", "1.5k"])(
    "%p is a problem, never zero",
    async (cell) => {
      expect(await listProblems(createLines("Cost", cell))).toEqual([
        [2, "Cost", "unreadablePrice"],
      ]);
    },
  );

  test("the decimal mark of 1.249 is asked", async () => {
    expect((await previewLines(createLines("Cost", "1.249"))).plan.openQuestions).toEqual([
      "decimalMark",
    ]);
  });

  test("another price settles the decimal mark for the file", async () => {
    expect(await convertLines(createLines("Cost", "1.249", "5,50"))).toMatchObject([
      { priceMinor: 124900 },
      { priceMinor: 550 },
    ]);
  });

  test("the chosen currency settles a shared symbol but not a distinct one", async () => {
    expect(await convertLines(createLines("Cost", "$5", "€5"), { currency: "CAD" })).toMatchObject([
      { currency: "CAD" },
      { currency: "EUR" },
    ]);
  });
});

describe("quantities", () => {
  const lines = ["Name,Qty,Price", "Chair,4,25.00"];

  test("the price basis is asked", async () => {
    expect((await previewLines(lines)).plan.openQuestions).toEqual(["priceBasis"]);
  });

  test.each([
    ["each", 10000],
    ["all", 2500],
  ])("a price for %s gives one item of %i", async (priceBasis, priceMinor) => {
    expect(await convertLines(lines, { priceBasis })).toMatchObject([
      { priceMinor, notes: "Quantity: 4" },
    ]);
  });
});
