import { DEFAULT_PREFERENCES } from "@/constants/settings";
import { deleteAllEntities, vacuumDatabase } from "@/repositories/entityRepository";
import { updatePreferences } from "@/repositories/settingsRepository";
import { deleteUnusedFiles } from "./fileStorageService";

// Deletes every record, file and alert and resets the settings. Once the transaction has committed
// it does not reject: `isComplete` is false if some files or alerts remain.
export async function deleteAllData(context) {
  await context.commitChanges(async (db) => {
    await deleteAllEntities(db);
    await updatePreferences(db, DEFAULT_PREFERENCES);
  });
  const alertStatus = await context.alerts.dismissDeliveredAlerts(null);
  const areFilesDeleted = await deleteUnusedFiles(context);
  // `secure_delete` has already zeroed the content, so a failure here only leaves the file large.
  await context.runQueries(vacuumDatabase).catch(() => {});
  return { isComplete: areFilesDeleted && !alertStatus.hasFailed };
}
