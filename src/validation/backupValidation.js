import { i18n } from "@/constants/i18n";
import { AppError } from "@/errors/AppError";
import { getFieldErrorText } from "@/errors/errorText";
import { addCalendarDays } from "@/rules/calendar";
import { isReservedCategoryName } from "@/rules/categories";
import { foldCase } from "@/rules/textFolding";
import { createProgressTracker, splitIntoBatches } from "@/utils/jobs";
import { truncateText } from "@/utils/labels";
import { backupEnvelopeSchema, ENTITY_SCHEMAS } from "./backupSchemas";
import { preferencesSchema } from "./settingsValidation";
import { checkInput } from "./validate";

const TIME_ZONE_TOLERANCE_DAYS = 2;
const ENTITIES_PER_BATCH = 500;
const FOREIGN_KEYS = Object.entries({ categoryId: "categories", itemId: "items", taskId: "tasks" });

// Returns the latest purchase or completion date that a backup may hold. The tolerance exists because
// `exportedAt` is UTC while dates are local, possibly from another time zone.
export function getLatestAllowedDate(exportedAt) {
  return addCalendarDays(exportedAt.slice(0, 10), TIME_ZONE_TOLERANCE_DAYS);
}

function createBackupError(subject, fieldError) {
  const location = fieldError.field ? `${subject}, ${fieldError.field}` : subject;
  return new AppError("backupInvalid", { location, cause: getFieldErrorText(fieldError) });
}

function describeEntity(tableName, index, entity) {
  const subject = i18n.t(`restore.subjects.${tableName}`, { number: index + 1 });
  const label = entity?.name ?? entity?.title ?? entity?.id;
  return typeof label === "string" && label.trim()
    ? `${subject} (“${truncateText(label)}”)`
    : subject;
}

function validateSection(schema, input, subjectKey) {
  const { value, fieldErrors } = checkInput(schema, input);
  if (fieldErrors.length === 0) return value;
  throw createBackupError(i18n.t(`restore.subjects.${subjectKey}`), fieldErrors[0]);
}

// Checks uniqueness and references against `accepted`, the entities validated so far.
function findIntegrityError(tableName, entity, accepted) {
  if (accepted[tableName].has(entity.id)) return { field: "id", code: "duplicateId" };
  if (tableName === "categories" && accepted.categoryNames.has(foldCase(entity.name))) {
    return { field: "name", code: "duplicateCategory" };
  }
  for (const [field, parentTableName] of FOREIGN_KEYS) {
    if (entity[field] && !accepted[parentTableName].has(entity[field])) {
      return { field, code: "missingReference" };
    }
  }
  if (entity.taskId && accepted.tasks.get(entity.taskId).itemId !== entity.itemId) {
    return { field: "taskId", code: "taskOfOtherItem" };
  }
  return null;
}

// A category named "Uncategorised" is equivalent to a null `categoryId`.
function removeReservedCategories({ categories, items }) {
  for (const category of categories.values()) {
    if (isReservedCategoryName(category.name)) categories.delete(category.id);
  }
  for (const item of items.values()) {
    if (!categories.has(item.categoryId)) item.categoryId = null;
  }
}

// Returns the normalized backup, or throws an AppError that names the first invalid entity.
export async function validateBackup(input, jobOptions) {
  const envelope = validateSection(backupEnvelopeSchema, input, "file");
  const settings = validateSection(preferencesSchema, input.settings, "settings");
  const context = {
    latestDate: getLatestAllowedDate(envelope.exportedAt),
    shouldPreserveText: true,
  };
  const tableNames = Object.keys(ENTITY_SCHEMAS);
  const entityCount = tableNames.reduce((sum, name) => sum + envelope[name].length, 0);
  const advanceProgress = createProgressTracker(entityCount, jobOptions);
  const accepted = { categoryNames: new Set() };

  for (const tableName of tableNames) {
    const entitiesById = new Map();
    accepted[tableName] = entitiesById;
    for (const batch of splitIntoBatches(envelope[tableName], ENTITIES_PER_BATCH)) {
      for (const entity of batch) {
        const { value, fieldErrors } = checkInput(ENTITY_SCHEMAS[tableName], entity, context);
        const error = fieldErrors[0] ?? findIntegrityError(tableName, value, accepted);
        if (error)
          throw createBackupError(describeEntity(tableName, entitiesById.size, entity), error);
        entitiesById.set(value.id, value);
        if (tableName === "categories") accepted.categoryNames.add(foldCase(value.name));
      }
      await advanceProgress(batch.length);
    }
  }

  removeReservedCategories(accepted);
  const tables = tableNames.map((name) => [name, [...accepted[name].values()]]);
  return { exportedAt: envelope.exportedAt, settings, ...Object.fromEntries(tables) };
}
