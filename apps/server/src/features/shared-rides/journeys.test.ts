import { createLink } from '@river-ferry/contract/links';
import { listNotifications } from '@river-ferry/contract/notifications';
import { finishRide, searchSharedRides, startRide } from '@river-ferry/contract/shared-rides';
import { listBookingMessages, sendMessage } from '@river-ferry/contract/taxi';
import { DAY, HOUR, MINUTE } from '@river-ferry/domain/time';
import { describe, expect, it } from 'vitest';
import { act, addPerson, mailTo, pay, refetch } from '../../testing/index.ts';
import { at, sharedRideScene } from '../../testing/ride-scene.ts';
import { addSharedRide, holdSeats } from '../../testing/shared-rides.ts';
import { findFaults } from '../checks/index.ts';

describe('a passenger who joins on the way', () => {
  it('has their own points and times in the search, the ticket, the letter and the link, and the captain has them too', async () => {
    const { world, captain, piers, buy, own } = await sharedRideScene();
    const journey = { from: { name: 'Midway', at: at('10:24') }, to: { name: 'Upper', at: at('10:36') } };
    const query = { from: piers.midway, to: piers.upper, date: '2027-06-01' };
    expect((await captain.api(searchSharedRides, { query })).items).toMatchObject([{ journey }]);

    const { person, booking } = await buy(piers.midway);
    expect(booking.trip).toMatchObject({
      from: { pierId: piers.midway, departAt: at('10:24'), leavesAt: at('10:00'), isEstimate: true },
      to: { pierId: piers.upper, arriveAt: at('10:36') },
    });
    const [letter] = await mailTo(world, person.email);
    expect(letter.subject).toContain('Midway — Upper');
    expect(letter.text).toMatch(/Departs, estimated.*10:24/);
    const { url } = await person.api(createLink, { params: { kind: 'ticket', id: booking.tickets[0].id } });
    const page = await world.server.inject({ url: new URL(url).pathname, headers: { 'accept-language': 'en' } });
    for (const text of ['Midway', '10:24', 'Upper', '10:36']) expect(page.body).toContain(text);
    expect((await own()).bookings).toMatchObject([{ name: 'Test Passenger', journey }]);
  });

  it('is refused for piers that the ride does not join in that order, or for one pier alone', async () => {
    const { world, ride, piers } = await sharedRideScene();
    const hold = async (named) => holdSeats(world, await addPerson(world), ride, 1, named);
    await expect(hold({ from: piers.upper, to: piers.midway })).rejects.toMatchObject({ code: 'route_not_sold' });
    await expect(hold({ from: piers.midway })).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('is told when the boat sets out, with an estimate that follows a late start', async () => {
    const { piers, buy, until, press } = await sharedRideScene();
    const rider = await buy(piers.midway);
    await until('10:10');
    expect((await rider.now()).trip.stage).toBe('waiting');
    await press(startRide);
    expect((await rider.now()).trip).toMatchObject({ stage: 'approaching', from: { departAt: at('10:34') } });
    expect(await rider.heard()).toEqual(['Your boat has set out']);
    await rider.board();
    expect((await rider.now()).trip.stage).toBe('departed');
  });

  it('chats with the captain, and with nobody else, until a day after the ride', async () => {
    const { world, captain, ride, buy } = await sharedRideScene();
    const [{ person, booking }, other] = [await buy(), await buy()];
    const say = (by, text, bookingId = booking.id) => act(world, by, sendMessage, { bookingId, text });
    const read = (by) => by.api(listBookingMessages, { params: booking, query: {} });
    await say(person, 'By the steps');
    await say(captain, 'See you');
    await say(captain, 'For the other one', other.booking.id);
    expect((await read(person)).items).toMatchObject([
      { number: 1, text: 'By the steps' },
      { number: 2, senderId: captain.userId },
    ]);
    expect((await captain.api(listNotifications, { query: {} })).items.slice(0, 1)).toMatchObject([
      { title: 'New message', opens: { app: 'captain', path: `/ride/${ride.id}/chat/${booking.id}` } },
    ]);
    await expect(read(other.person)).rejects.toMatchObject({ code: 'not_found' });
    await expect(say(other.person, 'Hello')).rejects.toMatchObject({ code: 'not_found' });
    const unpaid = await holdSeats(world, person, ride);
    await expect(say(person, 'Hello', unpaid.id)).rejects.toMatchObject({ code: 'chat_closed' });

    world.clock.advance(108 * MINUTE + DAY);
    await expect(say(person, 'Thanks')).rejects.toMatchObject({ code: 'chat_closed' });
    expect((await read(captain)).items).toHaveLength(2);
  });
});

describe('before its time', () => {
  it('a ride starts only when everyone at its first point is aboard', async () => {
    const { piers, buy, press, own } = await sharedRideScene();
    const pair = await buy(piers.first, 2);
    await buy(piers.midway);
    await pair.board();
    const refusal = { code: 'passengers_still_due', facts: { count: 1, until: at('10:00') } };
    await expect(press(startRide)).rejects.toMatchObject(refusal);
    await pair.board(1);
    await press(startRide);
    expect((await own()).status).toBe('departed');
  });

  it('it cannot be finished while somebody is still to be picked up; whoever misses their time has paid', async () => {
    const { piers, buy, press, until, earned } = await sharedRideScene();
    await buy(piers.midway);
    await press(startRide);
    await expect(press(finishRide)).rejects.toMatchObject({
      code: 'passengers_still_due',
      facts: { until: at('10:24') },
    });
    await until('10:24');
    await press(finishRide);
    expect(await earned()).toMatchObject([{ gross: 50_000 }]);
  });

  it('holding back an early start and finish keeps no fare of those who were left', async () => {
    const { piers, buy, press, until, earned } = await sharedRideScene();
    const left = [await buy(), await buy(piers.midway)];
    await until('11:00');
    await press(startRide, '09:11');
    await press(finishRide, '09:12');
    for (const rider of left)
      expect((await rider.now()).refunds).toMatchObject([{ amount: 50_000, reason: 'left_ashore' }]);
    expect(await earned()).toMatchObject([{ gross: 0, passengers: 0 }]);
  });
});

describe('with no signal', () => {
  it('a seat paid for after the ride really left is refunded in full and its buyer told', async () => {
    const { world, ride, buy, press, until, own, earned } = await sharedRideScene();
    const aboard = await buy();
    await aboard.board();
    const slow = await addPerson(world);
    const held = await holdSeats(world, slow, ride);
    await until('09:10');
    await pay(world, slow, held);
    const late = await buy();
    await until('09:40');
    await press(startRide, '09:05');

    expect(await late.heard()).toEqual(['The boat went without you']);
    for (const booking of [await late.now(), await refetch(slow, held)])
      expect(booking).toMatchObject({ status: 'refunded', payments: [{ refundedAmount: 50_000 }] });
    expect((await aboard.now()).trip.from).toMatchObject({ departedAt: at('09:05'), leavesAt: at('09:40') });

    await world.advance(DAY);
    await press(finishRide, '09:55');
    expect(await own()).toMatchObject({ startedAt: at('09:05'), finishedAt: at('09:55') });
    expect(await earned()).toMatchObject([{ gross: 50_000, passengers: 1, finishedAt: at('09:55') }]);
    expect(await world.app.read(findFaults)).toEqual([]);
  });

  it('a booking that never reached the phone holds up neither the start nor the finish, and is refunded', async () => {
    const { world, ride, captain, piers, buy, until, earned } = await sharedRideScene();
    const known = await buy();
    await known.board();
    const [atFirst, onTheWay] = [await buy(), await buy(piers.midway)];
    const press = (action) => act(world, captain, action, { rideId: ride.id, bookingIds: [known.booking.id] });
    await press(startRide);
    expect([(await atFirst.now()).status, (await onTheWay.now()).status]).toEqual(['refunded', 'paid']);
    await until('10:30');
    await press(finishRide);
    expect(await onTheWay.heard()).toContain('The boat went without you');
    expect(await earned()).toMatchObject([{ gross: 50_000, passengers: 1 }]);
  });

  it('a ride that is scanned but never started ends after a day, and pays for those it is known to have met', async () => {
    const { world, buy, press, until, own, earned } = await sharedRideScene();
    const [met, unmet] = [await buy(), await buy()];
    await met.board();
    await until('10:00');
    await world.advance(DAY);
    expect(await own()).toMatchObject({ status: 'done', startedAt: null });
    expect(await met.now()).toMatchObject({ status: 'paid', trip: { stage: 'arrived' } });
    expect((await unmet.now()).status).toBe('refunded');
    expect(await earned()).toMatchObject([{ gross: 50_000, passengers: 1 }]);

    await press(startRide, '10:02');
    await press(finishRide, '10:50');
    expect(await own()).toMatchObject({ status: 'done', startedAt: at('10:02'), finishedAt: at('10:50') });
    await expect(press(finishRide)).rejects.toMatchObject({ code: 'ride_out_of_order' });
  });

  it('a ride that is never finished ends a day after it was due, and frees its captain', async () => {
    const { world, captain, buy, press, until, earned } = await sharedRideScene();
    await buy();
    await until('10:00');
    await press(startRide);
    await world.advance(DAY + 48 * MINUTE);
    expect(await earned()).toMatchObject([{ gross: 50_000 }]);
    const next = await addSharedRide(world, { captain, departsIn: HOUR });
    await act(world, captain, startRide, { rideId: next.id });
  });
});
