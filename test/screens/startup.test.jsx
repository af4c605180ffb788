import { screen } from "@testing-library/react-native";
import { createScreenContext, renderApp } from "../support/renderApp";
import { openTab, pressButton } from "../support/screenActions";
import { addItem, addPopulatedItem } from "../support/testContext";

jest.useFakeTimers();

let context;
beforeEach(async () => {
  context = await createScreenContext();
});

test("a fresh install shows empty Items and Due tabs", async () => {
  await renderApp(context);
  expect(screen.getByText("No items yet")).toBeOnTheScreen();
  await openTab("Due");
  expect(screen.getByText("Nothing due. You're all caught up.")).toBeOnTheScreen();
});

test("a category collapses", async () => {
  await addItem(context, { categoryName: "Kitchen" });
  await renderApp(context);
  await pressButton("Kitchen, 1 item");
  expect(screen.queryByText("Dishwasher")).toBeNull();
});

test("a database that does not open can be tried again", async () => {
  jest.spyOn(context.device, "openDatabase").mockRejectedValueOnce(new Error("Injected failure"));
  await renderApp(context);
  expect(screen.getByText("Your records couldn’t be opened")).toBeOnTheScreen();
  await pressButton("Try again");
  expect(screen.getByText("No items yet")).toBeOnTheScreen();
});

test("a database from a newer version asks for an update", async () => {
  await context.device.db.execAsync("PRAGMA user_version = 99");
  await renderApp(context);
  expect(screen.getByText("Update Housekept to continue")).toBeOnTheScreen();
  expect(context.device.system.hideSplashScreen).toHaveBeenCalled();
});

test("a failed read can be tried again", async () => {
  await addItem(context);
  await renderApp(context);
  jest.spyOn(context.device.db, "getAllAsync").mockRejectedValueOnce(new Error("Injected failure"));
  await pressButton(/^Dishwasher/);
  await pressButton("Try again");
  expect(screen.getByRole("heading", { name: "Dishwasher" })).toBeOnTheScreen();
});

test("a render error offers a way back to Items", async () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  await addPopulatedItem(context);
  jest.spyOn(context.device.files, "getUri").mockImplementation(() => {
    throw new Error("Injected failure");
  });
  await renderApp(context);
  await pressButton(/^Dishwasher/);
  await pressButton("Back to Items");
  expect(screen.getByRole("button", { name: "Kitchen, 1 item" })).toBeOnTheScreen();
});
