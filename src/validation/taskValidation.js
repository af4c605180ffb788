import Joi from "joi";
import { MAX_INTERVAL_DAYS, MAX_INTERVAL_MONTHS, MAX_NAME_LENGTH } from "@/constants/limits";
import { DEFAULT_REMINDER_TIME } from "@/constants/settings";
import {
  createFieldError,
  createIntegerSchema,
  createRequiredTextSchema,
  dateSchema,
  getParent,
  idSchema,
  makeNullable,
} from "./fieldSchemas";

function checkSingleInterval(intervalMonths, helpers) {
  return getParent(helpers).intervalDays
    ? createFieldError(helpers, "twoIntervals")
    : intervalMonths;
}

export const taskFieldsSchema = Joi.object({
  itemId: idSchema,
  title: createRequiredTextSchema(MAX_NAME_LENGTH),
  intervalDays: makeNullable(createIntegerSchema(1, MAX_INTERVAL_DAYS)),
  intervalMonths: makeNullable(
    createIntegerSchema(1, MAX_INTERVAL_MONTHS).custom(checkSingleInterval),
  ),
  nextDueDate: makeNullable(dateSchema),
  reminderEnabled: Joi.boolean().default(false),
  reminderTime: Joi.string()
    .pattern(/^([01]\d|2[0-3]):[0-5]\d$/)
    .default(DEFAULT_REMINDER_TIME),
});

// Only a task that is already inactive can be saved without a due date.
export const activeTaskSchema = taskFieldsSchema.keys({ nextDueDate: dateSchema });

// `nextDueDate` must be later than the context's `startDate`.
export const deferralSchema = Joi.object({
  nextDueDate: dateSchema.custom((date, helpers) =>
    date > helpers.prefs.context.startDate ? date : createFieldError(helpers, "notLater"),
  ),
});
