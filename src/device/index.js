import { clock } from "./clock";
import { openDatabase } from "./database";
import { DateTimePicker } from "./DateTimePicker";
import { pickDocument } from "./documentPicker";
import { files } from "./files";
import { haptics } from "./haptics";
import { getLocale } from "./locale";
import { PdfView } from "./PdfView";
import { photos } from "./photos";
import { createPrinter } from "./printer";
import { createReminders } from "./reminders";
import { scanner } from "./scanner";
import { shareFile } from "./sharing";
import { system } from "./system";

// Builds the app's whole interface to the iPhone. Only an entry point calls this.
export function createDevice() {
  const locale = getLocale();
  return {
    clock,
    files,
    haptics,
    locale,
    photos,
    printer: createPrinter(locale),
    reminders: createReminders(),
    scanner,
    system,
    openDatabase,
    pickDocument,
    shareFile,
    DateTimePicker,
    PdfView,
  };
}
