import { type Order, rateOrder } from '@river-ferry/contract/taxi';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEnqueue } from '../../data/index.ts';
import { Button, Card, Row, showFailure, Text, Touchable, useTheme } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const STARS = [1, 2, 3, 4, 5];

/** A ride is rated once, so a slip of the finger can be put right before sending. */
export function RatingCard({ order: { id: orderId, rating } }: { order: Order }): ReactElement {
  const t = useTexts();
  const { colors } = useTheme();
  const enqueue = useEnqueue();
  const [chosen, setChosen] = useState(0);
  const shown = rating ?? chosen;

  function send(): void {
    setChosen(0);
    enqueue(rateOrder, { orderId, rating: chosen }, { subject: orderId }).catch(showFailure);
  }

  return (
    <Card style={styles.card}>
      <Text variant="strong" level={2} align="center" aria-live="polite">
        {t(rating === null ? 'rateTitle' : 'rated')}
      </Text>
      <Row role="radiogroup" aria-label={t('rating')} gap="none" justify="center">
        {STARS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('stars', { count })}
            aria-checked={count === shown}
            disabled={rating !== null}
            onPress={() => setChosen(count)}
            style={styles.star}
          >
            <Star
              size={34}
              strokeWidth={1.5}
              color={count <= shown ? colors.warn : colors.outline}
              fill={count <= shown ? colors.accent : 'none'}
            />
          </Touchable>
        ))}
      </Row>
      {rating === null && chosen > 0 && <Button label={t('sendRating')} variant="secondary" compact onPress={send} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  star: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
