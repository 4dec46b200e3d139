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

/** For as long as their chat is open: a passenger may have left a bag aboard. */
export function RecentRides({ orders, now }: { orders: readonly Order[]; now: Instant }): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  const recent = orders.filter(
    ({ endedAt }) => endedAt && isChatOpen({ acceptedAt: 0, endedAt: Date.parse(endedAt) }, now),
  );
  if (recent.length === 0) return null;
  return (
    <Section title={t('recent')}>
      <ListGroup>
        {recent.map((order) => (
          <ListRow
            key={order.id}
            title={routeName(order, format)}
            subtitle={`${format.time(order.createdAt)} · ${t(rideTitleKey(order))}`}
            value={format.money(chargeOf(order))}
            onPress={() => router.push(`/order/${order.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
