import { useRef } from "react";
import { usePreviewStore } from "../previewStore";

// Shows the HTML that an iPhone would print to a PDF.
export function PrintPreview() {
  const printJob = usePreviewStore((state) => state.printJob);
  const frameRef = useRef(null);
  if (!printJob) return null;
  return (
    <div className="print-preview" role="dialog" aria-label="Print preview">
      <div className="buttons">
        <button onClick={() => frameRef.current.contentWindow.print()}>Print or save as PDF</button>
        {printJob.sharedFile && <a {...printJob.sharedFile}>Appended pages</a>}
        <button onClick={() => usePreviewStore.setState({ printJob: null })}>Close preview</button>
      </div>
      <iframe ref={frameRef} title="Printed page" srcDoc={printJob.html} />
    </div>
  );
}
