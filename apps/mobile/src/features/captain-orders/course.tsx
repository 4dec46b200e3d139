import { bearing, distanceKm, isSamePlace, type Point, sailingMinutes } from '@river-ferry/domain/geo';
import { MINUTE } from '@river-ferry/domain/time';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Column, Row, Text } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

function Figure({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <Column gap="none" role="group" aria-label={`${name}: ${value}`} accessible>
      <Text variant="caption" color="quiet">
        {name}
      </Text>
      <Text variant="display" tabular>
        {value}
      </Text>
    </Column>
  );
}

/** How far and which way, in a straight line. */
export function Course({ from, to }: { from: Point; to: Point }): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  if (isSamePlace(from, to)) return null;
  const degrees = Math.round(bearing(from, to)) % 360;
  const wait = format.duration(sailingMinutes(from, to) * MINUTE);
  const point = t('compass').split(' ')[Math.round(degrees / 45) % 8];
  return (
    <Row justify="space-between" wrap>
      <Figure name={t('distance', { wait })} value={format.distance(1000 * distanceKm(from, to))} />
      <Figure name={t('bearing')} value={`${degrees}° ${point}`} />
    </Row>
  );
}
