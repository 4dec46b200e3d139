import * as keepRoutes from '@river-ferry/contract/office/keeps';
import * as windowRoutes from '@river-ferry/contract/office/window';
import {
  collectStock,
  handBackKeep,
  listOffersAboard,
  sellFreePlaces,
  sellKeptPlaces,
} from '@river-ferry/contract/pier-sales';
import { SECOND } from '@river-ferry/domain/time';
import { lockRow } from '../../infra/database/lock-row.ts';
import type { Endpoint, Feature } from '../../infra/feature.ts';
import { handle, handleAction, handleCommand, handleRead, handleWrite } from '../../infra/handlers.ts';
import { once } from '../../infra/once.ts';
import { requireAsShown } from '../../infra/shown.ts';
import { audit } from '../audit/index.ts';
import { readCrew } from '../fleet/index.ts';
import { lines } from '../lines/tables.ts';
import { lockTrip } from '../trips/index.ts';
import { readOwnVoyage } from '../voyages/index.ts';
import { readOffers, sellFree } from './aboard.ts';
import { giveUpPhone, handBack, keepPlaces, readVoyageKeeps, recall } from './keeps.ts';
import { addLineKeep, applyLineKeeps, endLineKeep, readLineKeeps } from './line-keeps.ts';
import { lookUp } from './look-up.ts';
import { payWhatIsOwed, returnTicket, voidWholeSale } from './pay-out.ts';
import { recordQueuedSale } from './queued-sale.ts';
import { atWindow } from './sale-view.ts';
import { close, openShiftOf, pageOfShifts, readShifts } from './shifts.ts';
import { collect } from './stock.ts';
import { readDepartures, readWindow, sell } from './window.ts';

const atTheWindow = [
  handleRead(windowRoutes.getWindow, (scope, { caller }) => readWindow(scope, caller.staff.carrierId)),
  handleRead(windowRoutes.listDepartures, readDepartures),
  handleCommand(windowRoutes.sellAtWindow, sell),
  handleRead(windowRoutes.findSales, lookUp),
  handleCommand(windowRoutes.returnAtWindow, returnTicket),
  handleCommand(windowRoutes.payOwed, payWhatIsOwed),
  handleCommand(windowRoutes.voidSale, voidWholeSale),
  handleRead(windowRoutes.getOwnShift, async (scope, { caller }) => {
    const [shift = null] = await readShifts(scope, openShiftOf(atWindow(caller)));
    return { shift };
  }),
  handleRead(windowRoutes.listShifts, (scope, { caller, query }) =>
    pageOfShifts(scope, caller.staff.carrierId, query.cursor),
  ),
  handleCommand(windowRoutes.closeShift, close),
];

const keepingPlaces: Endpoint[] = [
  handleRead(keepRoutes.listVoyageKeeps, async (scope, { caller, params }) => {
    const trip = await readOwnVoyage(scope, caller.staff.carrierId, params.id);
    return {
      stops: trip.stops,
      crew: await readCrew(scope, trip.vesselId),
      items: await readVoyageKeeps(scope, trip.id),
    };
  }),
  handleCommand(
    keepRoutes.keepOnVoyage,
    async (tx, { caller, params, body }) => {
      const id = await keepPlaces(tx, caller.staff.carrierId, params.id, body);
      audit(tx, caller, 'keep.create', id, { tripId: params.id, userId: body.userId, count: body.count });
      return { id };
    },
    {
      lock: async (tx, { caller, params }) =>
        lockTrip(tx, (await readOwnVoyage(tx, caller.staff.carrierId, params.id)).id),
      version: async (tx, { params }) => ({ items: await readVoyageKeeps(tx, params.id) }),
    },
  ),
  handleCommand(keepRoutes.recallKeep, async (tx, { caller, params }) => {
    const state = await recall(tx, caller.staff.carrierId, params.id);
    audit(tx, caller, 'keep.recall', params.id, { state });
    return { state };
  }),
  handleCommand(keepRoutes.giveUpPhone, async (tx, { caller, params }) => {
    await giveUpPhone(tx, caller.staff.carrierId, params.id);
    audit(tx, caller, 'keep.lose_phone', params.id);
    return {};
  }),
  handleRead(keepRoutes.listLineKeeps, (scope, { caller, params }) =>
    readLineKeeps(scope, caller.staff.carrierId, params.id),
  ),
  {
    ...handle(keepRoutes.keepOnLine, async (app, call) => {
      const { caller, params, body } = call;
      const request = {
        userId: caller.userId,
        clientId: body.clientId,
        path: keepRoutes.keepOnLine.path,
        content: [keepRoutes.keepOnLine.path, params, body],
      };
      const id = await once(app, request, async (tx) => {
        await requireAsShown(tx, keepRoutes.keepOnLine, call, {
          lock: () => lockRow(tx, lines, params.id),
          version: () => readLineKeeps(tx, caller.staff.carrierId, params.id),
        });
        const added = await addLineKeep(tx, caller.staff.carrierId, params.id, body);
        audit(tx, caller, 'lineKeep.create', added, { lineId: params.id, userId: body.userId, count: body.count });
        return added;
      });
      await applyLineKeeps(app, id);
      return { id };
    }),
    recall: (app, id) => applyLineKeeps(app, String(id)).then(() => ({ id })),
  },
  handle(keepRoutes.endLineKeep, (app, { caller, params }) =>
    endLineKeep(app, caller, caller.staff.carrierId, params.id).then(() => ({})),
  ),
];

export const pierSalesFeature: Feature = {
  endpoints: [
    ...atTheWindow,
    ...keepingPlaces,
    handleWrite(collectStock, (tx, { caller, body }) => collect(tx, caller.userId, body.phoneId)),
    handleRead(listOffersAboard, readOffers),
    handleCommand(sellFreePlaces, sellFree),
  ],
  actions: [
    handleAction(sellKeptPlaces, recordQueuedSale),
    handleAction(handBackKeep, (tx, { caller, payload }) => handBack(tx, caller.userId, payload.keepId)),
  ],
  chores: [{ name: "keep places on a line's new voyages", every: 10 * SECOND, run: (app) => applyLineKeeps(app) }],
};
