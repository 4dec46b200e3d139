import { taxiRefusals } from '@river-ferry/contract/taxi';
import { expect, test } from 'vitest';
import { createActor, waitFor } from 'xstate';
import { orderMachine } from './order-machine.ts';

function start(stage, outcomes = []) {
  const sent = [];
  const ports = {
    async accept(offerId) {
      sent.push(offerId);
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

test('after a refused acceptance another offer can be accepted', async () => {
  const { accept, sent } = start('offered', [taxiRefusals.captain_taken(), { status: 'accepted' }]);
  expect((await accept('a')).context.error).toMatchObject({ code: 'captain_taken' });
  expect((await accept('b')).value).toBe('underWay');
  expect(sent).toEqual(['a', 'b']);
});

test('a tap on a second offer while the first is being accepted sends nothing', async () => {
  const { actor, accept, sent } = start('offered', [{ status: 'accepted' }]);
  actor.send({ type: 'accept', offerId: 'a' });
  await accept('b');
  expect(sent).toEqual(['a']);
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
