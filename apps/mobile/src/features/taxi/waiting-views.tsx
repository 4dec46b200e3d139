import type { Order } from '@river-ferry/contract/taxi';
import { MINUTE } from '@river-ferry/domain/time';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement, ReactNode } from 'react';
import { useNow, useOutbox } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Banner, Button, showFailure } from '../../ui/index.ts';
import { MapScreen, routePins } from '../map/index.ts';
import { CancelButton } from './cancel-button.tsx';
import { useRouteWords } from './order-parts.tsx';
import { creationOf } from './standing.ts';
import { useTexts } from './texts.ts';
import { useOrderActions } from './use-orders.ts';

interface Props {
  order: Order;
}

function Frame({ order, ...sheet }: Props & { title: string; footer: ReactNode; children: ReactNode }): ReactElement {
  return <MapScreen {...sheet} subtitle={useRouteWords(order)} map={{ pins: routePins(order, useFormat()) }} />;
}

export function QueuedView({ order }: Props): ReactElement {
  const t = useTexts();
  return (
    <Frame order={order} title={t('queued')} footer={<CancelButton order={order} variant="secondary" />}>
      <Banner icon={CloudUpload} title={t('queuedNotice')} message={t('queuedMessage')} />
    </Frame>
  );
}

export function HeldView({ order }: Props): ReactElement {
  const t = useTexts();
  const age = useFormat().age(useNow(MINUTE) - Date.parse(order.createdAt));
  const { items, confirm, discard } = useOutbox();
  const clientId = creationOf(order.id, items)?.clientId ?? '';
  const footer = (
    <>
      <Button label={t('sendAnyway')} onPress={() => confirm(clientId).catch(showFailure)} />
      <Button label={t('discard')} variant="plain" compact onPress={() => discard(clientId).catch(showFailure)} />
    </>
  );
  return (
    <Frame order={order} title={t('held')} footer={footer}>
      <Banner tone="warn" title={t('heldNotice', { age })} message={t('heldMessage')} />
    </Frame>
  );
}

export function ExpiredView({ order }: Props): ReactElement {
  const t = useTexts();
  const { place, draft } = useOrderActions();
  const retry = useMutation({
    mutationFn: () => place(order),
    onSuccess: (id) => router.replace(`/order/${id}`),
    onError: showFailure,
  });
  function change(): void {
    void draft(order);
    router.replace('/taxi');
  }
  const footer = (
    <>
      <Button label={t('retry')} icon={RotateCw} busy={!retry.isIdle && !retry.isError} onPress={retry.mutate} />
      <Button label={t('changeOrder')} variant="plain" compact onPress={change} />
    </>
  );
  return (
    <Frame order={order} title={t('expired')} footer={footer}>
      <Banner
        tone="warn"
        icon={TimerOff}
        title={t(order.offers.length > 0 ? 'expiredUnchosen' : 'expiredUnanswered')}
        message={t('expiredMessage')}
      />
    </Frame>
  );
}
