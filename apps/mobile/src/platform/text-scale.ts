/** How much the app itself has to enlarge its type. A phone does that for it. */
export const textScale: number = 1;
