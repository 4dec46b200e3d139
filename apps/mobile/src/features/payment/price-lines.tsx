import type { Kopecks } from '@river-ferry/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/index.ts';
import { Column, Divider, Entry, Row, Text } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

export interface PriceLine {
  key: string;
  label: string;
  detail?: string;
  amount: Kopecks;
}

export function Total({ label, amount }: { label?: string; amount: Kopecks }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  return (
    <Row justify="space-between" wrap>
      <Text variant="strong">{label ?? t('total')}</Text>
      <Text variant="title" tabular>
        {format.money(amount)}
      </Text>
    </Row>
  );
}

interface PriceLinesProps {
  lines: readonly PriceLine[];
  total: Kopecks;
  totalLabel?: string;
}

/** A price line by line, to put on a card. */
export function PriceLines({ lines, total, totalLabel }: PriceLinesProps): ReactElement {
  const format = useFormat();
  return (
    <Column>
      {lines.map(({ key, label, detail, amount }) => (
        <Entry
          key={key}
          align="flex-start"
          aside={
            <Text tabular style={styles.amount}>
              {format.money(amount)}
            </Text>
          }
        >
          <Text>{label}</Text>
          {detail ? (
            <Text variant="small" color="quiet">
              {detail}
            </Text>
          ) : null}
        </Entry>
      ))}
      <Divider />
      <Total label={totalLabel} amount={total} />
    </Column>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
