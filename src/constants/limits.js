export const MAX_PALETTE_COLORS = 32;
export const MAX_NAME_LENGTH = 60;
export const MAX_LABEL_LENGTH = 30;
export const MAX_TRAY_COLORS = 8;
export const MAX_RECENT_COLORS = 24;

export const MIN_EXTRACT_COUNT = 3;
export const MAX_EXTRACT_COUNT = 8;
export const DEFAULT_EXTRACT_COUNT = 5;

export const LIVE_FRAME_SIZE = 64;
export const PHOTO_EXTRACT_SIZE = 256;
export const MAX_PHOTO_MEGAPIXELS = 70;

export const TOMBSTONE_RETENTION_DAYS = 30;
