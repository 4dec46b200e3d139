import type { PassengerList } from '@river-ferry/contract/boarding';
import { isRefusal } from '@river-ferry/contract/refusal';
import { topic } from '@river-ferry/contract/topics';
import { headcountAt } from '@river-ferry/domain/boarding';
import { type Instant, SECOND } from '@river-ferry/domain/time';
import { useLocalSearchParams } from 'expo-router';
import ListX from 'lucide-react-native/icons/list-x';
import { type ReactElement, useEffect } from 'react';
import { useAccount, useIsOnline, useNow, usePhone, useResource, useSession } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { downloadLists } from '../../sync/list-downloads.ts';
import { passengerListResource } from '../../sync/resources/passenger-list.ts';
import { EmptyState, SavedDataState, Screen } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

export interface ListProps {
  list: PassengerList;
  updatedAt: Instant | null;
  refresh(): Promise<void>;
}

/** Shows a screen for the trip that the route names, or says why its list isn't there. */
export function WithPassengerList({ screen: Shown }: { screen: (props: ListProps) => ReactElement }): ReactElement {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const saved = useResource(passengerListResource, id);
  if (saved.data) return <Shown key={id} list={saved.data} updatedAt={saved.updatedAt} refresh={saved.refresh} />;
  const gone = <EmptyState icon={ListX} tone="neutral" title={t('listGone')} message={t('listGoneMessage')} />;
  return (
    <Screen title={t('title')}>
      {isRefusal(saved.error, 'not_found') ? gone : <SavedDataState of={saved}>{gone}</SavedDataState>}
    </Screen>
  );
}

/** Saves the coming trips' lists, whatever the screen. */
export function ListDownloads(): null {
  const phone = usePhone();
  const account = useAccount();
  useEffect(() => downloadLists(phone, account), [phone, account]);
  return null;
}

export function useAboardText({ tickets }: PassengerList, stop: number): string {
  const { aboard, expected } = headcountAt(tickets, stop);
  return useTexts()('aboard', { aboard, expected });
}

/** How far the list can be trusted, and what the server has yet to hear. */
export function useListStatus({ list, updatedAt }: ListProps): string {
  const t = useTexts();
  const format = useFormat();
  const now = useNow(5 * SECOND);
  const { realtime } = useAccount();
  const { unsentCount } = useSession();
  const isLive = useIsOnline() && realtime.isLive(topic('trip_crew', list.trip.id));
  const age = isLive ? t('listLive') : t('listAge', { age: format.age(now - (updatedAt ?? now)) });
  return unsentCount > 0 ? `${age} · ${t('unsent', { count: unsentCount })}` : age;
}
