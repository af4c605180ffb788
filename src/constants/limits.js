export const BYTES_PER_MEGABYTE = 1_000_000;

// Text limits, in Unicode code points.
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_NAME_LENGTH = 80;
export const MAX_SHORT_TEXT_LENGTH = 60;
export const MAX_CONTACT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_FILE_NAME_LENGTH = 255;

export const MAX_INTERVAL_DAYS = 3650;
export const MAX_INTERVAL_MONTHS = 120;
export const MAX_WARRANTY_LEAD_DAYS = 90;
export const MAX_AMOUNT_MINOR = 999_999_999_999;

export const MAX_ATTACHMENT_MEGABYTES = 25;
// An area limit keeps long, narrow receipts legible, which a limit on the longer edge would not.
export const MAX_IMAGE_PIXELS = 5_000_000;
export const MAX_BACKUP_MEGABYTES = 150;
// The ZIP writer has no ZIP64 support: offsets are 32-bit and the entry count is 16-bit.
export const MAX_ARCHIVE_MEGABYTES = 4000;
export const MAX_ARCHIVE_FILES = 65_000;
export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 200;
