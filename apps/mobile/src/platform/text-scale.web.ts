const USUAL_SIZE = 16;

/** The browser's font size setting, which has no effect on sizes given in pixels. */
export const textScale: number = Math.max(
  1,
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE,
);
