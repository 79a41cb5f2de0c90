export const MAX_AMOUNT = '999999999999';
export const MIN_EXPENSE_DATE = '1990-01-01';
export const MAX_EXPENSE_DATE = '2100-12-31';

export const MAX_NOTE_LENGTH = 200;
export const MAX_PLACE_LABEL_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_LEDGER_NAME_LENGTH = 30;
export const MAX_CATEGORY_NAME_LENGTH = 20;
export const MAX_RULE_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const MAX_GROUP_MEMBER_COUNT = 10;
export const MAX_CATEGORY_COUNT = 200;
export const MAX_RULE_COUNT = 200;
export const MAX_BATCH_ITEM_COUNT = 1000;

export const MAX_PHOTO_SIDE_PX = 1600;
export const THUMBNAIL_SIDE_PX = 320;
export const MAX_RECORDED_VIDEO_SEC = 15;
export const MAX_GALLERY_VIDEO_SEC = 60;
export const MAX_UPLOAD_BYTES = 100 * 1024 * 1024;

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 100_000;
