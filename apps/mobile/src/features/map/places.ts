import type { Pin } from '@river-ferry/contract/taxi';
import { coordinatesText, nearestOf, PIER_SNAP_KM, type Point } from '@river-ferry/domain/geo';
import type { Format } from '../../i18n/index.ts';
import type { MapPin } from './markers.tsx';

type NamedPier = Point & NonNullable<Pin['pier']>;

/** A point with the name of the pier beside it, as the server will give it. The point itself doesn't move. */
export function pinAt({ lat, lon }: Point, piers: readonly NamedPier[]): Pin {
  const pier = nearestOf(piers, { lat, lon }, PIER_SNAP_KM);
  return { lat, lon, pier: pier && { id: pier.id, name: pier.name, nameEn: pier.nameEn } };
}

export function pinName(pin: Pin, format: Format): string {
  return pin.pier ? format.name(pin.pier) : coordinatesText(pin);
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
