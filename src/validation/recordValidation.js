import Joi from "joi";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@/constants/limits";
import { isCalendarDate } from "@/rules/calendar";
import {
  addMoneyFields,
  createFieldError,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  getParent,
  makeNullable,
  pastDateSchema,
} from "./fieldSchemas";

function checkNextDueDate(nextDueDate, helpers) {
  const { completedOn } = getParent(helpers);
  const isTooEarly = isCalendarDate(completedOn) && nextDueDate <= completedOn;
  return isTooEarly ? createFieldError(helpers, "notAfterCompletion") : nextDueDate;
}

export const repairTitleSchema = createRequiredTextSchema(MAX_NAME_LENGTH);

export const recordFieldsSchema = addMoneyFields(
  Joi.object({ completedOn: pastDateSchema, notes: createOptionalTextSchema(MAX_NOTES_LENGTH) }),
  "costMinor",
);

export const repairSchema = recordFieldsSchema.keys({ title: repairTitleSchema });

export const completionSchema = recordFieldsSchema.keys({
  nextDueDateSet: makeNullable(dateSchema.custom(checkNextDueDate)),
});
