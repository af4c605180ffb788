import { Directory, File, FileMode, Paths } from "expo-file-system";

// The app's exports, and the cache directories in which the native modules leave their output.
const TEMPORARY_DIRECTORIES = [
  "exports",
  "DocumentPicker",
  "ImagePicker",
  "ImageManipulator",
  "Print",
];

// A path is "documents/…", "cache/…", or a file URI from a native module. The roots are resolved on
// each call because the app's container moves between installs.
function resolveSegments(path) {
  if (path.startsWith("file:")) return [path];
  const [root, ...segments] = path.split("/");
  return [root === "documents" ? Paths.document : Paths.cache, ...segments];
}

function resolveFile(path) {
  return new File(...resolveSegments(path));
}

function runWithHandle(path, mode, work) {
  const handle = resolveFile(path).open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

// The native `size` and `md5` properties return null instead of throwing.
function readProperty(path, propertyName) {
  const value = resolveFile(path)[propertyName];
  if (value === null) throw new Error(`Cannot read ${propertyName} of path=${path}`);
  return value;
}

// iOS puts its own copy of each picked document in "tmp/<bundle id>-Inbox".
function listInboxEntries() {
  return new Directory(Paths.document.parentDirectory, "tmp")
    .list()
    .filter((entry) => entry.name.endsWith("-Inbox"))
    .flatMap((inbox) => inbox.list());
}

export const files = {
  getUri: (path) => resolveFile(path).uri,
  hasFile: async (path) => resolveFile(path).exists,
  getFileSize: async (path) => readProperty(path, "size"),
  getChecksum: async (path) => readProperty(path, "md5"),
  readFile: async (path) => resolveFile(path).bytes(),
  readBase64: async (path) => resolveFile(path).base64(),

  // Returns fewer than `length` bytes at the end of the file.
  readBytes: async (path, offset, length) =>
    runWithHandle(path, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),

  // Creates an empty file, replacing an existing one.
  createFile: async (path) => resolveFile(path).create({ intermediates: true, overwrite: true }),

  // Uses a handle because File.write's append mode calls a Foundation method that raises an
  // uncatchable exception on a full disk.
  appendBytes: async (path, bytes) =>
    runWithHandle(path, FileMode.Append, (handle) => handle.writeBytes(bytes)),

  async renameFile(sourcePath, targetPath) {
    const target = resolveFile(targetPath);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await resolveFile(sourcePath).move(target, { overwrite: true });
  },

  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },

  async listFileNames(directoryPath) {
    const directory = new Directory(...resolveSegments(directoryPath));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    for (const entry of listInboxEntries()) entry.delete();
  },
};
