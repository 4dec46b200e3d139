import { type Order, setRideStatus } from '@river-ferry/contract/taxi';
import { RIDE_STEPS } from '@river-ferry/domain/taxi';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isUnsent, useOutbox } from '../../data/index.ts';
import { BAR_GROWTH, Column, Icon, Row, size, Text, useTheme } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

/** The three steps: done, pressed but not yet with the server, or still ahead. */
export function RideProgress({ order }: { order: Order }): ReactElement {
  const t = useTexts();
  const { colors } = useTheme();
  const reached = (RIDE_STEPS as readonly string[]).indexOf(order.status);
  const unsent = useOutbox()
    .items.filter((item) => item.action === setRideStatus.name && item.subject === order.id && isUnsent(item))
    .map(({ payload }) => setRideStatus.payload.safeParse(payload).data?.status);
  return (
    <Row role="list" gap="xs" align="flex-start">
      {RIDE_STEPS.map((step, index) => {
        const [isDone, isPending] = [index <= reached, unsent.includes(step)];
        const color = isPending ? 'warn' : isDone ? 'action' : 'quiet';
        const name = t(`step_${step}`);
        const label = isDone ? t(isPending ? 'stepPending' : 'stepDone', { step: name }) : name;
        return (
          <Column key={step} role="listitem" aria-label={label} accessible gap="xs" grow>
            <View style={{ height: 4, borderRadius: 2, backgroundColor: colors[isDone ? color : 'line'] }} />
            <Row gap="xs">
              {isDone && <Icon icon={isPending ? Clock : Check} color={color} size={size.smallIcon} />}
              <Text maxFontSizeMultiplier={BAR_GROWTH} variant="caption" color={color}>
                {name}
              </Text>
            </Row>
          </Column>
        );
      })}
    </Row>
  );
}
