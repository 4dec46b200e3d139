import { distanceKm } from '@river-ferry/domain/geo';
import type { Scope } from '../../../infra/scope.ts';
import type { PierRow } from '../../piers/tables.ts';
import { nameIndex } from '../names.ts';
import type { TimetablePier, TimetableVoyage } from '../timetable.ts';

/** A pier that an administrator put on a map by eye may be this far from a feed's. */
const SAME_PIER_KM = 3;

export interface PierPlan {
  rows: Map<TimetablePier, PierRow>;
  added: PierRow[];
}

/** A feed's stop is the saved pier of its name nearby, or else a new one. Two stops never share a saved pier. */
export function planPiers({ random }: Scope, voyages: TimetableVoyage[], saved: PierRow[]): PierPlan {
  const called = new Set<TimetablePier>();
  for (const { calls } of voyages) for (const { pier } of calls) called.add(pier);
  const named = nameIndex(saved);
  const candidates = [...called]
    .flatMap((pier) =>
      [...named(pier.name), ...named(pier.nameEn)].map((row) => ({ pier, row, km: distanceKm(pier, row) })),
    )
    .filter(({ pier, row, km }) => (pier.id ? pier.id === row.id : km <= SAME_PIER_KM))
    .sort((a, b) => a.km - b.km);

  const rows = new Map<TimetablePier, PierRow>();
  const taken = new Set<PierRow>();
  for (const { pier, row } of candidates) {
    if (rows.has(pier) || taken.has(row)) continue;
    rows.set(pier, row);
    taken.add(row);
  }
  const added: PierRow[] = [];
  for (const pier of [...called].filter((pier) => !rows.has(pier))) {
    const row = { ...pier, id: random.uuid() };
    rows.set(pier, row);
    added.push(row);
  }
  return { rows, added };
}
