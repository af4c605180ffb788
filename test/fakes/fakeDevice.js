import { createFakeClock } from "./fakeClock";
import { createFakeFiles } from "./fakeFiles";
import { createFakeReminders } from "./fakeReminders";
import { createNodeDatabase } from "./nodeDatabase";

export const TODAY = "2026-11-10";
const US_LOCALE = { languageTag: "en-US", regionCode: "US", decimalMark: ".", currency: "USD" };
export const GERMAN_LOCALE = {
  languageTag: "de-DE",
  regionCode: "DE",
  decimalMark: ",",
  currency: "EUR",
};

// The fake encoder accepts only files whose content starts with this marker.
export const IMAGE_MARKER = "image:";

export async function createPdfBytes(pageCount) {
  const pdf = await require("pdf-lib").PDFDocument.create();
  for (let index = 0; index < pageCount; index += 1) pdf.addPage();
  return pdf.save();
}

// The part of the device that services use, on real SQLite and a temporary directory.
export function createFakeDevice({
  permission = "granted",
  promptUser,
  locale = US_LOCALE,
  databasePath,
} = {}) {
  const db = createNodeDatabase(databasePath);
  const files = createFakeFiles();
  const printedPages = [];
  let fileCount = 0;

  // Returns `{ path, name }` of a new temporary file, as a picker does.
  function createPickedFile(content, name) {
    fileCount += 1;
    const path = `cache/picker/${fileCount}`;
    files.writeContent(path, content);
    return { path, name };
  }

  return {
    clock: createFakeClock(`${TODAY}T08:00`),
    files,
    locale,
    reminders: createFakeReminders({ initialState: { permission }, promptUser }),
    openDatabase: async () => db,
    photos: {
      async encodeImage(path) {
        const content = files.readBuffer(path);
        if (content.indexOf(IMAGE_MARKER) !== 0) throw new Error(`Not an image: path=${path}`);
        return createPickedFile(content).path;
      },
    },
    printer: {
      async printToFile(html) {
        printedPages.push(html);
        return createPickedFile(await createPdfBytes(1)).path;
      },
    },

    // The members below are not part of the interface.
    db,
    printedPages,
    createPickedFile,
  };
}
