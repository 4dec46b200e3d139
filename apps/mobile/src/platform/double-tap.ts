/** A tap within this many milliseconds and points of the one before is the second half of a double tap. */
export const DOUBLE_TAP = { time: 400, reach: 24 };
