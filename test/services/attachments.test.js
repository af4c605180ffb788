import { createFileName } from "@/formats/fileNames";
import { getScaledWidth } from "@/rules/attachments";
import { deleteAttachment } from "@/services/attachmentService";
import { deleteUnusedFiles } from "@/services/fileStorageService";
import { deleteItem } from "@/services/itemService";
import { addItem, addReceipt, createTestContext, listStoredFiles } from "../support/testContext";

let context;
let item;
beforeEach(async () => {
  context = await createTestContext();
  item = await addItem(context);
});

test("an image is stored as a JPEG", async () => {
  expect(await addReceipt(context, item.id)).toMatchObject({
    fileName: "Till.jpg",
    mimeType: "image/jpeg",
  });
});

test("a PDF is recognised by its content", async () => {
  expect(await addReceipt(context, item.id, "%PDF-1.7", "Invoice.dat")).toMatchObject({
    fileName: "Invoice.pdf",
    mimeType: "application/pdf",
  });
});

test.each([
  ["attachmentUnreadable", "plain text"],
  ["attachmentTooLarge", "%PDF-".padEnd(25_000_001)],
])("a file rejected with %s is not stored", async (code, content) => {
  await expect(addReceipt(context, item.id, content)).rejects.toMatchObject({ code });
  expect(await listStoredFiles(context)).toEqual([]);
});

test("deleting an item deletes its files", async () => {
  await addReceipt(context, item.id);
  await deleteItem(context, item.id);
  expect(await listStoredFiles(context)).toEqual([]);
});

test("a file that another item also uses is kept", async () => {
  const receipt = await addReceipt(context, item.id);
  await addReceipt(context, (await addItem(context)).id);
  await deleteAttachment(context, receipt);
  expect(await listStoredFiles(context)).toHaveLength(1);
});

test("the launch cleanup deletes only unreferenced files", async () => {
  const { checksum } = await addReceipt(context, item.id);
  context.device.files.writeContent("documents/attachments/unreferenced.jpg", "x");
  await deleteUnusedFiles(context);
  expect(await listStoredFiles(context)).toEqual([`${checksum}.jpg`]);
});

test("a cleanup that overlaps an addition keeps the new file", async () => {
  await Promise.all([addReceipt(context, item.id), deleteUnusedFiles(context)]);
  expect(await listStoredFiles(context)).toHaveLength(1);
});

test.each([
  [{ width: 8064, height: 6048 }, 2581],
  [{ width: 1000, height: 5000 }, 1000],
  [{ width: 640, height: 480 }, 640],
])("an image of %j is scaled to a width of %i", (size, expected) => {
  expect(getScaledWidth(size)).toBe(expected);
});

test.each([
  ["../../etc/passwd", "etc passwd.pdf"],
  ['55" TV: 100% #1?', "55 TV 100 1.pdf"],
  ["...", "file.pdf"],
  ["Küche 冷蔵庫", "Küche 冷蔵庫.pdf"],
])("the name %p becomes the file name %p", (stem, expected) => {
  expect(createFileName(stem, "pdf")).toBe(expected);
});
