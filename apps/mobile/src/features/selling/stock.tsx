import type { CrewTrip } from '@river-ferry/contract/boarding';
import type { Stock, TripStock } from '@river-ferry/contract/pier-sales';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { useAccount, usePhone } from '../../data/index.ts';
import { keepStock, openStock } from '../../sync/selling.ts';
import { ListRow } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

/** Collects and hands back kept places, whatever the screen. */
export function StockKeeper(): null {
  const phone = usePhone();
  const account = useAccount();
  useEffect(() => keepStock(phone, account), [phone, account]);
  return null;
}

const neverChanges = (): (() => void) => () => undefined;

export function useStock({ id, version }: CrewTrip): { stock: Stock | null; kept: TripStock | undefined } {
  const phone = usePhone();
  const account = useAccount();
  const [saved, setSaved] = useState<Awaited<ReturnType<typeof openStock>>>();
  useEffect(() => void openStock(phone, account).then(setSaved, phone.ports.onError), [phone, account]);
  // A change to the trip may be one of fares or of vessel.
  useEffect(() => saved?.invalidate(), [saved, version]);
  const stock = useSyncExternalStore(saved?.changed.listen ?? neverChanges, () => saved?.view().data ?? null);
  return { stock, kept: stock?.trips.find(({ tripId }) => tripId === id) };
}

export function SellRow({ trip }: { trip: CrewTrip }): ReactElement {
  const t = useTexts();
  const { stock, kept } = useStock(trip);
  const count = new Set(kept?.places.map(({ placeId }) => placeId)).size;
  const facts = [count > 0 ? t('keptCount', { count }) : t('needsNetwork'), stock?.cash && t('cashShort', stock)];
  return (
    <ListRow
      icon={Banknote}
      title={t('title')}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => router.push(`/trip/${trip.id}/sell`)}
    />
  );
}
