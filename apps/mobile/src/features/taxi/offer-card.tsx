import type { Offer } from '@river-ferry/contract/taxi';
import { MINUTE } from '@river-ferry/domain/time';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/index.ts';
import { Button, Card, Column, IconButton, Row, space, Text, useAnnouncement, useIsTextLarge } from '../../ui/index.ts';
import { CaptainLine } from '../boats/index.ts';
import { useTexts } from './texts.ts';

interface OfferCardProps {
  offer: Offer;
  canAccept: boolean;
  isAccepting: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

/** An offer that ends keeps its place and its height, so that no other slides under the finger. */
export function OfferCard({ offer, canAccept, isAccepting, onAccept, onDecline }: OfferCardProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const isLarge = useIsTextLarge();
  const [shift] = useState(() => new Animated.Value(360));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(shift, { toValue: 0, duration: 320, easing, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [shift]);

  const { captain, price, status } = offer;
  const boat = captain.boat.name;
  const isGone = status === 'void' || status === 'declined';
  const arrival = offer.etaMin === 0 ? t('hereNow') : t('inTime', { time: format.duration(offer.etaMin * MINUTE) });
  useAnnouncement(`${boat}, ${format.money(price)}, ${isGone ? t(`offer_${status}`) : arrival}`);
  return (
    <Animated.View role="listitem" style={{ transform: [{ translateX: shift }] }}>
      <Card style={styles.card}>
        <CaptainLine captain={captain}>
          <Column gap="none" align="flex-end">
            <Text variant="heading" color={isGone ? 'quiet' : 'text'} tabular style={isGone && styles.struck}>
              {format.money(price)}
            </Text>
            <Text variant="label" color={isGone ? 'quiet' : 'action'} tabular>
              {arrival}
            </Text>
          </Column>
        </CaptainLine>
        <Row gap="xs" justify="flex-end" wrap={isLarge}>
          <Text variant="caption" color="quiet" style={[styles.fee, isLarge && styles.wholeLine]}>
            {offer.cancelFee > 0 ? t('offerFee', { fee: offer.cancelFee }) : t('offerNoFee')}
          </Text>
          <IconButton label={t('decline', { boat })} icon={X} disabled={isGone || isAccepting} onPress={onDecline} />
          <Button
            compact
            label={t(isGone ? `offer_${status}` : 'accept')}
            aria-label={isGone ? undefined : t('acceptOffer', { boat, price })}
            disabled={isGone || !(canAccept || isAccepting)}
            busy={isAccepting}
            onPress={onAccept}
            style={isLarge ? styles.rest : styles.accept}
          />
        </Row>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  struck: { textDecorationLine: 'line-through' },
  fee: { flex: 1, fontWeight: '400' },
  wholeLine: { minWidth: '100%' },
  rest: { flex: 1 },
  accept: { width: '44%', maxWidth: 160 },
});
