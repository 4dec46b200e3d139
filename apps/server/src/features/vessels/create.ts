import { type Layout, placesOf } from '@river-ferry/domain/layout';
import type { Tx } from '../../infra/scope.ts';
import { saveLayout } from './layouts.ts';
import { type Vessel, vessels } from './tables.ts';

export type NewVessel = Pick<Vessel, 'carrierId' | 'name'> &
  Partial<Pick<Vessel, 'id' | 'regNumber' | 'capacity' | 'isFromFeed'>> & { layout: Layout };

export async function createVessel(tx: Tx, { layout, ...details }: NewVessel): Promise<Vessel> {
  const vessel: Vessel = {
    ...details,
    id: details.id ?? tx.random.uuid(),
    regNumber: details.regNumber ?? '',
    capacity: details.capacity ?? placesOf(layout).length,
    isFromFeed: details.isFromFeed ?? false,
    layoutId: await saveLayout(tx, layout),
    createdAt: tx.now,
  };
  await tx.db.insert(vessels).values(vessel);
  return vessel;
}
