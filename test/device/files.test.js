import { files as nativeFiles } from "@/device/files";
import { createFakeFiles } from "../fakes/fakeFiles";
import { File, Paths } from "../mocks/expoFileSystem";

jest.mock("expo-file-system", () => require("../mocks/expoFileSystem"));

const PATH = "cache/exports/test.txt";
const MISSING_PATH = "cache/exports/missing.txt";

describe.each([
  ["the fake", createFakeFiles()],
  ["the iPhone adapter", nativeFiles],
])("%s", (_name, files) => {
  beforeEach(async () => {
    await files.createFile(PATH);
    await files.appendBytes(PATH, Uint8Array.of(97));
    await files.appendBytes(PATH, Uint8Array.of(98, 99));
  });

  test.each([
    ["readFile", Uint8Array.of(97, 98, 99)],
    ["readBase64", "YWJj"],
    ["getFileSize", 3],
    ["getChecksum", "900150983cd24fb0d6963f7d28e17f72"],
  ])("%s describes the appended bytes", async (method, expected) => {
    expect(await files[method](PATH)).toEqual(expected);
  });

  test("readBytes stops at the end of the file", async () => {
    expect(await files.readBytes(PATH, 1, 10)).toEqual(Uint8Array.of(98, 99));
  });

  test.each(["readFile", "getFileSize", "getChecksum", "appendBytes"])(
    "%s rejects a missing file",
    async (method) => {
      await expect(files[method](MISSING_PATH, Uint8Array.of(1))).rejects.toHaveProperty("message");
    },
  );

  test("deleteFile accepts a missing file", async () => {
    await expect(files.deleteFile(MISSING_PATH)).resolves.toBeUndefined();
  });

  test("a missing directory lists as empty", async () => {
    expect(await files.listFileNames("documents/missing")).toEqual([]);
  });

  test("deleteTemporaryFiles spares a file that was moved to documents", async () => {
    await files.renameFile(PATH, "documents/attachments/kept.txt");
    await files.createFile(PATH);
    await files.deleteTemporaryFiles();
    expect(await files.hasFile(PATH)).toBe(false);
    expect(await files.listFileNames("documents/attachments")).toEqual(["kept.txt"]);
  });
});

test.each([
  "Library/Caches/DocumentPicker",
  "Library/Caches/ImagePicker",
  "Library/Caches/ImageManipulator",
  "Library/Caches/Print",
  "tmp/app.housekept.ios-Inbox",
])("the adapter deletes the copies in %s", async (directoryPath) => {
  const file = new File(Paths.document.parentDirectory, directoryPath, "copy");
  file.create({ intermediates: true });
  await nativeFiles.deleteTemporaryFiles();
  expect(file.exists).toBe(false);
});
