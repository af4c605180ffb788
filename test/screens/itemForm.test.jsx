import { fireEvent, screen } from "@testing-library/react-native";
import { GERMAN_LOCALE } from "../fakes/fakeDevice";
import { createScreenContext, renderApp } from "../support/renderApp";
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
  setDate,
} from "../support/screenActions";
import { addItem, addPopulatedItem, getOffsetDate, readTables } from "../support/testContext";

jest.useFakeTimers();

let context;
beforeEach(async () => {
  context = await createScreenContext();
});

async function startNewItem() {
  await renderApp(context);
  await pressButton("Add item");
  await fillField("Name", "Dishwasher");
}

const readItems = async () => (await readTables(context)).items;

test("an item in a new category shows as expiring soon in Items and Due", async () => {
  await startNewItem();
  await pressButton(/^Category/);
  await pressControl("radio", "New category…");
  await pressButton("Appliances");
  await setDate("Warranty end date", getOffsetDate(20));
  await pressButton("Save");
  expect(screen.getByRole("button", { name: "Appliances, 1 item" })).toBeOnTheScreen();
  expect(screen.getByText("Expiring soon")).toBeOnTheScreen();
  await openTab("Due");
  expect(screen.getByRole("button", { name: /^Dishwasher.*20 days left/ })).toBeOnTheScreen();
});

test("a warranty that ends before the purchase blocks Save", async () => {
  await startNewItem();
  await setDate("Purchase date", "2024-05-10");
  await setDate("Warranty end date", "2024-05-01");
  await pressButton("Save");
  expect(screen.getByText("The warranty can’t end before the purchase date.")).toBeOnTheScreen();
  expect(await readItems()).toEqual([]);
});

test("a field's error is announced with its label", async () => {
  await startNewItem();
  await fillField("Name", " ");
  await pressButton("Save");
  expect(context.device.system.announceText).toHaveBeenCalledWith("Name: This is required.");
});

test("an open dialog hides the form from VoiceOver", async () => {
  await startNewItem();
  await pressButton("Cancel");
  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("a double tap on Save makes one item", async () => {
  await startNewItem();
  const saveButton = screen.getByRole("button", { name: "Save" });
  await runAndSettle(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(await readItems()).toHaveLength(1);
});

test("a failed write shows an error and keeps what was typed", async () => {
  await startNewItem();
  jest.spyOn(context.device.db, "runAsync").mockRejectedValueOnce(new Error("Injected failure"));
  await pressButton("Save");
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dishwasher");
});

describe("Save and add another", () => {
  test("ignores a second tap", async () => {
    await startNewItem();
    await pressButton("Save and add another");
    await pressButton("Save and add another");
    expect(screen.getByText(/^“Dishwasher” saved/)).toBeOnTheScreen();
  });

  test("keeps the characters typed during the save", async () => {
    await startNewItem();
    await runAndSettle(() => {
      fireEvent.press(screen.getByRole("button", { name: "Save and add another" }));
      fireEvent.changeText(screen.getByLabelText("Name"), "DishwasherKe");
    });
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ke");
  });
});

describe("Cancel", () => {
  test("closes an untouched form at once", async () => {
    await renderApp(context);
    await pressButton("Add your first item");
    await pressButton("Cancel");
    expect(screen.queryByLabelText("Name")).toBeNull();
  });

  test("can return to a changed form", async () => {
    await startNewItem();
    await pressButton("Cancel");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Dishwasher");
  });

  test("discards a changed form after confirmation", async () => {
    await startNewItem();
    await pressButton("Cancel");
    await pressButton("Discard");
    expect(screen.getByText("No items yet")).toBeOnTheScreen();
  });
});

test("a warranty length follows the purchase date", async () => {
  await startNewItem();
  await pressControl("radio", "2 years");
  await setDate("Purchase date", "2024-02-29");
  expect(screen.getByLabelText("Warranty end date")).toHaveDisplayValue("2026-02-28");
});

test("choosing Lifetime replaces the end date", async () => {
  await startNewItem();
  await pressControl("radio", "1 year");
  await pressControl("checkbox", "Lifetime");
  await pressButton("Save");
  expect(await readItems()).toMatchObject([{ lifetimeWarranty: 1, warrantyEndDate: null }]);
});

test("a price is typed and shown in the region's format", async () => {
  context = await createScreenContext({ locale: GERMAN_LOCALE });
  await startNewItem();
  await pressButton("More details");
  await fillField("Price", "1249,90");
  await pressButton("Save");
  await pressButton(/^Dishwasher/);
  expect(screen.getByText("1.249,90 €")).toBeOnTheScreen();
});

test("an error under More details is revealed", async () => {
  await startNewItem();
  await pressButton("More details");
  await fillField("Price", "cheap");
  await pressButton("More details");
  await pressButton("Save");
  expect(screen.getByText("Enter an amount such as 249.90.")).toBeOnTheScreen();
});

test("a location that is already in use is suggested", async () => {
  await addItem(context, { location: "Utility room" });
  await startNewItem();
  await runAndSettle(() => fireEvent(screen.getByLabelText("Location"), "focus"));
  await fillField("Location", "uti");
  await pressButton("Utility room");
  expect(screen.getByLabelText("Location")).toHaveDisplayValue("Utility room");
});

test("Duplicate saves a copy with the tasks and without the serial number", async () => {
  const { item } = await addPopulatedItem(context);
  await addItem(context, { id: item.id, serialNumber: "SN-1", brand: "Norvik" });
  await renderApp(context);
  await pressButton(/^Dishwasher/);
  await pressButton("More actions");
  await pressButton("Duplicate");
  await pressButton("Save");
  expect(await readTables(context)).toMatchObject({
    items: [{ serialNumber: "SN-1" }, { serialNumber: "", brand: "Norvik" }],
    tasks: [{}, {}],
  });
});

describe("the scanner", () => {
  test("fills the serial number with the first code, once confirmed", async () => {
    await startNewItem();
    await pressButton("Scan barcode");
    await fillField("Barcode in view", "SN-4471");
    await fillField("Barcode in view", "4006381333931");
    await pressButton("Use this code");
    expect(screen.getByLabelText("Serial number")).toHaveDisplayValue("SN-4471");
  });

  test("offers Settings when the camera is denied", async () => {
    context.device.scanner.requestPermission.mockResolvedValue(false);
    await startNewItem();
    await pressButton("Scan barcode");
    await pressButton("Open Settings");
    expect(context.device.system.openSettings).toHaveBeenCalledTimes(1);
  });
});
