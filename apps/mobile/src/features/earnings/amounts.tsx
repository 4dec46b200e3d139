import type { Kopecks } from '@river-ferry/domain/money';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Column, Row, Text } from '../../ui/index.ts';

export function Amounts({ lines }: { lines: readonly (readonly [label: string, amount: Kopecks])[] }): ReactElement {
  const format = useFormat();
  return (
    <Column gap="xs">
      {lines.map(([label, amount]) => (
        <Row key={label} justify="space-between" align="flex-start">
          <Text variant="small" color="quiet">
            {label}
          </Text>
          <Text variant="label" tabular style={{ flexShrink: 0 }}>
            {format.money(amount)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
