import { MAX_RIDE_POINTS } from '@river-ferry/domain/shared-ride';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Dot from 'lucide-react-native/icons/dot';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactElement, useState } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Button, Card, Column, Divider, FieldError, IconButton, Row, space } from '../../ui/index.ts';
import { useBoat } from '../captain/index.ts';
import { PierPicker, SearchField } from '../search/index.ts';
import { PointSheet, type RoutePoint } from './point-sheet.tsx';
import { useTexts } from './texts.ts';

const ROLES = {
  from: { icon: CircleDot, kind: 'pickup' },
  stop: { icon: Dot, kind: 'stop' },
  to: { icon: MapPin, kind: 'dropoff' },
} as const;

/** Null for a point that is not chosen yet. */
export type DraftRoute = (RoutePoint | null)[];

interface RouteEditorProps {
  points: DraftRoute;
  onChange(points: DraftRoute): void;
  error?: string;
}

export function RouteEditor({ points, onChange, error }: RouteEditorProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const { fix } = useBoat();
  const [picking, setPicking] = useState<{ index: number; onMap: boolean } | null>(null);
  const last = points.length - 1;
  const roleAt = (index: number): keyof typeof ROLES => (index === 0 ? 'from' : index === last ? 'to' : 'stop');
  const close = (): void => setPicking(null);
  const chosen = points.filter((point) => point !== null);

  function put(index: number, { lat, lon, name }: RoutePoint): void {
    onChange(points.map((point, at) => (at === index ? { lat, lon, name } : point)));
    close();
  }

  function row(point: RoutePoint | null, index: number): ReactElement {
    const role = roleAt(index);
    return (
      <Fragment key={index}>
        <Row gap="none" style={{ paddingRight: space.xs }}>
          <Column grow>
            <SearchField
              icon={ROLES[role].icon}
              label={t(role)}
              value={point?.name ?? t('choosePoint')}
              isEmpty={!point}
              onPress={() => setPicking({ index, onMap: false })}
            />
          </Column>
          {role === 'stop' && (
            <IconButton
              label={t('removeStop', { name: point?.name ?? index })}
              icon={X}
              onPress={() => onChange(points.filter((_, at) => at !== index))}
            />
          )}
          <IconButton
            label={t('onMap', { label: t(role) })}
            icon={MapIcon}
            onPress={() => setPicking({ index, onMap: true })}
          />
        </Row>
        <Divider />
      </Fragment>
    );
  }

  return (
    <Column gap="xs">
      <Card flush role="group" aria-label={t('route')}>
        {points.map(row)}
        <Button
          label={t('addStop')}
          icon={Plus}
          variant="plain"
          compact
          disabled={points.length >= MAX_RIDE_POINTS}
          onPress={() => onChange([...points.slice(0, last), null, ...points.slice(last)])}
        />
      </Card>
      {error && <FieldError>{error}</FieldError>}
      {picking && !picking.onMap && (
        <PierPicker
          title={t(roleAt(picking.index))}
          onPick={(pier) => put(picking.index, { ...pier, name: format.name(pier) })}
          onClose={close}
        />
      )}
      {picking?.onMap && (
        <PointSheet
          title={t(roleAt(picking.index))}
          kind={ROLES[roleAt(picking.index)].kind}
          around={chosen.length === 0 && fix ? [fix] : chosen}
          onPick={(point) => put(picking.index, point)}
          onClose={close}
        />
      )}
    </Column>
  );
}
