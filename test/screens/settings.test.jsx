import { screen } from "@testing-library/react-native";
import { PALETTES } from "@/constants/palette";
import { createScreenContext, renderApp } from "../support/renderApp";
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
} from "../support/screenActions";
import { addPopulatedItem, getOffsetDate, readTables } from "../support/testContext";
import { exportJsonText } from "../support/transfers";

jest.useFakeTimers();

let context;
beforeEach(async () => {
  context = await createScreenContext();
  await addPopulatedItem(context);
  await renderApp(context);
  await openTab("Settings");
});

async function pickCsvFile(content) {
  context.device.pickDocument.mockResolvedValue(
    context.device.createPickedFile(content, "list.csv"),
  );
  await pressButton("Import CSV");
}

test("a wider window changes the badges", async () => {
  await pressControl("radio", "60 days");
  await openTab("Items");
  expect(screen.getByText("Expiring soon")).toBeOnTheScreen();
});

test("a new lead time moves the warranty alert", async () => {
  await pressButton("Remind me, 14 days before");
  await fillField("Days before the end", "5");
  await pressButton("Save");
  expect(context.device.reminders.getState().pending).toContainEqual(
    expect.objectContaining({ fireAt: `${getOffsetDate(55)}T09:00` }),
  );
});

test("Dark applies the dark palette", async () => {
  await pressButton("Appearance, System");
  await pressControl("radio", "Dark");
  expect(screen.getByText("Light")).toHaveStyle({ color: PALETTES.dark.text });
});

test("a category is renamed and given an icon", async () => {
  await pressButton("Categories");
  await pressButton("Kitchen, 1 item");
  await fillField("Name", "Galley");
  await pressControl("radio", "Fridge");
  await pressButton("Save");
  expect((await readTables(context)).categories).toMatchObject([
    { name: "Galley", icon: "fridge" },
  ]);
});

test("a failed export is reported and shares nothing", async () => {
  jest.spyOn(context.device.files, "appendBytes").mockRejectedValue(new Error("Injected failure"));
  await pressButton("Export CSV");
  expect(screen.getByText(/The file couldn’t be created/)).toBeOnTheScreen();
  expect(context.device.shareFile).not.toHaveBeenCalled();
});

test("Delete all data offers the backup with files when files exist", async () => {
  await pressButton("Delete all data");
  await pressButton("Export a backup with files first");
  expect(context.device.shareFile).toHaveBeenCalledWith("cache/exports/home-backup-2026-11-10.zip");
});

test("Delete all data stays disabled until DELETE is typed", async () => {
  await pressButton("Delete all data");
  await fillField("Type DELETE to confirm", "DELET");
  expect(screen.getByRole("button", { name: "Delete all data" })).toBeDisabled();
});

test("a restore offers alerts while permission is unknown", async () => {
  const { device } = context;
  device.reminders.setPermission("unknown");
  await runAndSettle(device.simulateForeground);
  device.pickDocument.mockResolvedValue(device.createPickedFile(await exportJsonText(context)));
  await pressButton("Restore from backup");
  await pressButton("Replace all data");
  await pressButton("Turn on alerts");
  await pressButton("Allow");
  expect(device.reminders.getState().pending).toHaveLength(2);
});

test("an import stays disabled while a question is open", async () => {
  await pickCsvFile("Item,Bought\nKettle,03/04/2025");
  expect(screen.getByRole("button", { name: "Import 1 item" })).toBeDisabled();
});

test("an import applies the answer and a changed column", async () => {
  await pickCsvFile("Item,Bought,Zone\nKettle,03/04/2025,Hall");
  await pressControl("radio", "Month first");
  await pressButton("Zone, Keep in notes");
  await pressControl("radio", "Location");
  await pressButton("Import 1 item");
  expect((await readTables(context)).items[1]).toMatchObject({
    name: "Kettle",
    purchaseDate: "2025-03-04",
    location: "Hall",
  });
});

test("an import in another encoding says how to save it", async () => {
  await pickCsvFile(Buffer.from("Name\nKüche", "latin1"));
  expect(screen.getByText(/save it as CSV UTF-8/)).toBeOnTheScreen();
});
