import { Unreachable } from '@river-ferry/contract/client';
import { taxiRefusals } from '@river-ferry/contract/taxi';
import { expect, test } from 'vitest';
import { createActor, waitFor } from 'xstate';
import { orderMachine } from './order-machine.ts';

function start(stage, outcomes = []) {
  const sent = [];
  let serial = 0;
  const ports = {
    newId: () => `id-${++serial}`,
    async accept(acceptance) {
      sent.push(acceptance);
      const outcome = outcomes.shift();
      if (outcome instanceof Error) throw outcome;
      return outcome;
    },
  };
  const actor = createActor(orderMachine, { input: { ports, stage } }).start();
  const accept = (offerId) => {
    actor.send({ type: 'accept', offerId });
    return waitFor(actor, (state) => !state.matches({ open: 'accepting' }));
  };
  return { actor, accept, sent };
}

test('an acceptance with no answer is repeated to the letter, and a refused one is not', async () => {
  const { accept, sent } = start('offered', [new Unreachable(), taxiRefusals.captain_taken(), { status: 'accepted' }]);
  await accept('a');
  expect((await accept('a')).context.error).toMatchObject({ code: 'captain_taken' });
  expect((await accept('a')).value).toBe('underWay');
  expect(sent.map(({ clientId }) => clientId)).toEqual(['id-1', 'id-1', 'id-2']);
});

test('a tap on a second offer while the first is being accepted sends nothing', async () => {
  const { actor, accept, sent } = start('offered', [{ status: 'accepted' }]);
  actor.send({ type: 'accept', offerId: 'a' });
  await accept('b');
  expect(sent).toMatchObject([{ offerId: 'a' }]);
});

test('the reason for a lost race stays while offers come and go', async () => {
  const { actor, accept } = start('offered', [taxiRefusals.captain_taken()]);
  await accept('a');
  actor.send({ type: 'seen', stage: 'searching' });
  expect(actor.getSnapshot().context.error).toMatchObject({ code: 'captain_taken' });
});

test('it resumes at any stage, and comes back from a cancellation that was refused', () => {
  const { actor } = start('cancelled');
  expect(actor.getSnapshot().value).toBe('ended');
  actor.send({ type: 'seen', stage: 'arriving' });
  expect(actor.getSnapshot().value).toBe('underWay');
});
