import { selectSettings, updatePreferences } from "@/repositories/settingsRepository";
import { preferencesSchema } from "@/validation/settingsValidation";
import { validateInput } from "@/validation/validate";

// Applies `changes`, a subset of the user-editable settings.
export function savePreferences(context, changes) {
  return context.commitChanges(async (db) => {
    const settings = await selectSettings(db);
    await updatePreferences(db, validateInput(preferencesSchema, { ...settings, ...changes }));
  });
}
