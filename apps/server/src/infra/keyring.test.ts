import { getPassengerList, scanTicket } from '@river-ferry/contract/boarding';
import { getBooking } from '@river-ferry/contract/bookings';
import { readScan } from '@river-ferry/domain/boarding';
import { DAY, HOUR, MINUTE } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { act, addPerson, addVoyage, buy, createWorld } from '../testing/index.ts';
import { addSigningKey } from './keyring.ts';

const keyOf = ({ tickets }) => readScan(tickets[0].qr).signed.claim.keyId;

test('a new signing key reaches running instances and crews before it signs, and old tickets stay good', async () => {
  const world = await createWorld();
  const [buyer, voyage] = [await addPerson(world), await addVoyage(world, { departsIn: 5 * DAY })];
  const crew = await addPerson(world, { crewOf: voyage.vesselId });
  const booking = await buy(world, buyer, voyage);
  const old = keyOf(booking);
  const state = async () => ({
    trusted: (await crew.api(getPassengerList, { params: voyage, query: {} })).keys.map(({ id }) => id),
    signing: keyOf(await buyer.api(getBooking, { params: booking })),
  });

  const command = await world.addInstance();
  const { id } = await command.app.transaction((tx) => addSigningKey(tx, false));
  await world.advance(MINUTE);
  expect(await state()).toEqual({ trusted: [old, id], signing: old });
  await world.advance(3 * DAY - 2 * MINUTE);
  expect(await state()).toEqual({ trusted: [old, id], signing: old });
  await world.advance(MINUTE);
  expect(await state()).toEqual({ trusted: [old, id], signing: id });
  await world.advance(DAY);
  expect(await state()).toEqual({ trusted: [id], signing: id });
  expect((await world.addInstance()).app.keyring.signer().id).toBe(id);

  const scan = await act(world, crew, scanTicket, { tripId: voyage.id, code: booking.tickets[0].qr });
  expect(scan.verdict).toBe('accepted');
});

test('an hourly chore runs soon after a start, so that frequent restarts do not starve it', async () => {
  let runs = 0;
  const world = await createWorld({
    features: [{ chores: [{ name: 'count', every: HOUR, run: async () => (runs += 1) }] }],
  });
  world.start();
  world.clock.advance(MINUTE);
  await expect.poll(() => runs).toBe(1);
});
