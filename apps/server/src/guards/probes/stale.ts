import { holdPlaces } from '@river-ferry/contract/bookings';
import { getCaptain, saveCaptain } from '@river-ferry/contract/captains';
import { holdExchange } from '@river-ferry/contract/exchanges';
import { findAccounts, giveNumber } from '@river-ferry/contract/office/accounts';
import * as captains from '@river-ferry/contract/office/captains';
import { getOwnTerms, saveOwnTerms } from '@river-ferry/contract/office/carrier-terms';
import { getCarrier, saveCarrier, saveStaff } from '@river-ferry/contract/office/carriers';
import { cancelVoyage, changeVoyage, previewVoyageChange } from '@river-ferry/contract/office/disruptions';
import { importTimetable } from '@river-ferry/contract/office/imports';
import * as keeps from '@river-ferry/contract/office/keeps';
import { getLine, previewLine, saveLine } from '@river-ferry/contract/office/lines';
import { listOfficeNews, saveNews } from '@river-ferry/contract/office/news';
import { getOfficeBooking, refundOutsideRule } from '@river-ferry/contract/office/passengers';
import { addPayout, getPayee } from '@river-ferry/contract/office/payouts';
import { savePier } from '@river-ferry/contract/office/piers';
import { getServiceSettings, saveServiceSettings } from '@river-ferry/contract/office/settings';
import { correctInOffice, getOfficeTicketHolder } from '@river-ferry/contract/office/travellers';
import { getVessel, previewVessel, saveVessel } from '@river-ferry/contract/office/vessels';
import * as voyages from '@river-ferry/contract/office/voyages';
import { listPiers } from '@river-ferry/contract/piers';
import type { Action, ReplyOf, Route } from '@river-ferry/contract/route';
import { cancelRide } from '@river-ferry/contract/shared-rides';
import { cancelOrder, getOrder, markPaidDirectly, setRideStatus } from '@river-ferry/contract/taxi';
import { correctTicketHolder, getTicketHolder } from '@river-ferry/contract/travellers';
import { act, buy, pay } from '../../testing/steps.ts';
import type { Parts } from '../probe.ts';
import { first, type Scene } from '../scene.ts';

/** Calls a route as the request's sender, with the request's own parts where none are given. */
export type Ask = <R extends Route>(route: R, parts?: Parts) => Promise<ReplyOf<R>>;
type Step<Result = unknown> = (ask: Ask, scene: Scene, request: Parts) => Promise<Result>;

/** How a screen comes to show something, and what makes that stale. */
interface Sight {
  see: Step;
  /** By default the same request, from a second tab. */
  meanwhile?: Step;
}

/** Starts from the target's first access probe. One that only declares a `field` which that probe sends needs none. */
export interface StaleProbe {
  target: Route | Action;
  /** Gives what to change in the request's body. */
  adjust?: Step<object>;
  version?: Sight;
  figures?: Sight;
}

const read = (route: Route): Sight => ({ see: (ask) => ask(route) });
const among = (list: typeof listPiers | typeof listOfficeNews): Sight => ({
  see: async (ask, _, { params }) => (await ask(list, { query: {} })).items.find(({ id }) => id === params?.id),
});

const sale: Step = (_, { world, people, voyage }) => buy(world, people.stranger, voyage, { placeIds: ['2A'] });

const lineSaved: Step = (ask, { line }) => ask(saveLine, { body: { ...line.input, name: 'Renamed' } });
const lineVoyageCancelled: Step = async (ask, { line, command }) => {
  const { items } = await ask(voyages.listOfficeVoyages, { query: { lineId: line.id } });
  await ask(cancelVoyage, { params: { id: first(items).id }, body: command() });
};

