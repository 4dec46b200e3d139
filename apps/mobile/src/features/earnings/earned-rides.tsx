import { type EarnedRide, listEarnedRides, type PeriodTotal } from '@river-ferry/contract/earnings';
import type { Period } from '@river-ferry/domain/earnings';
import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useApi } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Badge, Card, CardList, ErrorState, LoadingState, Row, space, Text, usePullToRefresh } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const TONES = { online: 'good', direct: 'info', unpaid: 'warn', waived: 'neutral' } as const;

function RideCard({ ride }: { ride: EarnedRide }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const settlement = ride.settlement ?? 'unpaid';
  const isOrder = ride.kind === 'taxi' || ride.partOf !== null;
  return (
    <Card style={{ gap: space.xs }} onPress={isOrder ? () => router.push(`/order/${ride.id}`) : undefined}>
      <Row justify="space-between" align="flex-start" gap="md">
        <Text variant="strong">{`${format.name(ride.from)} — ${format.name(ride.to)}`}</Text>
        <Text variant="heading" tabular style={{ flexShrink: 0 }}>
          {format.money(ride.net)}
        </Text>
      </Row>
      <Text variant="small" color="quiet">
        {[format.dateTime(ride.finishedAt), t(ride.kind), t('passengers', { count: ride.passengers })].join(' · ')}
      </Text>
      <Row wrap justify="space-between">
        <Badge tone={TONES[settlement]} label={t(settlement)} />
        {ride.commission > 0 && (
          <Text variant="small" color="quiet">
            {t('lessCommission', { gross: ride.gross, commission: ride.commission })}
          </Text>
        )}
      </Row>
    </Card>
  );
}

interface EarnedRidesProps {
  period: Period;
  /** Left out until the totals are known. */
  total?: PeriodTotal;
  header: ReactElement;
  onRefresh(): Promise<void>;
}

/** The rides behind a total, fetched a page at a time as the list scrolls. */
export function EarnedRides({ period, total, header, onRefresh }: EarnedRidesProps): ReactElement {
  const t = useTexts();
  const api = useApi();
  const pull = usePullToRefresh(onRefresh);
  const pages = useInfiniteQuery({
    // With the whole total in the key, a new ride or a payment fetches the list again.
    queryKey: ['earned-rides', period, total?.start, total],
    queryFn: total?.rides
      ? ({ pageParam }) => api(listEarnedRides, { query: { period, date: total.start, cursor: pageParam } })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    staleTime: Infinity,
    // The period's rides stay on screen meanwhile, and with no signal.
    placeholderData: (previous, query) =>
      query?.queryKey[1] === period && query.queryKey[2] === total?.start ? previous : undefined,
  });
  const rides = useMemo(() => pages.data?.pages.flatMap(({ items }) => items) ?? [], [pages.data]);
  const fetchMore = (): void => void (pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false }));

  function footer(): ReactElement | null {
    if (!total) return null;
    if (total.rides === 0 || pages.isPaused) {
      return <Text color="quiet">{t(total.rides === 0 ? 'noRides' : 'ridesOffline')}</Text>;
    }
    if (pages.isFetching) return <LoadingState cards={1} />;
    return pages.error && <ErrorState error={pages.error} onRetry={pages.data ? fetchMore : pages.refetch} />;
  }

  return (
    <CardList
      {...pull}
      data={rides}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RideCard ride={item} />}
      onEndReached={fetchMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListFooterComponent={footer()}
      ListFooterComponentStyle={rides.length > 0 ? { marginTop: space.md } : undefined}
    />
  );
}
