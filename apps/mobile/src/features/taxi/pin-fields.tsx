import type { Pier } from '@river-ferry/contract/piers';
import type { Pin } from '@river-ferry/contract/taxi';
import { distanceKm, isSamePlace } from '@river-ferry/domain/geo';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { piersResource, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Card, Column, Divider, IconButton, Row, size, space, Text, Touchable } from '../../ui/index.ts';
import { PinMark, pinName } from '../map/index.ts';
import { PierPicker } from '../search/index.ts';
import type { End } from './draft.ts';
import { useTexts } from './texts.ts';

interface PinFieldsProps {
  route: Record<End, Pin | null>;
  /** The end that a tap on the map sets. */
  aimed: End;
  onAim: (end: End) => void;
  onPick: (end: End, pier: Pier) => void;
  /** One more row for the same card. */
  children: ReactNode;
}

/** The two ends of a ride. Each opens the list of piers, so an order needs no map. */
export function PinFields({ route, aimed, onAim, onPick, children }: PinFieldsProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const piers = useResource(piersResource).data;
  const [picking, setPicking] = useState<End | null>(null);

  function field(end: End): ReactElement {
    const pin = route[end];
    const pier = piers.find(({ id }) => id === pin?.pier?.id);
    const value = pier ? format.name(pier) : pin ? pinName(pin, format) : t('choosePier');
    const offset = pin && pier && !isSamePlace(pin, pier) && format.distance(distanceKm(pin, pier) * 1000);
    return (
      <Row gap="none" style={styles.row}>
        <Touchable aria-label={`${t(end)}: ${value}`} onPress={() => setPicking(end)} style={styles.field}>
          <PinMark kind={end} />
          <Column gap="none" grow>
            <Text variant="caption" color="quiet">
              {offset ? `${t(end)} · ${t('fromPier', { distance: offset })}` : t(end)}
            </Text>
            <Text variant={pin ? 'strong' : 'body'} color={pin ? 'text' : 'quiet'}>
              {value}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          label={t(`aim_${end}`)}
          icon={MapPinned}
          variant={aimed === end ? 'secondary' : 'plain'}
          onPress={() => onAim(end)}
        />
      </Row>
    );
  }

  return (
    <Card flush>
      {field('pickup')}
      <Divider />
      {field('dropoff')}
      <Divider />
      <View style={styles.last}>{children}</View>
      {picking && (
        <PierPicker
          title={t(picking)}
          onClose={() => setPicking(null)}
          onPick={(pier) => {
            setPicking(null);
            onPick(picking, pier);
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
  last: { padding: space.sm, paddingLeft: space.lg },
});
