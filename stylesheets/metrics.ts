export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 16;
export const TILE_RADIUS = 12;
/** Small, so that the corners of a compared photo stay visible. */
export const WHOLE_PHOTO_RADIUS = 4;
export const TOUCH_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 56;

/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 680;

/** Bottom padding that lets the last row scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 104;
