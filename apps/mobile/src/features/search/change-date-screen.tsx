import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import type { VoyageSummary } from '@river-ferry/contract/trips';
import { partyOf } from '@river-ferry/domain/fares';
import { shownName } from '@river-ferry/domain/names';
import { wallClock } from '@river-ferry/domain/time';
import { Redirect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { bookingsResource, useResource, useRow } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Card, Checkbox, Column, Divider, Text } from '../../ui/index.ts';
import { holdOn, useOwnHolds, useStartExchange } from '../checkout/index.ts';
import { BookingNotHere, TripSummary, useExchangeQuote, useLeftAlone, useTicketWords } from '../ticket/index.ts';
import { changingParty } from './changing-party.ts';
import { SearchResults, useSearchForm } from './search-results.tsx';
import { useTexts } from './texts.ts';
import { useVoyages } from './use-voyages.ts';
import { VoyageCard } from './voyage-card.tsx';

function ChangeDate({ booking, standing }: { booking: Booking; standing: Ticket[] }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const words = useTicketWords();
  const { from, to } = booking.trip;
  const [stayingIds, setStayingIds] = useState<string[]>([]);
  const picked = standing.filter(({ id }) => !stayingIds.includes(id));
  // The last ticket that was picked may have been returned meanwhile.
  const moving = picked.length > 0 ? picked : standing;
  const { refund, refundPct, obstacle } = useExchangeQuote(moving);
  const leftAlone = useLeftAlone(booking, moving);
  const piers = { from: String(from.pierId), to: String(to.pierId) };
  const form = useSearchForm({ ...piers, date: wallClock(from.departAt).date });
  const found = useVoyages(form, partyOf(moving));
  const holds = useOwnHolds();
  const startExchange = useStartExchange();

  function toggle(ticket: Ticket): void {
    const staying = standing.filter((each) => moving.includes(each) === (each === ticket));
    if (staying.length < standing.length) setStayingIds(staying.map(({ id }) => id));
  }

  function renderVoyage(voyage: VoyageSummary): ReactElement {
    return (
      <VoyageCard
        voyage={voyage}
        from={format.name(from)}
        to={format.name(to)}
        people={moving.length}
        ownPlaces={holdOn(voyage.id, holds)?.placeIds.length ?? 0}
        isBooked={voyage.id === booking.voyageId}
        onOpen={() => startExchange({ voyageId: voyage.id, ...piers, fromStop: voyage.fromStop }, booking.id, moving)}
      />
    );
  }

  const header = (
    <Card>
      <TripSummary trip={booking.trip} />
      <Divider />
      {standing.length > 1 && (
        <Column role="group" aria-label={t('whoChanges')} gap="sm">
          <Text variant="label">{t('whoChanges')}</Text>
          {standing.map((ticket) => (
            <Checkbox
              key={ticket.id}
              label={shownName(ticket) ?? ''}
              hint={words.placeOf(ticket)}
              value={moving.includes(ticket)}
              onChange={() => toggle(ticket)}
            />
          ))}
        </Column>
      )}
      <Text role="status" variant="small" color={obstacle || leftAlone ? 'warn' : 'quiet'}>
        {obstacle ? words.obstacle(obstacle) : (leftAlone ?? t('oldRefund', { refund, percent: refundPct }))}
      </Text>
    </Card>
  );
  return <SearchResults title={t('changeTitle')} form={form} {...found} render={renderVoyage} header={header} />;
}

/** Other voyages between a booking's piers, for all of its travellers or some. */
export function ChangeDateScreen(): ReactElement | null {
  const t = useTexts();
  const isFocused = useIsFocused();
  const { id } = useLocalSearchParams<{ id: string }>();
  const row = useRow(bookingsResource, id);
  const { data: all } = useResource(bookingsResource);
  if (!row.data) return <BookingNotHere title={t('changeTitle')} row={row} />;
  const standing = changingParty(row.data, all);
  if (standing.length > 0 && row.data.kind === 'voyage') return <ChangeDate booking={row.data} standing={standing} />;
  // Paying returns the old tickets while this screen still lies under the payment.
  return isFocused ? <Redirect href={`/booking/${id}`} /> : null;
}
