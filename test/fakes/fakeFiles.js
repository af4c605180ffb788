import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import nodePath from "node:path";

const temporaryDirectories = [];

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(nodePath.join(os.tmpdir(), "housekept-"));
  temporaryDirectories.push(directory);
  return directory;
}

export function deleteTemporaryDirectories() {
  for (const directory of temporaryDirectories.splice(0)) fs.rmSync(directory, { recursive: true });
}

// The files interface over a temporary directory.
export function createFakeFiles() {
  const rootDirectory = createTemporaryDirectory();
  const resolvePath = (path) => nodePath.join(rootDirectory, path);
  const readBuffer = (path) => fs.readFileSync(resolvePath(path));

  function prepareTarget(path) {
    fs.mkdirSync(nodePath.dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => `file://${resolvePath(path)}`,
    hasFile: async (path) => fs.existsSync(resolvePath(path)),
    getFileSize: async (path) => fs.statSync(resolvePath(path)).size,
    getChecksum: async (path) => createHash("md5").update(readBuffer(path)).digest("hex"),
    readFile: async (path) => new Uint8Array(readBuffer(path)),
    readBase64: async (path) => readBuffer(path).toString("base64"),
    async readBytes(path, offset, length) {
      const bytes = new Uint8Array(length);
      const descriptor = fs.openSync(resolvePath(path));
      const byteCount = fs.readSync(descriptor, bytes, 0, length, offset);
      fs.closeSync(descriptor);
      return bytes.subarray(0, byteCount);
    },
    createFile: async (path) => fs.writeFileSync(prepareTarget(path), ""),
    // Like the native handle, it fails when the file does not exist.
    appendBytes: async (path, bytes) =>
      fs.appendFileSync(resolvePath(path), bytes, {
        flag: fs.constants.O_WRONLY | fs.constants.O_APPEND,
      }),
    renameFile: async (source, target) => fs.renameSync(resolvePath(source), prepareTarget(target)),
    deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
    listFileNames: async (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [],
    deleteTemporaryFiles: async () =>
      fs.rmSync(resolvePath("cache"), { recursive: true, force: true }),

    // The controls below are not part of the interface.
    resolvePath,
    readBuffer,
    writeContent: (path, content) => fs.writeFileSync(prepareTarget(path), content),
  };
}
