import { isCalendarDate } from "@/rules/calendar";
import { useState } from "react";

// Like the native picker, it reports complete values only. A partly typed one stays in `draft`.
export function DateTimePicker({ mode, label, value, onChange }) {
  const [draft, setDraft] = useState(null);

  function handleChange({ target }) {
    const isComplete = mode === "date" ? isCalendarDate(target.value) : target.value !== "";
    setDraft(isComplete ? null : target.value);
    if (isComplete) onChange(target.value);
  }

  return (
    <input
      className="date-time-picker"
      type={mode}
      max={mode === "date" ? "9999-12-31" : undefined}
      aria-label={label}
      value={draft ?? value}
      onChange={handleChange}
      onBlur={() => setDraft(null)}
    />
  );
}

// Takes a typed code, since barcode decoding in a browser would load a script from the network.
export function BarcodeCamera({ onScan }) {
  const [code, setCode] = useState("SN-4471");
  return (
    <div className="barcode-camera">
      <input
        aria-label="Barcode in view"
        value={code}
        onChange={(event) => setCode(event.target.value)}
      />
      <button onClick={() => onScan(code)}>Simulate scan</button>
    </div>
  );
}

export function PdfView({ uri, label }) {
  return <iframe className="pdf-view" title={label} src={uri} />;
}