export const STALE_PROBES: StaleProbe[] = [
  { target: saveServiceSettings, adjust: async () => ({ commissionPct: 15 }), version: read(getServiceSettings) },
  { target: saveOwnTerms, version: read(getOwnTerms) },
  { target: saveCarrier, version: read(getCarrier) },
  {
    target: saveStaff,
    adjust: async (_, { people }) => ({ phone: people.cashier.phone }),
    version: { see: async (ask) => (await ask(getCarrier)).members.find(({ role }) => role === 'cashier') },
  },
  {
    target: giveNumber,
    version: {
      see: async (ask, { people }) =>
        first((await ask(findAccounts, { body: { text: people.passenger.email } })).items),
    },
  },
  {
    target: saveCaptain,
    adjust: async () => ({ boatName: 'Renamed' }),
    version: { see: async (ask) => (await ask(getCaptain)).captain },
  },
  { target: savePier, version: among(listPiers) },
  {
    target: saveNews,
    adjust: (ask) => ask(saveNews).then(() => ({ title: 'Edited' })),
    version: among(listOfficeNews),
  },
  { target: captains.barCaptain, version: read(captains.getOfficeCaptain) },
  {
    target: captains.decideDispute,
    version: {
      see: async (ask) => first((await ask(captains.listDisputes, { query: {} })).items),
      meanwhile: (_, { world, people, orderId }) => act(world, people.captain, markPaidDirectly, { orderId }),
    },
  },
  { target: addPayout, version: read(getPayee) },
  { target: refundOutsideRule, version: read(getOfficeBooking) },
  { target: correctInOffice, version: read(getOfficeTicketHolder) },
  { target: correctTicketHolder, version: read(getTicketHolder) },
  { target: keeps.keepOnVoyage, version: read(keeps.listVoyageKeeps) },
  { target: keeps.keepOnLine, version: read(keeps.listLineKeeps) },

  { target: previewLine, version: { ...read(getLine), meanwhile: lineSaved } },
  {
    target: saveLine,
    adjust: async (_, { line }) => ({ fares: line.input.fares.map((fare) => ({ ...fare, adult: 60_000 })) }),
    version: read(getLine),
    figures: { ...read(previewLine), meanwhile: lineVoyageCancelled },
  },
  { target: previewVessel, version: { ...read(getVessel), meanwhile: (ask) => ask(saveVessel) } },
  {
    target: saveVessel,
    version: read(getVessel),
    figures: {
      ...read(previewVessel),
      meanwhile: (ask, { voyage, command }) => ask(cancelVoyage, { params: { id: voyage.id }, body: command() }),
    },
  },
  { target: voyages.setVoyageTariff, version: read(voyages.getOfficeVoyage) },
  {
    target: voyages.setPlacesOnSale,
    version: {
      ...read(voyages.getOfficeVoyage),
      meanwhile: (ask, { command, spareVesselId: vesselId }) =>
        ask(changeVoyage, { body: command({ change: { kind: 'swap', vesselId } }) }),
    },
  },
  {
    target: changeVoyage,
    version: read(voyages.getOfficeVoyage),
    figures: { ...read(previewVoyageChange), meanwhile: sale },
  },
  {
    target: cancelVoyage,
    figures: { see: (ask) => ask(previewVoyageChange, { body: { change: { kind: 'cancel' } } }), meanwhile: sale },
  },
  {
    target: importTimetable,
    figures: { see: (ask, _, { query }) => ask(importTimetable, { query: { ...query, dryRun: true } }) },
  },

  { target: holdPlaces, adjust: async () => ({ total: 165_000 }) },
  { target: holdExchange, adjust: async () => ({ total: 165_000 }) },
  {
    target: cancelRide,
    async adjust(_, { world, people: { passenger }, sharedRide, command }) {
      const held = await passenger.api(holdPlaces, { body: command({ sharedRideId: sharedRide.id, seats: 2 }) });
      await pay(world, passenger, held);
      return { paidSeats: 2 };
    },
  },
  {
    target: cancelOrder,
    async adjust(ask, { world, people }, { body }) {
      const { orderId } = cancelOrder.payload.parse(body);
      await act(world, people.captain, setRideStatus, { orderId, status: 'arriving' });
      return { fee: (await ask(getOrder, { params: { id: orderId } })).cancelFee };
    },
  },
];
