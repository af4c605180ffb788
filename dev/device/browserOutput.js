import { usePreviewStore } from "../previewStore";

const PRINT_OUTPUT_PATH = "cache/Print/output.pdf";

// A page cannot render HTML to a PDF file, so one placeholder page represents the printed pages.
async function createPlaceholderPdf() {
  const { PDFDocument } = require("pdf-lib");
  const pdf = await PDFDocument.create();
  const text = "On an iPhone, the pages shown in the print preview appear here.";
  pdf.addPage().drawText(text, { x: 50, y: 780, size: 14 });
  return pdf.save();
}

// The printer shows its HTML in the print preview. Sharing downloads the file, except for a printed
// PDF, which the print preview links to if the app appended pages to it.
export function createBrowserOutput(files) {
  return {
    printer: {
      async printToFile(html) {
        await files.createFile(PRINT_OUTPUT_PATH);
        await files.appendBytes(PRINT_OUTPUT_PATH, await createPlaceholderPdf());
        const checksum = await files.getChecksum(PRINT_OUTPUT_PATH);
        usePreviewStore.setState({ printJob: { html, checksum } });
        return PRINT_OUTPUT_PATH;
      },
    },

    async shareFile(path) {
      const sharedFile = { href: files.getUri(path), download: path.split("/").at(-1) };
      const { printJob } = usePreviewStore.getState();
      if (!printJob) {
        Object.assign(document.createElement("a"), sharedFile).click();
      } else if ((await files.getChecksum(path)) !== printJob.checksum) {
        usePreviewStore.setState({ printJob: { ...printJob, sharedFile } });
      }
    },
  };
}
