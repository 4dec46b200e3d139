import type { BoatPosition } from '@river-ferry/contract/captains';
import type { Order } from '@river-ferry/contract/taxi';
import { isPositionFresh, POSITION_AGE_SHOWN_AFTER } from '@river-ferry/domain/captain';
import { distanceKm, sailingMinutes } from '@river-ferry/domain/geo';
import { isBoatAway, mayCancel } from '@river-ferry/domain/taxi';
import { type Instant, MINUTE } from '@river-ferry/domain/time';
import { router } from 'expo-router';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../data/index.ts';
import { inZoneOf, useFormat } from '../../i18n/index.ts';
import { Badge, Banner, Button, Card, Column, Divider, makeStyles, Row, space, Text } from '../../ui/index.ts';
import { CaptainLine } from '../boats/index.ts';
import { OrderChatButton } from '../chat/index.ts';
import { MapScreen, pinName, routePins } from '../map/index.ts';
import { ShareRow } from '../sharing/index.ts';
import { CancelButton } from './cancel-button.tsx';
import { useTexts } from './texts.ts';
import { useBoatPosition } from './use-boat-position.ts';

const STEPS = ['accepted', 'arriving', 'on_board'] as const;

/** When the boat was to reach the pickup, by its offer; once aboard, the destination, at a usual speed. */
function plannedArrival({ acceptedAt, startedAt, etaMin, pickup, dropoff, createdAt }: Order): Instant {
  if (startedAt) return Date.parse(startedAt) + sailingMinutes(pickup, dropoff) * MINUTE;
  return Date.parse(acceptedAt ?? createdAt) + (etaMin ?? 0) * MINUTE;
}

function PositionAge({ position, now }: { position: BoatPosition | null; now: Instant }): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  const age = position && now - Date.parse(position.at);
  if (age === null || age <= POSITION_AGE_SHOWN_AFTER) return null;
  const time = age < MINUTE ? format.wait(age) : format.duration(age);
  return (
    <Row>
      <Badge tone="warn" icon={SatelliteDish} label={t('positionAge', { time })} />
    </Row>
  );
}

export function LiveView({ order }: { order: Order }): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const position = useBoatPosition(order);
  const { captain, cancelFee } = order;
  const step = STEPS.find((known) => known === order.status) ?? 'accepted';
  const isAway = isBoatAway(order);
  const isHere = step === 'arriving' && !isAway;
  const target = step === 'on_board' ? order.dropoff : order.pickup;
  const fresh = position && isPositionFresh(Date.parse(position.at), now) ? position : null;
  const planned = plannedArrival(order);
  const minutes = fresh ? sailingMinutes(fresh, target) : Math.ceil((planned - now) / MINUTE);
  const place = pinName(target, format);
  const promised = format.time(inZoneOf(order.createdAt, planned));
  const subtitles = {
    accepted: t('promisedBy', { place, time: promised }),
    arriving: isAway ? place : t('waitsAt', { place }),
    on_board: t('boundFor', { place }),
  };

  return (
    <MapScreen
      title={t(isAway ? 'stage_away' : `stage_${step}`)}
      subtitle={subtitles[step]}
      trailing={
        !isHere &&
        minutes > 0 && (
          <Column role="timer" gap="none" align="flex-end">
            <Text variant="title" color="action" tabular>
              {format.duration(minutes * MINUTE)}
            </Text>
            {fresh && (
              <Text variant="caption" color="quiet" tabular>
                {format.distance(distanceKm(fresh, target) * 1000)}
              </Text>
            )}
          </Column>
        )
      }
      map={{
        pins: routePins(order, format),
        boat: position,
        boatTarget: isHere ? null : target,
        fit: position ? [position, target] : [order.pickup, target],
        fitKey: step,
        leastKm: 1,
      }}
      footer={
        <Row align="stretch">
          <OrderChatButton order={order} style={styles.half} />
          {mayCancel(order.status) && <CancelButton order={order} variant="plain" style={styles.half} />}
          {order.due > 0 && (
            <Button
              label={t('pay', { amount: order.due })}
              onPress={() => router.push(`/order/${order.id}/pay`)}
              style={styles.half}
            />
          )}
        </Row>
      }
    >
      <Row gap="xs" aria-hidden>
        {STEPS.map((each, index) => (
          <View key={each} style={[styles.step, index <= STEPS.indexOf(step) && styles.reached]} />
        ))}
      </Row>
      <PositionAge position={position} now={now} />
      {isAway && <Banner tone="warn" title={t('boatAway')} />}
      {captain && (
        <Card style={styles.card}>
          <CaptainLine captain={captain}>
            <Text variant="heading" tabular>
              {format.money(order.price ?? 0)}
            </Text>
          </CaptainLine>
          <Divider />
          <Row justify="space-between" wrap>
            <Text variant="small" color="quiet">
              {t('regNumber')}
            </Text>
            <Text variant="label">{captain.boat.regNumber}</Text>
          </Row>
        </Card>
      )}
      <ShareRow kind="order" id={order.id} />
      {step === 'on_board' && order.settlement && <Banner tone="good" title={t(`settled_${order.settlement}`)} />}
      {step !== 'on_board' && cancelFee > 0 && (
        <Text variant="small" color="quiet">
          {t(isHere ? 'feeNow' : 'freeUntilArrival', { fee: cancelFee })}
        </Text>
      )}
    </MapScreen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.line },
  reached: { backgroundColor: colors.action },
  card: { padding: space.md },
  half: { flexGrow: 1, flexShrink: 1 },
}));
