import { screen } from "@testing-library/react-native";
import { AppError } from "@/errors/AppError";
import { updateRecord } from "@/services/recordService";
import { IMAGE_MARKER } from "../fakes/fakeDevice";
import { createScreenContext, renderApp } from "../support/renderApp";
import { fillField, openTab, pressButton, pressControl } from "../support/screenActions";
import {
  addItem,
  addPopulatedItem,
  addReceipt,
  listStoredFiles,
  readTables,
  TODAY,
} from "../support/testContext";

jest.useFakeTimers();

let context;
beforeEach(async () => {
  context = await createScreenContext();
});

async function openDishwasher() {
  await renderApp(context);
  await pressButton(/^Dishwasher/);
}

test("tapping the serial number copies it", async () => {
  await addItem(context, { serialNumber: "SN-4471" });
  await openDishwasher();
  await pressButton("Serial number, SN-4471");
  expect(context.device.system.copyText).toHaveBeenCalledWith("SN-4471");
});

test("an edit changes only the edited field", async () => {
  await addItem(context, {
    categoryName: "Kitchen",
    priceMinor: 1249,
    currency: "KWD",
    archivedOn: null,
    notes: "Old",
  });
  const [itemBefore] = (await readTables(context)).items;
  await openDishwasher();
  await pressButton("Edit");
  await fillField("Warranty contact", "555 0100");
  await pressButton("Save");
  expect((await readTables(context)).items).toEqual([
    { ...itemBefore, warrantyContact: "555 0100" },
  ]);
});

test("a first price is saved in the region's currency", async () => {
  await addItem(context);
  await openDishwasher();
  await pressButton("Edit");
  await pressButton("More details");
  await fillField("Price", "20");
  await pressButton("Save");
  expect(screen.getByText("$20.00")).toBeOnTheScreen();
});

test("saving a duplicate shows the copy", async () => {
  await addItem(context);
  await openDishwasher();
  await pressButton("More actions");
  await pressButton("Duplicate");
  await fillField("Name", "Second dishwasher");
  await pressButton("Save");
  expect(screen.getByRole("heading", { name: "Second dishwasher" })).toBeOnTheScreen();
});

test("the history of a deleted task shows (task removed)", async () => {
  await addPopulatedItem(context);
  await openDishwasher();
  await pressButton(/^Clean filter, Every 30 days/);
  await pressButton("Delete task");
  await pressButton("Delete");
  expect(screen.getByText("(task removed)")).toBeOnTheScreen();
});

test("a logged repair adds to the total cost", async () => {
  await addItem(context);
  await openDishwasher();
  await pressButton("More actions");
  await pressButton("Log a repair");
  await fillField("Title", "New pump");
  await fillField("Cost", "85");
  await pressButton("Save");
  expect(screen.getByText("Total cost $85.00")).toBeOnTheScreen();
});

describe("a history entry", () => {
  beforeEach(async () => {
    await addPopulatedItem(context);
    await openDishwasher();
    await pressButton("Clean filter, Nov 10, 2026");
  });

  test("can be corrected", async () => {
    await fillField("Completion date", "2026-11-08");
    await pressButton("Save");
    expect(screen.getByRole("button", { name: "Clean filter, Nov 8, 2026" })).toBeOnTheScreen();
  });

  test("keeps a change that was stored while its form was open", async () => {
    const [{ id }] = (await readTables(context)).records;
    await updateRecord(context, { id, notes: "Stored meanwhile" });
    await fillField("Cost", "12");
    await pressButton("Save");
    expect((await readTables(context)).records).toMatchObject([
      { notes: "Stored meanwhile", costMinor: 1200, currency: "USD" },
    ]);
  });

  test("can be deleted", async () => {
    await pressButton("Delete entry");
    await pressButton("Delete");
    expect(screen.getByText(/repairs will be listed here/)).toBeOnTheScreen();
  });
});

test("archiving an item says so on its screen", async () => {
  await addPopulatedItem(context);
  await openDishwasher();
  await pressButton("More actions");
  await pressButton("Archive");
  expect(screen.getByText("Archived on Nov 10, 2026")).toBeOnTheScreen();
});

test("an archived item is found under Archived and can be brought back", async () => {
  await addItem(context, { archivedOn: TODAY });
  await renderApp(context);
  await openTab("Search");
  await pressControl("checkbox", "Archived");
  await pressButton(/^Dishwasher/);
  await pressButton("Bring back");
  expect((await readTables(context)).items).toMatchObject([{ archivedOn: null }]);
});

describe("attachments", () => {
  test("a photo from the library appears on the item", async () => {
    await addItem(context);
    context.device.photos.pickPhoto.mockImplementation(async () =>
      context.device.createPickedFile(IMAGE_MARKER),
    );
    await openDishwasher();
    await pressButton("Add photo");
    await pressButton("Library");
    expect(screen.getByRole("button", { name: "Photo, Photo 2026-11-10.jpg" })).toBeOnTheScreen();
  });

  test("a denied camera is explained", async () => {
    await addItem(context);
    context.device.photos.takePhoto.mockRejectedValue(new AppError("cameraDenied"));
    await openDishwasher();
    await pressButton("Add receipt");
    await pressButton("Camera");
    expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
  });

  test("a file is deleted from the viewer", async () => {
    await addPopulatedItem(context);
    await openDishwasher();
    await pressButton("Receipt, Till.jpg");
    await pressButton("Delete file");
    await pressButton("Delete");
    expect(await listStoredFiles(context)).toEqual([]);
  });

  test("a receipt that cannot be appended is offered after the claim sheet", async () => {
    await addReceipt(context, (await addItem(context)).id, "%PDF-1.7 truncated", "Invoice.pdf");
    await openDishwasher();
    await pressButton("Share claim sheet");
    await pressButton("Share");
    expect(context.device.shareFile.mock.calls).toEqual([
      ["cache/exports/Claim sheet - Dishwasher.pdf"],
      ["cache/exports/Invoice.pdf"],
    ]);
  });
});
