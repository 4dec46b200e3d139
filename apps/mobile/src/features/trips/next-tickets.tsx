import { SECOND } from '@river-ferry/domain/time';
import type { ReactElement } from 'react';
import { bookingsResource, useNow, useResource } from '../../data/index.ts';
import { Section } from '../../ui/index.ts';
import { BookingCard } from './booking-card.tsx';
import { standingsOf } from './standing.ts';
import { useTexts } from './texts.ts';

/** The nearest ticket, along with whatever can't wait: a hold to pay for or one that ended, a cancelled trip. */
export function NextTickets(): ReactElement | null {
  const t = useTexts();
  const now = useNow(5 * SECOND);
  const upcoming = standingsOf(useResource(bookingsResource).data, now).filter(({ isUpcoming }) => isUpcoming);
  const nearest = upcoming.find(({ phase }) => phase === 'booked');
  const holds = upcoming.filter(({ phase }) => phase === 'held' || phase === 'ended');
  const others = upcoming.filter((next) => next === nearest || next.phase === 'aboard' || next.phase === 'cancelled');
  const shown = [...holds, ...others];
  if (shown.length === 0) return null;
  return (
    <Section title={t('next')}>
      {shown.map((standing) => (
        <BookingCard key={standing.booking.id} standing={standing} now={now} />
      ))}
    </Section>
  );
}
