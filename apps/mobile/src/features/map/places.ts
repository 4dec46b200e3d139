import type { Pin } from '@river-ferry/contract/taxi';
import { nearestOf, PIER_SNAP_KM, type Point } from '@river-ferry/domain/geo';
import { pinName as namesOf, pinBeside } from '@river-ferry/domain/pins';
import type { Format } from '../../i18n/index.ts';
import type { MapPin } from './markers.tsx';

type NamedPier = Point & NonNullable<Pin['pier']>;

/** A point with the name of the pier beside it, as the server will give it. The point itself doesn't move. */
export function pinAt(point: Point, piers: readonly NamedPier[]): Pin {
  return pinBeside(point, nearestOf(piers, point, PIER_SNAP_KM));
}

export function pinName(pin: Pin, format: Format): string {
  return format.name(namesOf(pin));
}

export function routePins(route: { pickup: Pin | null; dropoff: Pin | null }, format: Format): MapPin[] {
  return (['pickup', 'dropoff'] as const).flatMap((kind) => {
    const point = route[kind];
    return point ? [{ kind, point, label: pinName(point, format) }] : [];
  });
}

/** "Gorodets — Chkalovsk" */
export function routeName({ pickup, dropoff }: { pickup: Pin; dropoff: Pin }, format: Format): string {
  return `${pinName(pickup, format)} — ${pinName(dropoff, format)}`;
}
