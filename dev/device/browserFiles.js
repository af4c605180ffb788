import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { del as deleteStoredBlob, entries as readStoredBlobs, set as storeBlob } from "idb-keyval";

function isPersistentPath(path) {
  return path.startsWith("documents/");
}

function encodeBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(",")[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

// The files interface over Blobs. Paths under "documents/" persist in IndexedDB.
export async function createBrowserFiles() {
  const blobs = new Map(await readStoredBlobs());
  const objectUrls = new WeakMap();

  // The pickers and the image manipulator return object URLs.
  async function getBlob(path) {
    if (/^(blob|data):/.test(path)) return (await fetch(path)).blob();
    if (!blobs.has(path)) throw new Error(`No file at path=${path}`);
    return blobs.get(path);
  }

  async function setBlob(path, parts) {
    const blob = new Blob(parts, { type: path.endsWith(".pdf") ? "application/pdf" : "" });
    if (isPersistentPath(path)) await storeBlob(path, blob);
    blobs.set(path, blob);
  }

  async function deleteFile(path) {
    if (isPersistentPath(path)) await deleteStoredBlob(path);
    blobs.delete(path);
  }

  const readFile = async (path) => new Uint8Array(await (await getBlob(path)).arrayBuffer());
  const listPaths = (prefix) => [...blobs.keys()].filter((path) => path.startsWith(prefix));

  return {
    getUri(path) {
      const blob = blobs.get(path) ?? new Blob();
      if (!objectUrls.has(blob)) objectUrls.set(blob, URL.createObjectURL(blob));
      return objectUrls.get(blob);
    },
    hasFile: async (path) => blobs.has(path),
    getFileSize: async (path) => (await getBlob(path)).size,
    getChecksum: async (path) => bytesToHex(md5(await readFile(path))),
    readFile,
    readBase64: async (path) => encodeBase64(await getBlob(path)),
    async readBytes(path, offset, length) {
      const blob = await getBlob(path);
      return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },
    createFile: (path) => setBlob(path, []),
    appendBytes: async (path, bytes) => setBlob(path, [await getBlob(path), bytes]),
    async renameFile(sourcePath, targetPath) {
      await setBlob(targetPath, [await readFile(sourcePath)]);
      await deleteFile(sourcePath);
    },
    deleteFile,
    listFileNames: async (directoryPath) =>
      listPaths(`${directoryPath}/`).map((path) => path.split("/").at(-1)),
    deleteTemporaryFiles: async () => listPaths("cache/").forEach((path) => blobs.delete(path)),
  };
}
