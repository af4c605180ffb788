import Joi from "joi";
import { MAX_WARRANTY_LEAD_DAYS } from "@/constants/limits";
import {
  APPEARANCE_CHOICES,
  DEFAULT_PREFERENCES,
  EXPIRING_WINDOW_CHOICES,
} from "@/constants/settings";
import { createIntegerSchema } from "./fieldSchemas";

export const preferencesSchema = Joi.object({
  expiringWindowDays: Joi.valid(...EXPIRING_WINDOW_CHOICES).required(),
  warrantyRemindersOn: Joi.boolean().required(),
  warrantyLeadDays: createIntegerSchema(1, MAX_WARRANTY_LEAD_DAYS).required(),
  appearance: Joi.valid(...APPEARANCE_CHOICES).default(DEFAULT_PREFERENCES.appearance),
}).required();
