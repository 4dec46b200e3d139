/** Metres. A boat or a pin that may be further off than this could be on the other bank. */
const MOST_ERROR = 200;

export type LocationProblem = 'denied' | 'approximate' | 'switched_off' | 'inexact' | 'unavailable';

/** iOS gives a negative accuracy for a position that means nothing. */
export function isExact({ accuracy }: { accuracy: number | null }): boolean {
  return accuracy === null || (accuracy >= 0 && accuracy <= MOST_ERROR);
}
