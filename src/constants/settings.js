export const EXPIRING_WINDOW_CHOICES = [7, 30, 60, 90];
export const APPEARANCE_CHOICES = ["system", "light", "dark"];
export const DEFAULT_REMINDER_TIME = "09:00";

// The user-editable columns of the settings row.
export const DEFAULT_PREFERENCES = {
  expiringWindowDays: 30,
  warrantyRemindersOn: true,
  warrantyLeadDays: 14,
  appearance: "system",
};
