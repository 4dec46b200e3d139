import { scanTicket } from '@river-ferry/contract/boarding';
import { listEarnedRides } from '@river-ferry/contract/earnings';
import { listNotifications } from '@river-ferry/contract/notifications';
import { type finishRide, listOwnRides, type startRide } from '@river-ferry/contract/shared-rides';
import { HOUR, isoUtc } from '@river-ferry/domain/time';
import { act, addPerson, addPier, createWorld, pay, refetch } from './index.ts';
import { addSharedRide, holdSeats } from './shared-rides.ts';
import { kmNorth } from './taxi.ts';

/** It is 09:00. The ride leaves at 10:00, passes Midway at 10:24 and Upper at 10:36, and ends at 10:48. */
export async function sharedRideScene() {
  const world = await createWorld();
  const pierAt = async (km: number, name: string) => (await addPier(world, { ...kmNorth(km), name, nameEn: name })).id;
  const [first, midway, upper] = [await pierAt(0, 'First'), await pierAt(10, 'Midway'), await pierAt(15, 'Upper')];
  const ride = await addSharedRide(world, { departsIn: HOUR, seats: 4 });
  const { captain } = ride;
  const instant = (time: string) => Date.parse(at(time));
  return {
    world,
    ride,
    captain,
    piers: { first, midway, upper },
    until: (time: string) => world.advance(instant(time) - world.clock.now()),
    press: (action: typeof startRide | typeof finishRide, time?: string) =>
      act(world, captain, action, { rideId: ride.id }, time ? { createdAt: isoUtc(instant(time)) } : {}),
    own: async () => (await captain.api(listOwnRides)).items[0],
    earned: async () => (await captain.api(listEarnedRides, { query: { period: 'day', date: '2027-06-01' } })).items,
    async buy(from = first, seats = 1) {
      const person = await addPerson(world);
      const booking = await pay(world, person, await holdSeats(world, person, ride, seats, { from, to: upper }));
      return {
        person,
        booking,
        now: () => refetch(person, booking),
        board: (index = 0) =>
          act(world, captain, scanTicket, {
            tripId: ride.id,
            code: String(booking.tickets[index]?.code),
            admitted: true,
          }),
        heard: async () => {
          await world.settle();
          return (await person.api(listNotifications, { query: {} })).items.map(({ title }) => title);
        },
      };
    },
  };
}

export const at = (time: string): string => `2027-06-01T${time}:00+03:00`;
