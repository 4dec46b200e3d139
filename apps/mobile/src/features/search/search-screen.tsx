import { Day, queryInt } from '@river-ferry/contract/fields';
import { listVoyageDays, searchVoyages, type VoyageSummary } from '@river-ferry/contract/trips';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { type Party, partySize } from '@river-ferry/domain/fares';
import { type CalendarDate, MINUTE, SECOND } from '@river-ferry/domain/time';
import { FlashList } from '@shopify/flash-list';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { piersResource, useApi, useIsOnline, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import {
  Column,
  EmptyState,
  ErrorState,
  ListGap,
  LoadingState,
  listContent,
  Screen,
  space,
  usePullToRefresh,
} from '../../ui/index.ts';
import { holdOn, useOwnHolds, useStartCheckout } from '../checkout/index.ts';
import { DayStrip } from './day-strip.tsx';
import { STRIP_DAYS, stripStart, useTodayAt } from './days.ts';
import { PartyField } from './party-field.tsx';
import { RecentRoutes, useRememberRoute } from './recent-routes.tsx';
import { type PierRoute, RouteFields } from './route-fields.tsx';
import { useTexts } from './texts.ts';
import { VoyageCard } from './voyage-card.tsx';

const Heads = queryInt(0, MAX_TRAVELLERS).default(0);

/** A link may fill in the form. Whatever in it makes no sense is left at its default. */
const LinkedParty = z
  .object({ adult: Heads, child: Heads, concession: Heads })
  .refine((party) => partySize(party) >= 1 && partySize(party) <= MAX_TRAVELLERS)
  .catch({ adult: 1, child: 0, concession: 0 });

function NoTrips({
  nextDate,
  onShow,
}: {
  nextDate: CalendarDate | null;
  onShow: (day: CalendarDate) => void;
}): ReactElement {
  const t = useTexts();
  const format = useFormat();
  if (!nextDate) return <EmptyState icon={CalendarX} title={t('noTrips')} message={t('noLaterTrips')} />;
  return (
    <EmptyState
      icon={CalendarX}
      title={t('noTrips')}
      message={t('nextTrips', { day: format.date(nextDate, 'long') })}
      action={{ label: t('showDay', { day: format.date(nextDate, 'dayMonth') }), onPress: () => onShow(nextDate) }}
    />
  );
}

export function SearchScreen(): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const api = useApi();
  const isOnline = useIsOnline();
  const link = useLocalSearchParams<{ from?: string; to?: string; date?: string }>();
  const { data: piers } = useResource(piersResource);
  const [picked, setRoute] = useState<Record<keyof PierRoute, { id?: string; name?: string } | undefined>>({
    from: { id: link.from },
    to: { id: link.to },
  });
  const [wantedDay, setDay] = useState(Day.safeParse(link.date).data);
  const [party, setParty] = useState<Party>(() => LinkedParty.parse(link));
  const holds = useOwnHolds();
  const startCheckout = useStartCheckout();
  const rememberRoute = useRememberRoute();

  // A pier picked from the bundled list may have another id once the server's list arrives.
  const [from, to] = [picked.from, picked.to].map(
    (pier) => piers.find(({ id }) => id === pier?.id) ?? piers.find(({ name }) => name === pier?.name),
  );
  const today = useTodayAt(from ?? piers[0]);
  const date = wantedDay && wantedDay > today ? wantedDay : today;
  const start = stripStart(today, date);
  const wanted = from && to && { from: from.id, to: to.id, ...party };
  // Behind another screen the search is left alone, and on coming back it is fetched again if it is stale.
  const subscribed = useIsFocused();
  const voyages = useQuery({
    queryKey: ['voyages', wanted, date],
    queryFn: wanted ? () => api(searchVoyages, { query: { ...wanted, date } }) : skipToken,
    staleTime: 10 * SECOND,
    subscribed,
  });
  const days = useQuery({
    queryKey: ['voyage-days', wanted, start],
    queryFn: wanted ? () => api(listVoyageDays, { query: { ...wanted, start, days: STRIP_DAYS } }) : skipToken,
    staleTime: 5 * MINUTE,
    subscribed,
  });
  const pull = usePullToRefresh(async () => wanted && isOnline && Promise.all([voyages.refetch(), days.refetch()]));

  function renderVoyage({ item }: { item: VoyageSummary }): ReactElement | null {
    if (!from || !to) return null;
    return (
      <VoyageCard
        voyage={item}
        from={format.name(from)}
        to={format.name(to)}
        people={partySize(party)}
        ownPlaces={holdOn(item.id, holds)?.placeIds.length ?? 0}
        onOpen={() => {
          rememberRoute(from.id, to.id);
          startCheckout({ voyageId: item.id, from: from.id, to: to.id, fromStop: item.fromStop }, party);
        }}
      />
    );
  }

  function whyEmpty(): ReactElement {
    if (!wanted) return <RecentRoutes onPick={setRoute} />;
    if (voyages.data) return <NoTrips nextDate={voyages.data.nextDate} onShow={setDay} />;
    if (!isOnline) return <EmptyState icon={WifiOff} title={t('offlineTitle')} message={t('offlineMessage')} />;
    return voyages.isError ? <ErrorState error={voyages.error} onRetry={voyages.refetch} /> : <LoadingState />;
  }

  return (
    <Screen title={t('title')} scroll={false}>
      <FlashList
        data={voyages.data?.items ?? []}
        keyExtractor={({ id, fromStop }) => `${id}:${fromStop}`}
        renderItem={renderVoyage}
        contentContainerStyle={listContent}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={whyEmpty()}
        ListHeaderComponent={
          <Column style={{ paddingBottom: space.lg }}>
            <RouteFields route={{ from, to }} onChange={setRoute}>
              <PartyField party={party} onChange={setParty} />
            </RouteFields>
            <DayStrip today={today} value={date} onChange={setDay} prices={days.data?.items} />
          </Column>
        }
        {...pull}
      />
    </Screen>
  );
}
