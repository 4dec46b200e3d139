import type { LineInput, SeasonOutcome } from '@river-ferry/contract/office/lines';
import { MAX_NAMED_VOYAGES } from '@river-ferry/contract/office/voyages';
import { MINUTE } from '@river-ferry/domain/time';
import { doubtfulWait } from '@river-ferry/domain/timetable';
import { stopAt } from '@river-ferry/domain/trip';
import type { Scope } from '../../infra/scope.ts';
import { movedSailing, Preview } from '../revisions/index.ts';
import { type Course, clashesOf, labelOf, readCourse, type Sailing } from '../voyages/index.ts';
import { type LineEdit, type Outline, planSeason, type SeasonPart } from './plan.ts';

/** Saves a part of the season, and returns the ids of the voyages that it made. */
type Writer = (part: SeasonPart) => Promise<string[]>;

function nextDayWarningsOf({ calls, season }: LineInput, course: Course): SeasonOutcome['nextDayWarnings'] {
  const stops = stopAt(course.stopsOn(season.firstDay, [stopAt(calls, 0).depart]), 0);
  return stops.flatMap(({ name, nameEn }, index) => {
    const wait = doubtfulWait(calls, stops, index);
    return wait ? [{ name, nameEn, minutes: wait / MINUTE }] : [];
  });
}

/** The preview and the save both come through here, so the one can't tell another story than the other. */
export async function reviseSeason(
  scope: Scope,
  edit: LineEdit,
  outlines: readonly Outline[],
  write?: Writer,
): Promise<SeasonOutcome> {
  const { line, vessel } = edit;
  const course = await readCourse(scope, line);
  const preview = new Preview();
  const sailings: Sailing[] = [];
  // Saved voyages that are not to be counted: those that go, and those that `sailings` already has.
  const ignored: string[] = [];
  for await (const part of planSeason(scope, edit, course, outlines)) {
    for (const { stops } of part.added) {
      preview.addNew(stops, vessel.name);
      sailings.push({ vesselId: vessel.id, stops: [stopAt(stops, 0), stopAt(stops, stops.length - 1)] });
    }
    for (const { stops } of part.omitted) preview.addNew(stops, vessel.name, 'omitted');
    for (const revision of part.revisions) {
      preview.add(revision);
      const sailing = movedSailing(revision);
      if (sailing) sailings.push(sailing);
      if (revision.fate === 'removed') ignored.push(revision.before.id);
    }
    if (write) ignored.push(...(await write(part)));
  }

  const clashes = await clashesOf(scope, sailings, ignored);
  const revision = preview.finish();
  const count = (wanted: string): number => revision.voyages.filter(({ fate }) => fate === wanted).length;
  const kept = revision.voyages.flatMap(({ id, departAt, from, to, reason }) =>
    id && reason ? [{ id, departAt, from, to, reason }] : [],
  );
  return {
    added: count('new'),
    changed: count('changed'),
    removed: count('removed'),
    keptCount: kept.length,
    kept: kept.slice(0, MAX_NAMED_VOYAGES),
    clashCount: clashes.length,
    clashes: clashes
      .slice(0, MAX_NAMED_VOYAGES)
      .map(({ voyage, other }) => ({ voyage: labelOf(voyage), other: labelOf(other) })),
    revision,
    nextDayWarnings: nextDayWarningsOf(line, course),
  };
}
