import { distanceKm, isSamePlace, nearestOf, type Point, sailingMinutes } from '@river-ferry/domain/geo';
import { MAX_PARTY } from '@river-ferry/domain/taxi';
import { MINUTE } from '@river-ferry/domain/time';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { piersResource, useIsOnline, usePhone, useResource, useSetting } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { locate } from '../../platform/location.ts';
import { Badge, Banner, Button, FieldError, IconButton, Stepper, showFailure, Text } from '../../ui/index.ts';
import { MapScreen, pinAt, routePins } from '../map/index.ts';
import { type Draft, draftToResume, type End } from './draft.ts';
import { PinFields } from './pin-fields.tsx';
import { isCurrent, isOwed, type Standing } from './standing.ts';
import { useTexts } from './texts.ts';
import { draftSetting, useHasOpenDispute, useOrderActions, useOrders } from './use-orders.ts';

/** Wide enough to hold a destination across the river. */
const VIEW_KM = 5;

function OrderForm({ standings }: { standings: readonly Standing[] }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { settings, link } = usePhone();
  const piers = useResource(piersResource).data;
  const orders = standings.map(({ order }) => order);
  const [saved, save] = useSetting(draftSetting);
  const [openedAt] = useState(link.now);
  const draft = draftToResume(saved, orders, openedAt);
  const [aimed, aim] = useState<End>(draft.pickup ? 'dropoff' : 'pickup');
  const [fitKey, setFitKey] = useState(0);
  const placing = useMutation({ mutationFn: useOrderActions().place, onError: showFailure });

  const latest = (): Draft => draftToResume(settings.get(draftSetting), orders, openedAt);
  const edit = (change: Partial<Draft>): void => void save({ ...latest(), ...change, editedAt: link.now() });

  function setEnd(end: End, { lat, lon }: Point): void {
    edit({ [end]: { lat, lon } });
    if (!latest().dropoff) aim('dropoff');
    else if (!latest().pickup) aim('pickup');
  }

  function showEnd(end: End, point: Point): void {
    setEnd(end, point);
    setFitKey((key) => key + 1);
  }

  const locating = useMutation({
    mutationFn: ({ isByTap }: { isByTap: boolean; pickupWhenAsked: Draft['pickup'] }) => locate(isByTap),
    onSuccess(found, { pickupWhenAsked }) {
      // A fix can take a while, and must not move a pin that was set by hand meanwhile.
      const isUntouched = JSON.stringify(latest().pickup) === JSON.stringify(pickupWhenAsked);
      if (typeof found !== 'string' && isUntouched) showEnd('pickup', found);
    },
  });
  const locateAtFirst = useEffectEvent(
    () => draft.pickup === null && locating.mutate({ isByTap: false, pickupWhenAsked: null }),
  );
  useEffect(() => void locateAtFirst(), []);

  const [pickup = null, dropoff = null] = [draft.pickup, draft.dropoff].map((point) => point && pinAt(point, piers));
  const pins = routePins({ pickup, dropoff }, format);
  const homePier = (orders[0] && nearestOf(piers, orders[0].pickup)) ?? piers[Math.floor((piers.length - 1) / 2)];
  const isLoop = pickup !== null && dropoff !== null && isSamePlace(pickup, dropoff);
  const request = pickup && dropoff && !isLoop ? { pickup, dropoff, pax: draft.pax } : null;
  const hasOpenDispute = useHasOpenDispute();
  const debt = standings.find(isOwed)?.order;
  const unlocated = typeof locating.data === 'string' ? locating.data : null;

  return (
    <MapScreen
      title={t('title')}
      subtitle={t(draft[aimed] ? `move_${aimed}` : `tap_${aimed}`)}
      trailing={
        request && (
          <Badge
            label={`${format.distance(distanceKm(request.pickup, request.dropoff) * 1000)} · ≈ ${format.duration(sailingMinutes(request.pickup, request.dropoff) * MINUTE)}`}
          />
        )
      }
      map={{
        pins,
        fit: pins.length === 0 && homePier ? [homePier] : undefined,
        fitKey,
        leastKm: VIEW_KM,
        onPress: (point) => setEnd(aimed, point),
        controls: (
          <IconButton
            label={t('locate')}
            icon={LocateFixed}
            variant="floating"
            onPress={() => locating.mutate({ isByTap: true, pickupWhenAsked: draft.pickup })}
          />
        ),
      }}
      footer={
        debt ? (
          <Button label={t('payDebt', { amount: debt.due })} onPress={() => router.push(`/order/${debt.id}/pay`)} />
        ) : (
          <>
            {isLoop && <FieldError>{t('samePlace')}</FieldError>}
            {!isOnline && request && (
              <Text variant="small" color="warn" align="center">
                {t('willQueue')}
              </Text>
            )}
            <Button
              label={t('find')}
              disabled={!request}
              busy={placing.isPending}
              onPress={() => request && placing.mutate(request)}
            />
          </>
        )
      }
    >
      {debt && (
        <Banner
          tone="warn"
          title={t('debt')}
          message={t(hasOpenDispute ? 'debtOnlyPay' : 'debtMessage')}
          action={{ label: t('viewRide'), onPress: () => router.push(`/order/${debt.id}`) }}
        />
      )}
      {unlocated && !debt && (pickup === null || locating.variables?.pickupWhenAsked) && (
        <Banner tone="neutral" title={t(`location_${unlocated}`)} onDismiss={locating.reset} />
      )}
      <PinFields route={{ pickup, dropoff }} aimed={aimed} onAim={aim} onPick={showEnd}>
        <Stepper label={t('passengers')} value={draft.pax} min={1} max={MAX_PARTY} onChange={(pax) => edit({ pax })} />
      </PinFields>
    </MapScreen>
  );
}

/** A passenger has one order at a time, so this leads to it as soon as there is one. */
export function TaxiScreen(): ReactElement {
  const standings = useOrders().data;
  const current = standings.find(isCurrent);
  return current ? <Redirect href={`/order/${current.order.id}`} /> : <OrderForm standings={standings} />;
}
