import type { Order } from '@river-ferry/contract/taxi';
import { chargeOf, isChatOpen } from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { ListGroup, ListRow, Section } from '../../ui/index.ts';
import { routeName } from '../map/index.ts';
import { rideTitleKey } from './ride-title.ts';
import { useTexts } from './texts.ts';

/** For as long as their chat is open, since a passenger may have left a bag aboard, or their fare is unpaid. */
export function RecentRides({ orders, now }: { orders: readonly Order[]; now: Instant }): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  const recent = orders.filter(
    ({ status, due, endedAt, endReceivedAt }) =>
      endedAt &&
      ((status === 'finished' && due > 0) ||
        isChatOpen({ acceptedAt: 0, endReceivedAt: Date.parse(endReceivedAt ?? endedAt) }, now)),
  );
  if (recent.length === 0) return null;
  return (
    <Section title={t('recent')}>
      <ListGroup>
        {recent.map((order) => (
          <ListRow
            key={order.id}
            title={routeName(order, format)}
            subtitle={`${format.dateTime(order.createdAt)} · ${t(rideTitleKey(order))}`}
            value={format.money(chargeOf(order))}
            onPress={() => router.push(`/order/${order.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
