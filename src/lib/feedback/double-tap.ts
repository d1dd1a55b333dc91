/** A tap this soon after another is the second half of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;
