import type { Order } from '@river-ferry/contract/taxi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResourceState } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Column, Row, SavedDataState, Screen, Text, useTheme } from '../../ui/index.ts';
import { PinMark, pinName, routeName } from '../map/index.ts';
import { useTexts } from './texts.ts';

/** "Gorodets — Chkalovsk · 2 passengers" */
export function useRouteWords(order: Order): string {
  const t = useTexts();
  const format = useFormat();
  return `${routeName(order, format)} · ${t('party', { count: order.pax })}`;
}

/** The two ends, one over the other, with the times at which the boat left and reached them. */
export function RouteSteps({ order }: { order: Order }): ReactElement {
  const format = useFormat();
  const { colors } = useTheme();
  const step = (kind: 'pickup' | 'dropoff', at: string | null): ReactElement => (
    <Row gap="md">
      <PinMark kind={kind} />
      <Text variant="strong" style={styles.name}>
        {pinName(order[kind], format)}
      </Text>
      {at && (
        <Text color="quiet" tabular>
          {format.time(at)}
        </Text>
      )}
    </Row>
  );
  return (
    <Column gap="none">
      {step('pickup', order.startedAt)}
      <View style={[styles.link, { backgroundColor: colors.outline }]} />
      {step('dropoff', order.status === 'finished' ? order.endedAt : null)}
    </Column>
  );
}

export function OrderNotHere({ row }: { row: ResourceState<unknown> }): ReactElement {
  const t = useTexts();
  return (
    <Screen title={t('title')}>
      <SavedDataState of={row} />
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, link: { width: 2, height: 10, marginLeft: 6, borderRadius: 1 } });
