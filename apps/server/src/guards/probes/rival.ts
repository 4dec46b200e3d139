import { changeVoyage, previewVoyageChange } from '@river-ferry/contract/office/disruptions';
import { importTimetable } from '@river-ferry/contract/office/imports';
import { previewLine, saveLine } from '@river-ferry/contract/office/lines';
import { findBookings, refundOutsideRule } from '@river-ferry/contract/office/passengers';
import { exportLedger } from '@river-ferry/contract/office/reports';
import { listOfficeVoyages } from '@river-ferry/contract/office/voyages';
import { buy } from '../../testing/steps.ts';
import { own, type Probe, theirs } from '../probe.ts';
import type { Scene } from '../scene.ts';

const swap = ({ spareVesselId: vesselId }: Scene) => ({ change: { kind: 'swap' as const, vesselId } });
const withOwnVessel = ({ line, otherVoyage }: Scene) => ({
  params: { id: line.id },
  body: { ...line.input, vesselId: otherVoyage.vesselId },
});

/** Ways in which another carrier might fish for this one's rows in what it is allowed to ask. */
export const RIVAL_PROBES: Probe[] = [
  own(findBookings, 'operator', () => ({ query: {}, body: { text: 'Traveller' } })),
  own(listOfficeVoyages, 'operator', ({ line }) => ({ query: { lineId: line.id } })),
  own(listOfficeVoyages, 'operator', ({ voyage }) => ({ query: { vesselId: voyage.vesselId } })),
  own(exportLedger, 'operator', () => ({
    query: { from: '2027-06-01', to: '2027-06-06', language: 'en' as const, format: 'xlsx' as const },
  })),
  own(importTimetable, 'operator', ({ voyage }) => {
    const piers = voyage.piers.slice(0, 2).map(({ name }) => name);
    const sheet = `Date,Vessel,From,To,Departs,Arrives,Adult,Child,Concession\n2027-07-01,secret vessel,${piers},8:00,9:00,1,1,1`;
    return { query: { dryRun: 'true' }, body: Buffer.from(sheet) };
  }),
  theirs(previewLine, 'operator', ({ world, line, spareVesselId }) => ({
    params: { id: world.random.uuid() },
    body: { ...line.input, vesselId: spareVesselId },
  })),
];

/** Each names a row of the sender's own beside one of the scene's carrier, so it succeeds for nobody. */
export const MIXED_PROBES: Probe[] = [
  theirs(previewLine, 'otherOperator', withOwnVessel),
  theirs(saveLine, 'otherOperator', withOwnVessel),
  theirs(previewVoyageChange, 'otherOperator', (scene) => ({ params: scene.otherVoyage, body: swap(scene) })),
  theirs(changeVoyage, 'otherOperator', (scene) => ({ params: scene.otherVoyage, body: scene.command(swap(scene)) })),
  theirs(refundOutsideRule, 'otherOperator', async ({ world, people, otherVoyage, ticket, command }) => ({
    params: await buy(world, people.stranger, otherVoyage),
    body: command({ reason: 'Goodwill', tickets: [{ id: ticket.id, amount: 1 }] }),
  })),
];
