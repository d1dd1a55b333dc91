export const MAX_PHOTO_EDGE_PX = 4096;
export const THUMBNAIL_EDGE_PX = 512;
export const MAX_VIDEO_DURATION_S = 60;
export const MAX_ITEMS_PER_PICK = 30;
