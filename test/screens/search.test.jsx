import { fireEvent, screen } from "@testing-library/react-native";
import { createScreenContext, renderApp } from "../support/renderApp";
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
} from "../support/screenActions";
import { addItem } from "../support/testContext";

jest.useFakeTimers();

let context;
beforeEach(async () => {
  context = await createScreenContext();

  await addItem(context, { serialNumber: "SN-4471", location: "Kitchen" });
  await addItem(context, { name: "Drill", location: "Garage" });
  await renderApp(context);
  await openTab("Search");
});

test("shows the count and the text that matched", async () => {
  await fillField("Search items", "sn4471");
  expect(screen.getByText("1 item")).toBeOnTheScreen();
  expect(screen.getByText("Serial number: SN-4471")).toBeOnTheScreen();
});

test("shows the results of the last of several quick keystrokes", async () => {
  for (const text of ["d", "di", "d", "dr"])
    fireEvent.changeText(screen.getByLabelText("Search items"), text);
  await runAndSettle();
  expect(screen.getByRole("button", { name: /warranty: None/ })).toHaveAccessibleName(/^Drill/);
});

test("takes a scanned code", async () => {
  await pressButton("Scan barcode");
  await fillField("Barcode in view", "SN4471");
  await pressButton("Use this code");
  expect(screen.getByText("1 item")).toBeOnTheScreen();
});

test("filters by location", async () => {
  await pressButton("Location");
  await pressControl("radio", "Garage");
  expect(screen.getByRole("button", { name: /warranty: None/ })).toHaveAccessibleName(/^Drill/);
});

test("Clear filters brings back every item", async () => {
  await pressControl("checkbox", "Has due maintenance");
  await pressButton("Clear filters");
  expect(screen.getByText("2 items")).toBeOnTheScreen();
});
