import { PDFDocument } from "pdf-lib";

async function appendPages(target, source) {
  for (const page of await target.copyPages(source, source.getPageIndices())) target.addPage(page);
}

// Collects PDF documents whose pages are to follow another PDF.
export function createPdfAppendix() {
  const documents = [];
  return {
    // Returns false when `bytes` cannot be copied, as with an encrypted or malformed PDF.
    async tryAddDocument(bytes) {
      try {
        const copy = await PDFDocument.create();
        await appendPages(copy, await PDFDocument.load(bytes, { throwOnInvalidObject: true }));
        if (copy.getPageCount() === 0) return false;
        documents.push(copy);
        return true;
      } catch {
        return false;
      }
    },

    // Returns the bytes of the PDF `mainBytes` followed by the collected pages.
    async appendToDocument(mainBytes) {
      if (documents.length === 0) return mainBytes;
      const mainDocument = await PDFDocument.load(mainBytes, { updateMetadata: false });
      for (const source of documents) await appendPages(mainDocument, source);
      return mainDocument.save();
    },
  };
}
