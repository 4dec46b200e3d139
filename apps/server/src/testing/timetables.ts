import { cancelVoyage, changeVoyage, type VoyageChange } from '@river-ferry/contract/office/disruptions';
import {
  getOfficeVoyage,
  listOfficeVoyages,
  type OfficeVoyage,
  setPlacesOnSale,
  setVoyageTariff,
  type VoyageRow,
} from '@river-ferry/contract/office/voyages';
import type { World } from './open-world.ts';
import type { TestPerson } from './people.ts';

/** What an operator sees of the carrier's voyages and does to single ones. */
export interface VoyageDesk {
  list(): Promise<VoyageRow[]>;
  /** `05T08:00`, by the day of the month. */
  departures(): Promise<string[]>;
  leaving(departure: string): Promise<OfficeVoyage>;
  open(id: string): Promise<OfficeVoyage>;
  change(id: string, change: VoyageChange, reason?: string): Promise<unknown>;
  cancel(id: string): Promise<unknown>;
  setAdultFare(id: string, adult: number): Promise<unknown>;
  block(id: string, placeId: string, from: number, to: number): Promise<unknown>;
}

const departureOf = ({ stops, status }: VoyageRow): string =>
  `${stops[0]?.departAt.slice(8, 16)}${status === 'cancelled' ? ' cancelled' : ''}`;

export function voyageDesk(world: World, { api }: Pick<TestPerson, 'api'>): VoyageDesk {
  const command = <Body>(body: Body): Body & { clientId: string } => ({ ...body, clientId: world.random.uuid() });
  const desk: VoyageDesk = {
    list: async () => (await api(listOfficeVoyages, { query: { from: '2027-01-01', limit: 200 } })).items,
    departures: async () => (await desk.list()).map(departureOf),
    leaving: async (departure) =>
      desk.open(String((await desk.list()).find((row) => departureOf(row) === departure)?.id)),
    open: (id) => api(getOfficeVoyage, { params: { id } }),
    change: (id, change, reason) => api(changeVoyage, { params: { id }, body: command({ change, reason }) }),
    cancel: (id) => api(cancelVoyage, { params: { id }, body: command({ reason: 'Regatta' }) }),
    async setAdultFare(id, adult) {
      const { fares, returnRule } = await desk.open(id);
      const body = { returnRule, fares: fares.map((fare) => ({ ...fare, adult })) };
      return api(setVoyageTariff, { params: { id }, body });
    },
    block: (id, placeId, from, to) =>
      api(setPlacesOnSale, { params: { id }, body: command({ placeIds: [placeId], from, to, onSale: false }) }),
  };
  return desk;
}
