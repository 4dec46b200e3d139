import type { Prices } from '@river-ferry/domain/fares';
import type { Findings } from './findings.ts';

/** What every reader makes of a file. Instants are milliseconds since the epoch, since a feed holds very many. */
export interface Timetable {
  kind: 'gtfs' | 'spreadsheet';
  voyages: TimetableVoyage[];
  /** The time that the file speaks for: a voyage that it doesn't list then is one that it has dropped. */
  period: { from: number; until: number };
  findings: Findings;
}

export interface TimetablePier {
  /** Set when the pier is known to be a saved one. */
  id?: string;
  name: string;
  nameEn: string;
  lat: number;
  lon: number;
  timeZone: string;
}

export interface Call {
  pier: TimetablePier;
  arriveAt: number;
  departAt: number;
  mayBoard: boolean;
  mayAlight: boolean;
}

/** A journey between two calls, by their indexes, with the arrival that the file gives for that very pair. */
export interface ListedPair {
  from: number;
  to: number;
  arriveAt: number;
}

/** A place in a file: the table (a feed's file or a workbook's sheet), its row or line, and the column. */
export interface Origin {
  file?: string;
  row?: number;
  column?: string;
}

export interface TimetableVoyage {
  /** The same each time that the file is read, whatever the window. */
  sourceKey: string;
  origin: Origin;
  vesselName: string;
  calls: Call[];
  /** When present, the only pairs on sale. */
  pairs?: ListedPair[];
  /** A feed has none: the operator gives them. */
  fares?: Prices;
  /** Several listed trips were taken to be this one sailing. */
  isGuess?: boolean;
  /** Some times were estimated, or come from a headway. */
  isApproximate?: boolean;
}

/** For lists that cannot be empty, such as a voyage's calls. */
export function itemAt<T>(list: readonly T[], index: number): T {
  const item = list.at(index);
  if (item === undefined) throw new RangeError(`No item ${index} in a list of ${list.length}`);
  return item;
}

export const startOf = (voyage: Pick<TimetableVoyage, 'calls'>): number => itemAt(voyage.calls, 0).departAt;
export const endOf = (voyage: Pick<TimetableVoyage, 'calls'>): number => itemAt(voyage.calls, -1).arriveAt;
