import { suggestTasks } from "@/rules/taskSuggestions";

const getTitles = (itemName, existingTitles = []) =>
  suggestTasks(itemName, existingTitles).map(({ title }) => title);

test("a suggestion has a title and a typical interval", () => {
  expect(suggestTasks("Upstairs SMOKE ALARMS", [])).toContainEqual({
    title: "Test the alarm",
    count: 1,
    unit: "months",
  });
});

test("the most specific keyword wins", () => {
  expect(getTitles("Cooker hood")).toEqual(["Wash the grease filter", "Replace the carbon filter"]);
});

test.each(["Hair dryer", "Woven rug"])("%s has no suggestions", (itemName) => {
  expect(getTitles(itemName)).toEqual([]);
});

test("a task that the item already has is not suggested", () => {
  expect(getTitles("Boiler", ["book a service"])).toEqual(["Check the pressure"]);
});
