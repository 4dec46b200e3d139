import type { Order } from '@river-ferry/contract/taxi';
import type { ReactElement } from 'react';
import { Banner, Screen } from '../../ui/index.ts';
import { OrderChatButton } from '../chat/index.ts';
import { Bill } from './bill.tsx';
import { useTexts } from './texts.ts';

/** An order in a status that only a newer version of the app knows. */
export function PlainView({ order }: { order: Order }): ReactElement {
  const t = useTexts();
  return (
    <Screen title={t('title')}>
      <Banner title={t('unknownStatus')} />
      <Bill order={order} />
      {order.captain && <OrderChatButton order={order} />}
    </Screen>
  );
}
