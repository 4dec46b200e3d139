import { coordinatesText, type Point } from '@river-ferry/domain/geo';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, Row, space, Text } from '../../ui/index.ts';
import type { MapPin } from './markers.tsx';
import { useTexts } from './texts.ts';

interface CoordinatesCardProps {
  pins: readonly MapPin[];
  boat?: Point | null;
  onReload: () => void;
}

/** What the map would have shown, in words. */
export function CoordinatesCard({ pins, boat, onReload }: CoordinatesCardProps): ReactElement {
  const t = useTexts();
  const places = boat ? [{ label: t('boat'), point: boat }, ...pins] : pins;
  const lines = places.map(({ label, point }) => [...new Set([label, coordinatesText(point)])].join(': '));
  return (
    <Card role="group" aria-label={t('failed')} style={styles.card}>
      <Row>
        <Column gap="none" grow>
          <Text variant="label" role="status">
            {t('failed')}
          </Text>
          {lines.length > 0 && (
            <Text variant="small" color="quiet" tabular selectable>
              {lines.join('\n')}
            </Text>
          )}
        </Column>
        <IconButton label={t('reload')} icon={RotateCw} onPress={onReload} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm, paddingRight: space.xs } });
