// A PDF's header may start anywhere in its first 1,024 bytes.
export const SIGNATURE_BYTE_COUNT = 1024;

function getLeadingText(bytes) {
  return String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
}

export function hasPdfSignature(bytes) {
  return getLeadingText(bytes).includes("%PDF-");
}

export function hasZipSignature(bytes) {
  return getLeadingText(bytes).startsWith("PK\x03\x04");
}

// XLSX, Numbers and ODS workbooks are ZIP archives; XLS is an OLE compound file.
export function hasWorkbookSignature(bytes) {
  return hasZipSignature(bytes) || getLeadingText(bytes).startsWith("\xd0\xcf\x11\xe0");
}
