import { getOwnTerms, saveOwnTerms } from '@river-ferry/contract/office/carrier-terms';
import { cancelVoyage, changeVoyage, previewVoyageChange } from '@river-ferry/contract/office/disruptions';
import { exportGtfs, getImportTemplate, importTimetable } from '@river-ferry/contract/office/imports';
import * as keeps from '@river-ferry/contract/office/keeps';
import * as lines from '@river-ferry/contract/office/lines';
import * as passengers from '@river-ferry/contract/office/passengers';
import { exportLedger, getReport } from '@river-ferry/contract/office/reports';
import { getToday, listAttention, settleAttention } from '@river-ferry/contract/office/today';
import * as vessels from '@river-ferry/contract/office/vessels';
import * as voyages from '@river-ferry/contract/office/voyages';
import type { RequestOf } from '@river-ferry/contract/route';
import { vesselInput } from '../../testing/operators.ts';
import { own, type Probe, theirs } from '../probe.ts';
import { first, type Scene } from '../scene.ts';

interface ById {
  params: { id: string };
}

const SPAN = { from: '2027-06-01', to: '2027-06-06' };

const ofVoyage = ({ voyage: { id } }: Scene): ById => ({ params: { id } });
const ofLine = ({ line: { id } }: Scene): ById => ({ params: { id } });
const ofVessel = ({ voyage }: Scene): ById => ({ params: { id: voyage.vesselId } });

function singleVoyage({ line, spareVesselId, command }: Scene): RequestOf<typeof voyages.addVoyage> {
  const { calls, fares, returnRule } = line.input;
  return { body: command({ vesselId: spareVesselId, calls, fares, returnRule, date: '2027-07-01' }) };
}

function lineKeep(scene: Scene): RequestOf<typeof keeps.keepOnLine> {
  return { ...ofLine(scene), body: scene.command({ userId: scene.people.crew.userId, from: 0, to: 1, count: 1 }) };
}

