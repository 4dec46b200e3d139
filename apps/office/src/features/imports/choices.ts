import { Day, type Language } from '@river-ferry/contract/fields';
import { type importTimetable, ruleAsText } from '@river-ferry/contract/office/imports';
import type { RequestOf } from '@river-ferry/contract/route';
import { ReturnRule } from '@river-ferry/contract/trips';
import { MAX_PLACES } from '@river-ferry/domain/layout';
import type { Kopecks } from '@river-ferry/domain/money';
import { USUAL_RETURN_RULE } from '@river-ferry/domain/returns';

export type ImportQuery = RequestOf<typeof importTimetable>['query'];

export const NEW_SALOON = 'saloon';

/** What the operator adds to a file, as it stands in the form. */
export interface Choices {
  adult: Kopecks | null;
  child: Kopecks | null;
  concession: Kopecks | null;
  /** A vessel's id, or `NEW_SALOON`. */
  layoutOf: string;
  seats: number | null;
  firstDay: string | null;
  lastDay: string | null;
  mergePairs: boolean;
  /** A spreadsheet may leave each saved voyage its own rule. */
  hasOwnRule: boolean;
  returnRule: { hoursBefore: number; refundPct: number }[];
  changeSold: boolean;
  removeMissing: boolean;
  addOnly: boolean;
}

export const FIRST_CHOICES: Choices = {
  adult: null,
  child: null,
  concession: null,
  layoutOf: NEW_SALOON,
  seats: null,
  firstDay: null,
  lastDay: null,
  mergePairs: true,
  hasOwnRule: false,
  returnRule: [...USUAL_RETURN_RULE],
  changeSold: false,
  removeMissing: false,
  addOnly: false,
};

const amount = (typed: number | null): number | undefined => (typed !== null && typed >= 0 ? typed : undefined);

/** All that can change the preview. Half-typed values are left out. */
export function previewQuery(choices: Choices, isFeed: boolean, language: Language): ImportQuery {
  const { changeSold, removeMissing, addOnly, mergePairs } = choices;
  const rule = isFeed || choices.hasOwnRule ? ReturnRule.safeParse(choices.returnRule).data : undefined;
  const common = { language, changeSold, removeMissing, addOnly, returnRule: rule && ruleAsText(rule) };
  if (!isFeed) return common;
  const [adult, child, concession] = [choices.adult, choices.child, choices.concession].map(amount);
  const hasFares = adult !== undefined && child !== undefined && concession !== undefined;
  const [firstDay, lastDay] = [choices.firstDay, choices.lastDay].map((day) => Day.safeParse(day).data);
  return { ...common, ...(hasFares && { adult, child, concession }), firstDay, lastDay, mergePairs };
}

export const isSeatCount = (seats: number | null): seats is number =>
  seats !== null && Number.isInteger(seats) && seats >= 1 && seats <= MAX_PLACES;

export function layoutQuery({ layoutOf, seats }: Choices): ImportQuery {
  if (layoutOf !== NEW_SALOON) return { layoutOf };
  return isSeatCount(seats) ? { seats } : {};
}
