import Joi from "joi";
import {
  BYTES_PER_MEGABYTE,
  MAX_ATTACHMENT_MEGABYTES,
  MAX_FILE_NAME_LENGTH,
} from "@/constants/limits";
import { ATTACHMENT_KINDS, JPEG_MIME_TYPE, PDF_MIME_TYPE } from "@/rules/attachments";
import { categoryFieldsSchema } from "./categoryValidation";
import {
  createIntegerSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  makeNullable,
  timestampSchema,
} from "./fieldSchemas";
import { itemFieldsSchema } from "./itemValidation";
import { completionSchema, repairTitleSchema } from "./recordValidation";
import { taskFieldsSchema } from "./taskValidation";

const identityKeys = { id: idSchema, createdAt: timestampSchema };

// Schemas of stored entities, parents first. Reminder ids belong to the exporting device, so they
// are not listed and get stripped.
export const ENTITY_SCHEMAS = {
  categories: categoryFieldsSchema.keys(identityKeys),
  items: itemFieldsSchema.keys({ ...identityKeys, updatedAt: timestampSchema }),
  tasks: taskFieldsSchema.keys({
    ...identityKeys,
    anchorDate: makeNullable(dateSchema),
    status: Joi.valid("Active", "Inactive"),
    updatedAt: timestampSchema,
  }),
  records: completionSchema.keys({
    ...identityKeys,
    itemId: idSchema,
    taskId: makeNullable(idSchema),
    title: makeNullable(repairTitleSchema.empty("")),
  }),
  attachments: Joi.object({
    ...identityKeys,
    itemId: idSchema,
    kind: Joi.valid(...ATTACHMENT_KINDS).required(),
    fileName: createRequiredTextSchema(MAX_FILE_NAME_LENGTH),
    mimeType: Joi.valid(JPEG_MIME_TYPE, PDF_MIME_TYPE).required(),
    byteSize: createIntegerSchema(1, MAX_ATTACHMENT_MEGABYTES * BYTES_PER_MEGABYTE).required(),
    checksum: Joi.string()
      .pattern(/^[0-9a-f]{32}$/)
      .required(),
  }),
};

export const backupEnvelopeSchema = Joi.object({
  exportedAt: timestampSchema,
  categories: Joi.array().required(),
  items: Joi.array().required(),
  tasks: Joi.array().required(),
  records: Joi.array().required(),
  attachments: Joi.array().default([]),
});
