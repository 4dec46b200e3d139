import type { Point } from '@river-ferry/domain/geo';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { piersResource, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Button, radius, Sheet, Text, TextField } from '../../ui/index.ts';
import { type MapPin, pinAt, pinName, RiverMap } from '../map/index.ts';
import { useTexts } from './texts.ts';

export type RoutePoint = Point & { name: string };

const VIEW_KM = 20;

interface PointSheetProps {
  title: string;
  kind: MapPin['kind'];
  /** Where the map opens. With none, it shows all the piers. */
  around: readonly Point[];
  onPick(point: RoutePoint): void;
  onClose(): void;
}

/** Picks any point of the river, and a name for it. It is open for as long as it is rendered. */
export function PointSheet({ title, kind, around, onPick, onClose }: PointSheetProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const piers = useResource(piersResource).data;
  const [point, setPoint] = useState<Point | null>(null);
  const [typed, setTyped] = useState('');
  const ownName = point && pinName(pinAt(point, piers), format);
  const picked = point && { ...point, name: typed.trim() || (ownName ?? '') };
  return (
    <Sheet
      visible
      tall
      title={title}
      onClose={onClose}
      footer={<Button label={t('usePoint')} disabled={!picked} onPress={() => picked && onPick(picked)} />}
    >
      <Text color="quiet">{t('tapMap')}</Text>
      <View style={styles.map}>
        <RiverMap
          pins={picked ? [{ kind, point: picked, label: picked.name }] : []}
          fit={around}
          leastKm={VIEW_KM}
          onPress={setPoint}
        />
      </View>
      <TextField
        label={t('pointName')}
        placeholder={ownName ?? ''}
        value={typed}
        onChangeText={setTyped}
        maxLength={100}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden', borderRadius: radius.card } });
