import type { LineInput } from '@river-ferry/contract/office/lines';
import { saveVessel, type VesselInput } from '@river-ferry/contract/office/vessels';
import { saloonLayout } from '@river-ferry/domain/layout';
import { eq } from 'drizzle-orm';
import { auditLog } from '../features/audit/tables.ts';
import type { World } from './open-world.ts';
import { addPerson, type TestPerson } from './people.ts';
import { TEST_RULE } from './voyages.ts';

export function addOperatorOf(world: World, { carrierId }: { carrierId: string }): Promise<TestPerson> {
  return addPerson(world, { name: 'Test Operator', staff: { carrierId, role: 'operator' } });
}

export function addAdmin(world: World): Promise<TestPerson> {
  return addPerson(world, { name: 'Test Administrator', isAdmin: true });
}

export function vesselInput(seats: number, details: Partial<VesselInput> = {}): VesselInput {
  return { name: 'Spare Vessel', regNumber: '', capacity: seats, layout: saloonLayout(seats, 4), ...details };
}

export async function addVesselOf(world: World, operator: TestPerson, body: VesselInput): Promise<string> {
  const id = world.random.uuid();
  await operator.api(saveVessel, { params: { id }, body });
  return id;
}

/** Daily from 2 to 6 June, at 10:00 for two hours. */
export function lineInput(vesselId: string, [from, to]: [string, string]): LineInput {
  return {
    name: 'Test Line',
    vesselId,
    calls: [
      { pierId: from, arrive: '10:00', depart: '10:00', extraDays: 0 },
      { pierId: to, arrive: '12:00', depart: '12:00', extraDays: 0 },
    ],
    otherStarts: [],
    fares: [{ from: 0, to: 1, adult: 55_000, child: 27_500, concession: 30_000 }],
    returnRule: TEST_RULE,
    season: { firstDay: '2027-06-02', lastDay: '2027-06-06', weekdays: [1, 2, 3, 4, 5, 6, 7], except: [], also: [] },
  };
}

export async function auditedActions(world: World, { userId }: TestPerson): Promise<string[]> {
  const rows = await world.app.read(async ({ db }) => db.select().from(auditLog).where(eq(auditLog.actorId, userId)));
  return rows.map(({ action }) => action).sort();
}
