import Joi from "joi";
import { MAX_CATEGORY_NAME_LENGTH } from "@/constants/limits";
import { createRequiredTextSchema, idSchema, makeNullable } from "./fieldSchemas";

export const categoryFieldsSchema = Joi.object({
  name: createRequiredTextSchema(MAX_CATEGORY_NAME_LENGTH),
  icon: makeNullable(idSchema),
});
