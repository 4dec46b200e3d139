import type { Booking } from '@river-ferry/contract/bookings';
import { cabinOf } from '@river-ferry/domain/layout';
import { daysBetween, type Instant, MINUTE, SECOND, wallClock } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import Ship from 'lucide-react-native/icons/ship';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useCountdown } from '../../data/index.ts';
import { inZoneOf, useFormat } from '../../i18n/index.ts';
import { Badge, Card, Entry, Icon, Perforation, Row, Text } from '../../ui/index.ts';
import { LegLine, useTicketWords } from '../ticket/index.ts';
import { amountOf, isChanged, type Standing } from './standing.ts';
import { useTexts } from './texts.ts';

function HoldBadge({ heldUntil }: { heldUntil: string }): ReactElement {
  const t = useTexts();
  const time = useFormat().countdown(useCountdown(Date.parse(heldUntil)) * SECOND);
  return <Badge tone="warn" icon={Timer} label={t('payWithin', { time })} />;
}

function StatusBadge({ booking, phase }: Standing): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { delayMin, departedAt } = booking.trip.from;
  if (phase === 'held') return <HoldBadge heldUntil={booking.heldUntil} />;
  if (phase === 'ended') return <Badge tone="bad" icon={TimerOff} label={t(booking.exchange ? 'notChanged' : phase)} />;
  if (phase === 'cancelled') return <Badge tone="bad" label={t(phase)} />;
  if (phase === 'aboard') return <Badge tone="info" label={t(phase)} />;
  if (phase !== 'booked') return <Badge label={t(phase)} />;
  if (delayMin !== 0 && departedAt === null) {
    const time = format.duration(Math.abs(delayMin) * MINUTE);
    return <Badge tone="warn" label={t(delayMin > 0 ? 'delayedBy' : 'earlierBy', { time })} />;
  }
  const partly = isChanged(booking) ? 'partlyChanged' : 'partlyReturned';
  return <Badge tone="good" label={t(booking.status === 'partly_refunded' ? partly : 'paid')} />;
}

function useDayLabel(departAt: string, now: Instant): string {
  const t = useTexts();
  const format = useFormat();
  const { date } = wallClock(departAt);
  const today = wallClock(inZoneOf(departAt, now)).date;
  const nearDay = (['today', 'tomorrow'] as const)[daysBetween(today, date)];
  if (nearDay) return `${t(nearDay)}, ${format.date(date, 'dayMonth')}`;
  return format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full');
}

function usePartyLabel({ kind, tickets, lines }: Booking): string {
  const t = useTexts();
  const words = useTicketWords();
  const kept = tickets.filter((ticket) => ticket.status !== 'refunded');
  const party = kept.length > 0 ? kept : lines;
  const places = kind === 'voyage' ? party.flatMap(({ placeId }) => placeId ?? []) : [];
  const [first] = places;
  if (first && party.length === 1) return words.place(first);
  const fitsOneLine = places.length > 1 && places.length <= 3 && !places.some(cabinOf);
  return fitsOneLine ? t('seats', { places }) : t('tickets', { count: party.length });
}

export function BookingCard({ standing, now }: { standing: Standing; now: Instant }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { booking, phase, isUpcoming } = standing;
  const { from, vesselName } = booking.trip;
  const day = useDayLabel(from.departAt, now);
  const party = usePartyLabel(booking);
  const { amount, isRefund } = amountOf(booking);
  const isShared = booking.kind === 'shared';
  return (
    <Card onPress={() => router.push(`/booking/${booking.id}${booking.tickets.length === 0 ? '/pay' : ''}`)}>
      <Row justify="space-between" wrap>
        <Text variant="label">{day}</Text>
        <StatusBadge {...standing} />
      </Row>
      <LegLine leg={booking.trip} muted={!isUpcoming || phase === 'cancelled' || phase === 'ended'} />
      <Perforation />
      <Entry
        lead={<Icon icon={isShared ? Users : Ship} color="quiet" size={20} />}
        aside={
          <Text
            variant={isRefund ? 'label' : 'heading'}
            color={isRefund || phase === 'ended' ? 'quiet' : undefined}
            tabular
          >
            {isRefund ? t('refund', { amount }) : format.money(amount)}
          </Text>
        }
      >
        <Text variant="label">{party}</Text>
        <Text variant="small" color="quiet">
          {isShared ? `${t('sharedRide')} · ${vesselName}` : vesselName}
        </Text>
      </Entry>
    </Card>
  );
}
