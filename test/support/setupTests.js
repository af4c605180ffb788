import { format } from "node:util";
import { deleteTemporaryDirectories } from "../fakes/fakeFiles";

let consoleProblems = [];

// Any console warning or error fails the test.
beforeEach(() => {
  consoleProblems = [];
  for (const method of ["warn", "error"]) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleProblems.push(format(...args)));
  }
});

afterEach(() => {
  if (consoleProblems.length > 0)
    throw new Error(`Unexpected console output:\n${consoleProblems.join("\n")}`);
});

afterAll(deleteTemporaryDirectories);
