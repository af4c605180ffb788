const DATABASE_METHODS = ["execAsync", "runAsync", "getAllAsync", "getFirstAsync"];
const FILE_METHODS = [
  "hasFile",
  "getFileSize",
  "getChecksum",
  "readFile",
  "readBytes",
  "createFile",
  "appendBytes",
  "renameFile",
  "deleteFile",
  "listFileNames",
  "deleteTemporaryFiles",
];

// Makes the device's database statement or file operation number `failingIndex` (from 0) throw.
// In the result, `wasInjected` tells whether that call was reached, and `stopInjecting()` ends the injection.
export function injectFault(device, failingIndex) {
  let callIndex = 0;
  let isInjecting = true;
  const fault = {
    wasInjected: false,
    stopInjecting() {
      isInjecting = false;
    },
  };

  for (const [target, methods] of [
    [device.db, DATABASE_METHODS],
    [device.files, FILE_METHODS],
  ]) {
    for (const method of methods) {
      const originalMethod = target[method];
      target[method] = async (...args) => {
        const shouldFail = isInjecting && callIndex === failingIndex;
        callIndex += 1;
        if (!shouldFail) return originalMethod(...args);
        fault.wasInjected = true;
        throw new Error(`Injected failure: method=${method} failingIndex=${failingIndex}`);
      };
    }
  }
  return fault;
}
