import { createTestContext } from "./testContext";
import { previewCsv } from "./transfers";

// Previews `lines`, joined as a CSV file, on a fresh install.
export async function previewLines(lines, choices) {
  return previewCsv(await createTestContext(), lines.join("\n"), choices);
}

// Returns the items that `lines` give, after asserting that no row has a problem.
export async function convertLines(lines, choices) {
  const { newRows, problemRows } = await previewLines(lines, choices);
  expect(problemRows).toEqual([]);
  return newRows.map(({ item }) => item);
}

// Returns `[rowNumber, column, code]` for each problem in `lines`.
export async function listProblems(lines, choices) {
  const { problemRows } = await previewLines(lines, choices);
  return problemRows.flatMap(({ number, problems }) =>
    problems.map(({ column, code }) => [number, column, code]),
  );
}
