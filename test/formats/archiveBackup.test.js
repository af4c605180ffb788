import { strToU8, unzipSync, zipSync } from "fflate";
import { exportArchiveBackup } from "@/services/backupService";
import { restoreBackup } from "@/services/restoreService";
import {
  addPopulatedItem,
  addReceipt,
  createTestContext,
  listStoredFiles,
  readTables,
} from "../support/testContext";
import {
  exportArchiveBytes,
  exportJsonText,
  readBackupContent,
  restoreContent,
} from "../support/transfers";

let source;
let sourceData;
let archiveBytes;
let target;
beforeEach(async () => {
  source = await createTestContext();
  sourceData = await addPopulatedItem(source, "Oven");
  await source.alerts.getAlertStatus();
  archiveBytes = await exportArchiveBytes(source);
  target = await createTestContext();
  await addPopulatedItem(target, "Kettle");
});

async function readState(context) {
  const names = await listStoredFiles(context);
  const contents = names.map((name) =>
    context.device.files.readBuffer(`documents/attachments/${name}`).toString("base64"),
  );
  return { tables: await readTables(context), contents };
}

// Returns the archive compressed again after `modifyEntries` has edited its entries.
function repackArchive(modifyEntries) {
  const entries = unzipSync(archiveBytes);
  modifyEntries(entries, `files/${sourceData.receipt.checksum}.jpg`);
  return zipSync(entries);
}

test("another ZIP reader finds the same JSON backup in it", async () => {
  expect(Buffer.from(unzipSync(archiveBytes)["backup.json"]).toString()).toBe(
    await exportJsonText(source),
  );
});

test("restoring it replaces the records and the files", async () => {
  await restoreContent(target, archiveBytes);
  expect(await readState(target)).toEqual(await readState(source));
});

test("a large file that contains ZIP signatures is restored whole", async () => {
  await addReceipt(source, sourceData.item.id, `%PDF-${"PK\x03\x04PK\x07\x08".repeat(150_000)}`);
  await restoreContent(target, await exportArchiveBytes(source));
  expect(await readState(target)).toEqual(await readState(source));
});

test("it restores after being extracted and compressed again inside a directory", async () => {
  await restoreContent(target, zipSync({ "My backup": unzipSync(archiveBytes) }));
  expect(await readState(target)).toEqual(await readState(source));
});

test.each([
  ["is truncated", "archiveDamaged", () => archiveBytes.slice(0, -40)],
  [
    "has an altered file",
    "archiveEntryDamaged",
    () => repackArchive((entries, name) => (entries[name][8] ^= 1)),
  ],
  [
    "lacks a file",
    "archiveEntryDamaged",
    () => repackArchive((entries, name) => delete entries[name]),
  ],
  [
    "has an altered record",
    "archiveEntryDamaged",
    () =>
      Buffer.from(
        Buffer.from(archiveBytes).toString("latin1").replace('"Oven"', '"Even"'),
        "latin1",
      ),
  ],
  [
    "has an entry outside its directory",
    "archiveUnsafe",
    () => repackArchive((entries) => (entries["files/../../x"] = strToU8("x"))),
  ],
  [
    "has a corrupt compressed stream",
    "archiveDamaged",
    () => repackArchive(() => {}).fill(0, 41, 400),
  ],
  ["holds no backup", "backupUnreadable", () => zipSync({ "sheet.xml": strToU8("x") })],
])(
  "an archive that %s is refused with %s and changes nothing",
  async (_name, code, createContent) => {
    const stateBefore = await readState(target);
    await expect(restoreContent(target, createContent())).rejects.toMatchObject({ code });
    expect(await readState(target)).toEqual(stateBefore);
  },
);

test("a cancelled restore changes nothing", async () => {
  const stateBefore = await readState(target);
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.9 && controller.abort();
  const backup = await readBackupContent(target, archiveBytes);
  await expect(
    restoreBackup(target, backup, { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ code: "cancelled" });
  expect(await readState(target)).toEqual(stateBefore);
});

test("a cancelled export leaves no archive", async () => {
  await expect(exportArchiveBackup(target, { signal: { aborted: true } })).rejects.toMatchObject({
    code: "cancelled",
  });
  expect(await target.device.files.hasFile("cache/exports/home-backup-2026-11-10.zip")).toBe(false);
});

test("an export names a stored file that is damaged", async () => {
  source.device.files.writeContent(`documents/attachments/${sourceData.receipt.checksum}.jpg`, "x");
  await expect(exportArchiveBackup(source)).rejects.toMatchObject({
    code: "attachmentDamaged",
    params: { fileName: "Till.jpg", itemName: "Oven" },
  });
});
