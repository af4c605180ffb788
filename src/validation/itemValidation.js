import Joi from "joi";
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_CONTACT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from "@/constants/limits";
import { isCalendarDate } from "@/rules/calendar";
import {
  addMoneyFields,
  createFieldError,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  getParent,
  idSchema,
  makeNullable,
  pastDateSchema,
} from "./fieldSchemas";

function checkWarrantyEndDate(endDate, helpers) {
  const { purchaseDate, lifetimeWarranty } = getParent(helpers);
  if (lifetimeWarranty) return createFieldError(helpers, "endDateWithLifetime");
  const isBeforePurchase = isCalendarDate(purchaseDate) && endDate < purchaseDate;
  return isBeforePurchase ? createFieldError(helpers, "beforePurchase") : endDate;
}

const shortTextSchema = createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH);

// The fields that the form, an import and a backup have in common.
export const itemFieldsSchema = addMoneyFields(
  Joi.object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    categoryId: makeNullable(idSchema),
    purchaseDate: makeNullable(pastDateSchema),
    warrantyEndDate: makeNullable(dateSchema.custom(checkWarrantyEndDate)),
    lifetimeWarranty: Joi.boolean().default(false),
    serialNumber: shortTextSchema,
    location: shortTextSchema,
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
    brand: shortTextSchema,
    model: shortTextSchema,
    store: shortTextSchema,
    warrantyContact: createOptionalTextSchema(MAX_CONTACT_LENGTH),
    archivedOn: makeNullable(dateSchema),
  }),
  "priceMinor",
);

// A non-null `categoryName` overrides `categoryId`; the category is created if it does not exist.
export const itemInputSchema = itemFieldsSchema.keys({
  categoryName: makeNullable(createRequiredTextSchema(MAX_CATEGORY_NAME_LENGTH)),
});
