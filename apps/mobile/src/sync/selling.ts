import {
  handBackKeep,
  type KeptSale,
  type PierTraveller,
  type Stock,
  type TripStock,
} from '@river-ferry/contract/pier-sales';
import { fareFor } from '@river-ferry/domain/fares';
import { keptFor, type PierTender, seatInKept } from '@river-ferry/domain/pier-sales';
import type { Leg } from '@river-ferry/domain/trip';
import { z } from 'zod';
import type { Account } from './account.ts';
import type { Collection } from './collection.ts';
import type { Phone } from './phone.ts';
import type { Cancel } from './ports.ts';
import { stockResource } from './resources/stock.ts';
import { defineSetting } from './settings.ts';

export const phoneIdSetting = defineSetting({
  name: 'phone-id',
  schema: z.string().nullable(),
  initial: null,
  scope: 'device',
});

/** The id is on disk before the server hears of it, or a crash could strand places on a phone that no longer exists. */
export async function openStock(phone: Phone, account: Account): Promise<Collection<Stock | null, Stock, string>> {
  const phoneId = phone.settings.get(phoneIdSetting) ?? phone.ports.newId();
  await phone.settings.set(phoneIdSetting, phoneId);
  return account.open(stockResource, phoneId);
}

/** Collects kept places, and hands back those that the carrier recalls. That word queues behind this phone's sales. */
export function keepStock(phone: Phone, account: Account): Cancel {
  const { onError } = phone.ports;
  const handedBack = new Set<string>();
  let cancels: Cancel[] | null = [];
  openStock(phone, account).then((stock) => {
    function handBack(): void {
      for (const keepId of stock.view().data?.recalled.filter((id) => !handedBack.has(id)) ?? []) {
        handedBack.add(keepId);
        account.outbox.enqueue(handBackKeep, { keepId }).catch(onError);
      }
    }
    cancels?.push(stock.changed.listen(handBack), stock.hold());
  }, onError);
  return () => {
    for (const cancel of cancels ?? []) cancel();
    cancels = null;
  };
}

export interface SaleWish extends Leg {
  tender: PierTender;
  travellers: readonly PierTraveller[];
  hasAdultElsewhere?: boolean;
}

/**
 * A sale of kept places at the downloaded fare, ready to queue. Null when too few of them cover the leg. A lap child
 * uses one up too: with no network, that is the only room on the vessel that this phone can be sure of.
 */
export function keptSale(stock: TripStock, wish: SaleWish, newCode: () => string): KeptSale | null {
  const { travellers, hasAdultElsewhere: _, ...terms } = wish;
  const prices = fareFor(stock.fares, terms);
  const kept = keptFor(stock.places, terms);
  const lapChildren = travellers.filter(({ lapChild }) => lapChild).length;
  if (!prices || kept.length < travellers.length + lapChildren) return null;
  const { places } = seatInKept(
    kept,
    travellers.map(({ fareType }) => fareType),
  );
  const spare = kept.filter(({ placeId }) => !places.some((place) => place.placeId === placeId));
  const tickets = places.flatMap(({ placeId, supplement }, index) => {
    const traveller = travellers[index];
    if (!traveller) return [];
    const { fareType, fullName, document, lapChild } = traveller;
    const person = {
      fullName,
      document,
      code: newCode(),
      lapChild: lapChild && { ...lapChild, code: newCode(), roomOf: String(spare.pop()?.placeId) },
    };
    return [{ ...person, fareType, placeId, fare: prices[fareType] + supplement }];
  });
  return { ...terms, tripId: stock.tripId, tickets };
}