export const operatorProbes: Probe[] = [
  own(getOwnTerms, ['operator', 'cashier']),
  own(saveOwnTerms, 'operator', async ({ people }) => ({
    body: { ...(await people.operator.api(getOwnTerms)), supportPhone: '+79990000002' },
  })),

  own(vessels.listVessels, 'operator'),
  theirs(vessels.getVessel, 'operator', ofVessel),
  theirs(vessels.previewVessel, 'operator', (scene) => ({
    ...ofVessel(scene),
    body: vesselInput(24, { name: 'New' }),
  })),
  theirs(vessels.saveVessel, 'operator', (scene) => ({ ...ofVessel(scene), body: vesselInput(24, { name: 'New' }) })),
  theirs(vessels.deleteVessel, 'operator', ({ spareVesselId: id }) => ({ params: { id } })),
  theirs(vessels.addCrew, 'operator', (scene) => ({ ...ofVessel(scene), body: { phone: '+79990000003' } })),
  theirs(vessels.removeCrew, 'operator', ({ voyage, people }) => ({
    params: { id: voyage.vesselId, userId: people.crew.userId },
  })),

  own(lines.listLines, 'operator'),
  theirs(lines.getLine, 'operator', ofLine),
  theirs(lines.previewLine, 'operator', (scene) => ({ ...ofLine(scene), body: scene.line.input })),
  theirs(lines.saveLine, 'operator', (scene) => ({
    ...ofLine(scene),
    body: { ...scene.line.input, otherStarts: ['15:00'] },
  })),
  // The line is new, but its vessel is the carrier's.
  theirs(lines.saveLine, 'operator', ({ world, line, spareVesselId }) => ({
    params: { id: world.random.uuid() },
    body: { ...line.input, vesselId: spareVesselId },
  })),
  theirs(lines.deleteLine, 'operator', ofLine),

  own(voyages.listOfficeVoyages, 'operator'),
  own(voyages.listOfficeVoyages, 'operator', ({ line }) => ({
    query: { lineId: line.id, vesselId: line.input.vesselId },
  })),
  theirs(voyages.getOfficeVoyage, 'operator', ofVoyage),
  theirs(voyages.getManifest, 'operator', ofVoyage),
  theirs(voyages.addVoyage, 'operator', singleVoyage),
  theirs(voyages.deleteVoyage, 'operator', async (scene) => ({
    params: { id: (await scene.people.operator.api(voyages.addVoyage, singleVoyage(scene))).id },
  })),
  theirs(voyages.setVoyageTariff, 'operator', (scene) => {
    const { fares, returnRule } = scene.line.input;
    return { ...ofVoyage(scene), body: { fares, returnRule } };
  }),
  theirs(voyages.setPlacesOnSale, 'operator', (scene) => ({
    ...ofVoyage(scene),
    body: scene.command({ placeIds: ['4A'], from: 0, to: 2, onSale: false }),
  })),
  theirs(previewVoyageChange, 'operator', (scene) => ({
    ...ofVoyage(scene),
    body: { change: { kind: 'drop_stop' as const, stop: 1 } },
  })),
  theirs(changeVoyage, 'operator', (scene) => ({
    ...ofVoyage(scene),
    body: scene.command({ reason: 'Fog', change: { kind: 'delay' as const, stop: 1, delayMin: 30 } }),
  })),
  theirs(changeVoyage, 'operator', (scene) => ({
    ...ofVoyage(scene),
    body: scene.command({ change: { kind: 'swap' as const, vesselId: scene.spareVesselId } }),
  })),
  theirs(changeVoyage, 'operator', (scene) => ({
    ...ofVoyage(scene),
    body: scene.command({ change: { kind: 'end_early' as const, stop: 2 } }),
  })),
  theirs(cancelVoyage, 'operator', (scene) => ({ ...ofVoyage(scene), body: scene.command({ reason: 'Storm' }) })),

  theirs(keeps.listVoyageKeeps, 'operator', ofVoyage),
  theirs(keeps.keepOnVoyage, 'operator', (scene) => ({
    ...ofVoyage(scene),
    body: scene.command({ userId: scene.people.crew.userId, from: 0, to: 2, count: 2, placeIds: ['4A'] }),
  })),
  theirs(keeps.recallKeep, 'operator', ({ keepId: id, command }) => ({ params: { id }, body: command() })),
  theirs(keeps.giveUpPhone, 'operator', ({ keepId: id, command }) => ({ params: { id }, body: command() })),
  theirs(keeps.listLineKeeps, 'operator', ofLine),
  theirs(keeps.keepOnLine, 'operator', lineKeep),
  theirs(keeps.endLineKeep, 'operator', async (scene) => ({
    params: await scene.people.operator.api(keeps.keepOnLine, lineKeep(scene)),
  })),

  own(getToday, 'operator'),
  own(listAttention, ['operator', 'admin']),
  theirs(settleAttention, 'operator', async ({ people, command }) => ({
    params: { id: first((await people.operator.api(listAttention, { query: {} })).items).id },
    body: command({ remedy: 'close' as const, note: 'Seen' }),
  })),
  own(passengers.findBookings, 'operator', () => ({ query: {}, body: { text: '' } })),
  own(passengers.findBookings, 'operator', ({ ticket }) => ({ query: {}, body: { text: ticket.code } })),
  own(passengers.findBookings, 'operator', ({ people }) => ({ query: {}, body: { text: people.passenger.phone } })),
  theirs(passengers.getOfficeBooking, 'operator', ({ paid: { id } }) => ({ params: { id } })),
  theirs(passengers.resendTickets, 'operator', ({ paid: { id }, command }) => ({ params: { id }, body: command() })),
  theirs(passengers.refundOutsideRule, 'operator', ({ paid: { id }, ticket, command }) => ({
    params: { id },
    body: command({ reason: 'Goodwill', tickets: [{ id: ticket.id, amount: 100 }] }),
  })),
  own(getReport, 'operator', () => ({ query: SPAN })),
  own(exportLedger, 'operator', () => ({ query: { ...SPAN, language: 'en' as const, format: 'csv' as const } })),

  own(getImportTemplate, 'operator'),
  own(exportGtfs, 'operator'),
  own(importTimetable, 'operator', ({ voyage }) => {
    const [from, to] = [first(voyage.piers).nameEn, first(voyage.piers.slice(1)).nameEn];
    const sheet = `Date,Vessel,From,Departs,To,Arrives,Adult,Child,Concession\n2027-07-02,Test Vessel,${from},10:00,${to},12:00,550,275,300`;
    return { query: { returnRule: '24:90' }, body: Buffer.from(sheet) };
  }),
];
