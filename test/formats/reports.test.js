import { PDFDocument } from "pdf-lib";
import { exportClaimSheet } from "@/services/claimSheetService";
import { exportInventoryReport, getInventorySummary } from "@/services/inventoryService";
import { setItemArchived } from "@/services/itemService";
import { createPdfBytes, IMAGE_MARKER } from "../fakes/fakeDevice";
import {
  addCompletion,
  addItem,
  addReceipt,
  addTask,
  createTestContext,
} from "../support/testContext";

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const getPrintedHtml = () => context.device.printedPages.at(-1);

test.each([
  ["claim sheet", (item) => exportClaimSheet(context, item.id)],
  ["inventory", () => exportInventoryReport(context, "category")],
])("the %s prints markup in user text as text", async (_name, exportReport) => {
  const markup = "<img src=x>";
  const item = await addItem(context, {
    name: markup,
    categoryName: markup,
    brand: markup,
    serialNumber: markup,
  });
  await addCompletion(context, await addTask(context, { itemId: item.id, title: markup }), {
    notes: markup,
  });
  await exportReport(item);
  expect(getPrintedHtml()).toContain("&#60;img src=x&#62;");
  expect(getPrintedHtml()).not.toContain(markup);
});

describe("the claim sheet", () => {
  test("lists the facts, the warranty and the history", async () => {
    const item = await addItem(context, {
      model: "DW-6",
      serialNumber: "SN-4471",
      purchaseDate: "2025-03-01",
      priceMinor: 64900,
      currency: "USD",
      warrantyEndDate: "2026-11-30",
    });
    await addCompletion(context, await addTask(context, { itemId: item.id }));
    await exportClaimSheet(context, item.id);
    expect(getPrintedHtml()).toMatch(
      /DW-6.*SN-4471.*Mar 1, 2025.*\$649\.00.*20 days left.*Clean filter/s,
    );
  });

  test("omits the item's private notes", async () => {
    await exportClaimSheet(context, (await addItem(context, { notes: "Alarm code" })).id);
    expect(getPrintedHtml()).not.toContain("Alarm code");
  });

  test("embeds an image receipt", async () => {
    const item = await addItem(context);
    await addReceipt(context, item.id, IMAGE_MARKER);
    await exportClaimSheet(context, item.id);
    expect(getPrintedHtml()).toContain(`data:image/jpeg;base64,${btoa(IMAGE_MARKER)}`);
  });

  test("is followed by the pages of a PDF receipt", async () => {
    const item = await addItem(context);
    await addReceipt(context, item.id, await createPdfBytes(2));
    const { path } = await exportClaimSheet(context, item.id);
    const pdf = await PDFDocument.load(await context.device.files.readFile(path));
    expect(pdf.getPageCount()).toBe(3);
  });

  test("names a PDF receipt that cannot be appended", async () => {
    const item = await addItem(context);
    await addReceipt(context, item.id, "%PDF-1.7 truncated", "Invoice.pdf");
    await exportClaimSheet(context, item.id);
    expect(getPrintedHtml()).toMatch(/Sent as a separate file.*Invoice\.pdf/);
  });
});

describe("the home inventory", () => {
  beforeEach(async () => {
    await addItem(context, { location: "Hall", priceMinor: 1000, currency: "USD" });
    await addItem(context, { location: "hall", priceMinor: 250, currency: "USD" });
    await addItem(context, { location: "Hall", priceMinor: 700, currency: "EUR" });
    await addItem(context);
    const soldItem = await addItem(context, { name: "Sold", priceMinor: 99, currency: "USD" });
    await setItemArchived(context, { itemId: soldItem.id, isArchived: true });
  });

  test("totals each currency separately", async () => {
    expect(await getInventorySummary(context, "category")).toMatchObject({
      itemCount: 4,
      unpricedCount: 1,
      totals: [
        { currency: "USD", amountMinor: 1250 },
        { currency: "EUR", amountMinor: 700 },
      ],
    });
  });

  test("groups by location, with unlocated items last", async () => {
    expect((await getInventorySummary(context, "location")).groups).toMatchObject([
      { name: "Hall", itemCount: 3 },
      { name: null, itemCount: 1 },
    ]);
  });

  test("does not print archived items", async () => {
    await exportInventoryReport(context, "location");
    expect(getPrintedHtml().match(/Dishwasher|Sold/g)).toEqual(Array(4).fill("Dishwasher"));
  });
});

test("a report can be cancelled while the printer does not answer", async () => {
  const controller = new AbortController();
  jest.spyOn(context.device.printer, "printToFile").mockImplementation(() => {
    setTimeout(() => controller.abort());
    return new Promise(() => {});
  });
  await expect(
    exportInventoryReport(context, "category", { signal: controller.signal }),
  ).rejects.toMatchObject({ code: "cancelled" });
});
