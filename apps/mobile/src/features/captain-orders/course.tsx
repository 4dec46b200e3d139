import { bearing, distanceKm, isSamePlace, type Point, sailingMinutes } from '@river-ferry/domain/geo';
import { MINUTE } from '@river-ferry/domain/time';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Column, Row, Text } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

/** How far and which way, in a straight line. */
export function Course({ from, to }: { from: Point; to: Point }): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  if (isSamePlace(from, to)) return null;
  const degrees = Math.round(bearing(from, to)) % 360;
  const figures = {
    distance: format.distance(1000 * distanceKm(from, to)),
    bearing: `${degrees}° ${t('compass').split(' ')[Math.round(degrees / 45) % 8]}`,
    time: format.duration(sailingMinutes(from, to) * MINUTE),
  };
  return (
    <Row justify="space-between" wrap>
      {(['distance', 'bearing', 'time'] as const).map((name) => (
        <Column key={name} gap="none" role="group" aria-label={`${t(name)} ${figures[name]}`} accessible>
          <Text variant="caption" color="quiet">
            {t(name)}
          </Text>
          <Text variant="title" tabular>
            {figures[name]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
