import type { Booking, VoyageHold } from '@river-ferry/contract/bookings';
import { Unreachable } from '@river-ferry/contract/client';
import { saleRefusals } from '@river-ferry/contract/pier-sales';
import { tripRefusals } from '@river-ferry/contract/trips';
import { expect, test } from 'vitest';
import { createActor, waitFor } from 'xstate';
import { checkoutMachine } from './checkout-machine.ts';
import { Draft, EMPTY_DRAFT } from './draft.ts';
import { holdToReplace } from './own-holds.ts';

const SAILING = { voyageId: 'morning', from: 'kazan', to: 'samara', fromStop: 0 };
const TWO_ADULTS = { adult: 2, child: 0, concession: 0 };

function held(id: string, voyageId: string, to = 'samara', payments: object[] = []) {
  return { id, voyageId, payments, trip: { from: { pierId: 'kazan' }, to: { pierId: to } } } as Booking;
}

/** A checkout whose requests fail in these ways, in turn, and then succeed. */
function checkout(failures: Error[] = [], draft = EMPTY_DRAFT, holds: Booking[] = [], landed?: Booking) {
  const requests: VoyageHold[] = [];
  async function hold(request: VoyageHold) {
    const failure = failures[requests.push(request) - 1];
    if (failure) throw failure;
    const booking = held(`hold-${requests.length}`, request.voyageId);
    holds.splice(0, holds.length, booking);
    return booking;
  }
  const ports = { hold, ownHolds: () => holds, takeUp: async () => landed };
  const actor = createActor(checkoutMachine, { input: { ports, draft } }).start();
  const announced: string[] = [];
  actor.on('held', ({ bookingId }) => announced.push(bookingId));
  actor.send({ type: 'open', sailing: SAILING, party: TWO_ADULTS });
  async function submit(documentId = 'passport') {
    actor.send({ type: 'submit', sailing: SAILING, travellers: [{ fareType: 'adult', documentId }] });
    return (await waitFor(actor, (state) => state.matches('editing'))).context;
  }
  return { actor, submit, requests, announced };
}

test('a request with no answer that turns out to have landed leads to its hold, also after a restart', async () => {
  const saved = Draft.parse(await checkout([new Unreachable()]).submit());
  const landed = held('landed', 'morning');
  const { submit, requests, announced } = checkout([], saved, [landed], landed);
  await submit();
  expect([requests, announced]).toEqual([[], ['landed']]);
});

test('if that hold has lapsed since, a new one is made', async () => {
  const saved = Draft.parse(await checkout([new Unreachable()]).submit());
  const { submit, announced } = checkout([], saved, [], held('lapsed', 'morning'));
  await submit();
  expect(announced).toEqual(['hold-1']);
});

test('if the travellers have changed since, that hold is replaced', async () => {
  const saved = Draft.parse(await checkout([new Unreachable()]).submit());
  const landed = held('landed', 'morning');
  const { submit, requests } = checkout([], saved, [landed], landed);
  await submit('another passport');
  expect(requests).toMatchObject([{ replaces: 'landed' }]);
});

test('a draft that 0.1.0 saved with an unanswered request opens, and replaces the hold that it may have made', async () => {
  const sent = { content: '{}', clientId: 'old', replaces: null, bookingId: null };
  const saved = Draft.parse({ sailing: SAILING, party: TWO_ADULTS, travellers: [], exchange: null, sent });
  const { submit, requests } = checkout([], saved, [held('landed', 'morning')]);
  await submit();
  expect(requests).toMatchObject([{ replaces: 'landed' }]);
});

test('going on with nothing changed keeps the hold, and a change replaces it', async () => {
  const { submit, requests, announced } = checkout();
  await submit();
  await submit();
  await submit('another passport');
  expect(announced).toEqual(['hold-1', 'hold-1', 'hold-2']);
  expect(requests.map(({ replaces }) => replaces)).toEqual([null, 'hold-1']);
});

test('a taken place is dropped and named, the rest stays, and the next try is sent', async () => {
  const { actor, submit, requests } = checkout([tripRefusals.place_taken({ placeIds: ['1A'] })]);
  actor.send({ type: 'edit', key: 1, change: { placeId: '1A', phone: '900' } });
  actor.send({ type: 'edit', key: 2, change: { placeId: '1B' } });
  expect(await submit()).toMatchObject({
    lostPlaces: ['1A'],
    travellers: [{ placeId: null, phone: '900' }, { placeId: '1B' }],
  });
  await submit();
  expect(requests).toHaveLength(2);
});

test('another voyage and party keep the people but not their places', () => {
  const { actor } = checkout();
  const person = { documentId: 'passport', typed: null };
  actor.send({ type: 'edit', key: 1, change: { placeId: '1A', person } });
  actor.send({ type: 'open', sailing: { ...SAILING, voyageId: 'noon' }, party: { adult: 1, child: 1, concession: 0 } });
  expect(actor.getSnapshot().context.travellers).toMatchObject([
    { fareType: 'adult', placeId: null, person },
    { fareType: 'child', person: { documentId: null } },
  ]);
});

test('a document that was not to be saved leaves the phone with the purchase', async () => {
  const { actor, submit } = checkout();
  const typed = { type: 'passport', number: '4500123456', fullName: 'Test Guest', birthDate: '1990-01-15' } as const;
  actor.send({ type: 'edit', key: 1, change: { person: { documentId: null, typed } } });
  await submit(typed.number);
  actor.send({ type: 'paid', bookingId: 'hold-1' });
  expect(JSON.stringify(Draft.parse(actor.getSnapshot().context))).not.toContain(typed.number);
});

const PAYING = [{ status: 'pending' }];
test.each([
  [
    'the one on this voyage, even while it is being paid',
    [held('a', 'noon'), held('b', 'morning', 'bolgar', PAYING)],
    'b',
  ],
  ['none for another sailing of the route', [held('a', 'noon')], undefined],
  ['none that is being paid elsewhere', [held('a', 'noon', 'samara', PAYING)], undefined],
  ['none on another route', [held('a', 'x', 'bolgar'), held('b', 'y', 'bolgar')], undefined],
  ['the oldest when there is no room', ['a', 'b', 'c'].map((id) => held(id, id, 'bolgar')), 'c'],
])('a new hold replaces %s', (_, holds, replaced) => {
  expect(holdToReplace(SAILING, holds)?.id).toBe(replaced);
});

test('going on after being told how free places fall short accepts that, unless the party was edited since', async () => {
  const split = saleRefusals.seating_falls_short({ seatingNotes: ['split'], total: 0 });
  const { actor, submit, requests } = checkout([split, split]);
  await submit();
  actor.send({ type: 'add' });
  await submit();
  await submit();
  expect(requests.map(({ seatingNotes }) => seatingNotes)).toEqual([[], [], ['split']]);
});
