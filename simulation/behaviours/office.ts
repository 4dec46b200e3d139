import { findCancelledRides, recordTookPlace } from '@river-ferry/contract/office/cancelled-rides';
import { decideDispute, listDisputes } from '@river-ferry/contract/office/captains';
import { changeVoyage, type VoyageChange } from '@river-ferry/contract/office/disruptions';
import { keepOnVoyage, listVoyageKeeps, recallKeep } from '@river-ferry/contract/office/keeps';
import { setPlacesOnSale } from '@river-ferry/contract/office/voyages';
import { findSales, payOwed, returnAtWindow, sellAtWindow, voidSale } from '@river-ferry/contract/office/window';
import { RIDE_KINDS } from '@river-ferry/domain/captain';
import type { TestVoyage } from '../../apps/server/src/testing/voyages.ts';
import type { Actor } from '../actor.ts';
import { always, type Behaviour, behaviour, type Town } from './behaviour.ts';
import { anyLeg, piersOf } from './tickets.ts';

const anyVoyage = (_: Actor, { voyages }: Town): TestVoyage[] => voyages;

function disrupt(name: string, weight: number, make: (operator: Actor, town: Town) => VoyageChange): Behaviour<Actor> {
  return behaviour(name, weight, anyVoyage, (operator, { id }, town) => {
    const change = make(operator, town);
    return operator.insist((api, clientId) => api(changeVoyage, { params: { id }, body: { clientId, change } }));
  });
}

export const cashierBehaviours: Behaviour<Actor>[] = [
  behaviour('sell at the window', 3, anyVoyage, (cashier, voyage) => {
    const { dice } = cashier;
    const travellers = [{ fareType: 'adult' as const, placeId: dice.pick([null, null, '1A']) }];
    const sale = { voyageId: voyage.id, ...piersOf(voyage, anyLeg(dice, voyage)), travellers };
    const tender = dice.pick(['cash', 'terminal'] as const);
    return cashier.insist((api, clientId) => api(sellAtWindow, { body: { clientId, tender, ...sale } }));
  }),
  behaviour('pay back at the window', 2, always, async (cashier: Actor) => {
    const { dice } = cashier;
    const { items } = await cashier.api(findSales, { body: {} });
    if (items.length === 0) return;
    const { id, owed, voidRefund, quotes } = dice.pick(items);
    const [ticketId = id, quote] = Object.entries(quotes)[0] ?? [];
    const isMistake = dice.chance(0.5);
    await cashier.insist((api, clientId) => {
      if (owed > 0) return api(payOwed, { params: { id }, body: { clientId, refund: owed } });
      if (isMistake && voidRefund !== null)
        return api(voidSale, { params: { id }, body: { clientId, refund: voidRefund } });
      return api(returnAtWindow, { params: { id: ticketId }, body: { clientId, refund: quote?.refund ?? 0 } });
    });
  }),
];

export const operatorBehaviours: Behaviour<Actor>[] = [
  disrupt('delay a voyage', 6, ({ dice }) => ({
    kind: 'delay',
    stop: dice.below(2),
    delayMin: dice.pick([-10, 5, 70]),
  })),
  disrupt('drop a stop', 1, ({ dice }) => ({ kind: 'drop_stop', stop: dice.below(3) })),
  disrupt('swap a vessel', 2, (_, { spareVesselId }) => ({ kind: 'swap', vesselId: spareVesselId })),
  disrupt('cancel a voyage', 1, () => ({ kind: 'cancel' })),
  behaviour('block places', 3, anyVoyage, (operator, voyage) => {
    const { dice } = operator;
    const wish = { ...anyLeg(dice, voyage), placeIds: [dice.pick(['1C', '2A'])], onSale: dice.chance(0.4) };
    return operator.insist((api, clientId) =>
      api(setPlacesOnSale, { params: { id: voyage.id }, body: { clientId, ...wish } }),
    );
  }),
  behaviour('keep places', 3, anyVoyage, (operator, voyage, { crew }) => {
    const { dice } = operator;
    const keep = { ...anyLeg(dice, voyage), userId: dice.pick(crew).person.userId, count: 1 };
    return operator.insist((api, clientId) =>
      api(keepOnVoyage, { params: { id: voyage.id }, body: { clientId, ...keep } }),
    );
  }),
  behaviour('recall kept places', 3, anyVoyage, async (operator, voyage) => {
    const { items } = await operator.api(listVoyageKeeps, { params: { id: voyage.id } });
    const { id } = operator.dice.pick(items);
    await operator.insist((api, clientId) => api(recallKeep, { params: { id }, body: { clientId } }));
  }),
];

export const adminBehaviours: Behaviour<Actor>[] = [
  behaviour('look at cancelled rides', 12, always, async (admin: Actor) => {
    const { dice } = admin;
    const found = await Promise.all(
      RIDE_KINDS.map((kind) => admin.api(findCancelledRides, { query: {}, body: { kind } })),
    );
    const rides = found.flatMap(({ items }) => items);
    if (rides.length === 0) return;
    const { kind, id, fare } = dice.pick(rides);
    const how = { settlement: dice.pick(['due', 'direct'] as const), fare, note: 'Rang both' };
    await admin.insist((api, clientId) => api(recordTookPlace, { params: { kind, id }, body: { clientId, ...how } }));
    admin.stage.count('record a ride after all');
  }),
  behaviour('look at disputes', 4, always, async (admin: Actor) => {
    const [{ id } = { id: null }] = (await admin.api(listDisputes, { query: {} })).items;
    if (!id) return;
    const verdict = admin.dice.pick(['upheld', 'waived'] as const);
    await admin.insist((api, clientId) =>
      api(decideDispute, { params: { id }, body: { clientId, verdict, answer: '' } }),
    );
  }),
];
