import { openConnection } from "@/database/connection";
import { splitLocalTime } from "@/rules/calendar";
import { createFormatters } from "@/utils/formatters";
import { createSerialQueue } from "@/utils/serialQueue";
import { createAlertReconciler } from "./alertReconciler";

// Opens the database and returns the dependencies that every service takes as its first argument.
export async function createServiceContext(device) {
  const connection = await openConnection(device.openDatabase);
  const formatters = createFormatters(device.locale);
  const alerts = createAlertReconciler({ connection, device, formatters });

  return {
    device,
    formatters,
    alerts,
    getToday: () => splitLocalTime(device.clock.getLocalTime()).date,
    runQueries: connection.runQueries,

    // Runs `work(db)` in one transaction, then reconciles alerts without delaying the caller.
    async commitChanges(work) {
      const result = await connection.runTransaction(work);
      alerts.reconcileAlerts();
      return result;
    },

    // Serializes file jobs, so that a cleanup cannot delete a file whose row is not yet committed.
    runFileJob: createSerialQueue(),
  };
}
