import { type Booking, holdPlaces } from '@river-ferry/contract/bookings';
import { publishRide, type RidePlan } from '@river-ferry/contract/shared-rides';
import { HOUR, isoUtc } from '@river-ferry/domain/time';
import type { World } from './open-world.ts';
import type { TestPerson } from './people.ts';
import { act } from './steps.ts';
import { addCaptain, kmNorth } from './taxi.ts';

export interface TestSharedRide {
  id: string;
  captain: TestPerson;
  plan: RidePlan;
}

/** Unless told otherwise: three seats at 500 ₽, 20 km north from `PICKUP`, in five hours. */
export async function addSharedRide(
  world: World,
  options: Partial<RidePlan> & { captain?: TestPerson; departsIn?: number } = {},
): Promise<TestSharedRide> {
  const { captain = await addCaptain(world, { at: null }), departsIn = 5 * HOUR, ...details } = options;
  const plan = {
    id: world.random.uuid(),
    points: [kmNorth(0), kmNorth(20)],
    departAt: isoUtc(world.clock.now() + departsIn),
    seats: 3,
    seatPrice: 50_000,
    ...details,
  };
  await act(world, captain, publishRide, plan);
  return { id: plan.id, captain, plan };
}

export function holdSeats(
  world: World,
  person: TestPerson,
  { id }: { id: string },
  seats = 1,
  piers: { from?: string; to?: string } = {},
): Promise<Booking> {
  return person.api(holdPlaces, { body: { clientId: world.random.uuid(), sharedRideId: id, seats, ...piers } });
}
