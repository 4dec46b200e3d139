import { Day } from '@river-ferry/contract/fields';
import type { CalendarDate } from '@river-ferry/domain/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { piersResource, useIsOnline, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import {
  CardList,
  Column,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  space,
  usePullToRefresh,
} from '../../ui/index.ts';
import { DayStrip } from './day-strip.tsx';
import { useTodayAt } from './days.ts';
import { RecentRoutes } from './recent-routes.tsx';
import { type PierRoute, RouteFields } from './route-fields.tsx';
import { useTexts } from './texts.ts';

export interface SearchForm extends PierRoute {
  today: CalendarDate;
  date: CalendarDate;
  setRoute(route: PierRoute): void;
  setDay(day: CalendarDate): void;
}

type FilledIn = { from?: string; to?: string; date?: string };

/** Two piers and a day. A link may fill them in, unless `given` does. */
export function useSearchForm(given?: FilledIn): SearchForm {
  const params = useLocalSearchParams<FilledIn>();
  const link = given ?? params;
  const { data: piers } = useResource(piersResource);
  const [picked, setRoute] = useState<Record<keyof PierRoute, { id?: string; name?: string } | undefined>>({
    from: { id: link.from },
    to: { id: link.to },
  });
  const [wantedDay, setDay] = useState(Day.safeParse(link.date).data);
  // A pier picked from the bundled list may have another id once the server's list arrives.
  const [from, to] = [picked.from, picked.to].map(
    (pier) => piers.find(({ id }) => id === pier?.id) ?? piers.find(({ name }) => name === pier?.name),
  );
  const today = useTodayAt(from ?? piers[0]);
  return { from, to, today, date: wantedDay && wantedDay > today ? wantedDay : today, setRoute, setDay };
}

function NoTrips({ nextDate, form }: { nextDate: CalendarDate | null; form: SearchForm }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  if (!nextDate) return <EmptyState icon={CalendarX} title={t('noTrips')} message={t('noLaterTrips')} />;
  return (
    <EmptyState
      icon={CalendarX}
      title={t('noTrips')}
      message={t('nextTrips', { day: format.date(nextDate, 'long') })}
      action={{ label: t('showDay', { day: format.date(nextDate, 'dayMonth') }), onPress: () => form.setDay(nextDate) }}
    />
  );
}

export interface SearchResultsProps<Trip> {
  title: string;
  form: SearchForm;
  results: UseQueryResult<{ items: Trip[]; nextDate: CalendarDate | null }>;
  refresh(): Promise<unknown>;
  keyOf(trip: Trip): string;
  render(trip: Trip): ReactElement | null;
  prices?: ComponentProps<typeof DayStrip>['prices'];
  destinations?: readonly string[];
  /** More `SearchField`s under the piers. */
  children?: ReactNode;
  /** Stands in place of the fields, where the piers are fixed. */
  header?: ReactNode;
}

/** A search for trips of either kind: its form, and under it what was found or why nothing was. */
export function SearchResults<Trip>(props: SearchResultsProps<Trip>): ReactElement {
  const { title, form, results, refresh, keyOf, render, prices, destinations, children, header } = props;
  const { from, to } = form;
  const t = useTexts();
  const isOnline = useIsOnline();
  const pull = usePullToRefresh(async () => from && to && isOnline && refresh());

  function whyEmpty(): ReactElement {
    if (!from || !to) return <RecentRoutes onPick={form.setRoute} />;
    if (!isOnline) return <EmptyState icon={WifiOff} title={t('offlineTitle')} message={t('offlineMessage')} />;
    if (results.isError) return <ErrorState error={results.error} onRetry={results.refetch} />;
    return results.data ? <NoTrips nextDate={results.data.nextDate} form={form} /> : <LoadingState />;
  }

  return (
    <Screen title={title} scroll={false}>
      <CardList
        data={results.data?.items ?? []}
        keyExtractor={keyOf}
        renderItem={({ item }) => render(item)}
        ListEmptyComponent={whyEmpty()}
        ListHeaderComponent={
          <Column style={{ paddingBottom: space.lg }}>
            {header ?? (
              <RouteFields route={{ from, to }} onChange={form.setRoute} destinations={destinations}>
                {children}
              </RouteFields>
            )}
            <DayStrip today={form.today} value={form.date} onChange={form.setDay} prices={prices} />
          </Column>
        }
        {...pull}
      />
    </Screen>
  );
}
