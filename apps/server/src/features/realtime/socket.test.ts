import { once } from 'node:events';
import { signOut } from '@river-ferry/contract/accounts';
import {
  CLOSE_CODES,
  MAX_FRAME_BYTES,
  MAX_FRAMES_PER_WINDOW,
  MAX_SOCKETS_PER_USER,
  MAX_TOPICS,
  RATE_WINDOW,
  report,
  SILENCE_LIMIT,
} from '@river-ferry/contract/realtime';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { changed, topic } from '@river-ferry/contract/topics';
import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { addPerson, addVoyage, createWorld, hold } from '../../testing/index.ts';
import { openSocket } from '../../testing/sockets.ts';
import { openSession } from '../accounts/index.ts';
import { ROUTINE_CHECK_INTERVAL } from './connection.ts';
import { createGateway } from './gateway.ts';
import { handleReport } from './index.ts';

/** A server with one more guarded topic, which its `members` may follow. */
async function setUp() {
  const members = new Set();
  const guard = { kind: 'messages', mayFollow: async (_, caller) => members.has(caller.userId) };
  const world = await createWorld({ features: [{ topics: [guard] }] });
  const origin = await world.listen();
  const person = await addPerson(world);
  members.add(person.userId);
  const chat = topic('messages', world.random.uuid());
  const say = (data) => world.app.hub.publish(chat, { kind: 'data', what: 'text', data });
  const socket = await openSocket(origin, person.token);

  async function tick(times) {
    for (let count = 0; count < times; count++) {
      world.clock.advance(RATE_WINDOW);
      await new Promise(setImmediate);
    }
  }
  return { world, origin, person, members, guard, chat, say, socket, tick };
}

describe('access', () => {
  test("events reach a topic's subscribers until they unsubscribe", async () => {
    const { world, person, socket } = await setUp();
    const voyage = await addVoyage(world);
    const [own, places] = [topic('user', person.userId), topic('trip_places', voyage.id)];
    expect(await socket.subscribe(own, places)).toEqual([own, places]);
    const { id } = await hold(world, person, voyage);
    expect(await socket.eventsOn(own)).toEqual([changed('booking', id)]);
    expect(await socket.eventsOn(places)).toEqual([changed('places', voyage.id)]);

    socket.send({ type: 'unsubscribe', topics: [places] });
    await socket.sync();
    await hold(world, person, voyage);
    expect(await socket.eventsOn(places)).toHaveLength(1);
  });

  test("someone else's topic is refused like one that doesn't exist, and brings nothing", async () => {
    const { world, origin, person, chat, say } = await setUp();
    const stranger = await openSocket(origin, (await addPerson(world)).token);
    const asked = [chat, topic('user', person.userId), 'user:', "user:1' or 1=1", `nothing:${person.userId}`, ''];
    expect(await stranger.subscribe(...asked)).toEqual([]);
    const error = commonRefusals.not_found({ what: 'topic' }).body;
    expect(stranger.framesOf('dropped')).toEqual(asked.map((topic) => ({ type: 'dropped', topic, error })));
    say('secret');
    expect(await stranger.eventsOn(chat)).toEqual([]);
  });

  test.each([
    ['no hello', { type: 'subscribe', topics: [] }],
    ['a wrong token', { type: 'hello', token: 'wrong' }],
  ])('%s closes the socket', async (_, frame) => {
    const { origin } = await setUp();
    const socket = await openSocket(origin);
    socket.send(frame);
    expect(await socket.closed).toBe(CLOSE_CODES.notSignedIn);
    expect(socket.frames).toMatchObject([{ type: 'refused', error: { code: 'not_signed_in' } }]);
  });

  test('from the moment that access ends no event gets through; while it lasts none is lost', async () => {
    const { world, members, chat, say, socket } = await setUp();
    await socket.subscribe(chat);
    world.app.hub.recheck(chat);
    say('during a check');
    await socket.sync();
    members.clear();
    world.app.hub.recheck(chat);
    say('secret');
    expect(await socket.eventsOn(chat)).toMatchObject([{ data: 'during a check' }]);
    expect(socket.framesOf('dropped')).toMatchObject([{ topic: chat }]);
  });

  test('access that ends unannounced is found by the routine check', async () => {
    const { members, chat, socket, tick } = await setUp();
    await socket.subscribe(chat);
    members.clear();
    for (let time = 0; time < ROUTINE_CHECK_INTERVAL; time += RATE_WINDOW) {
      await tick(1);
      await socket.sync();
    }
    expect(socket.framesOf('dropped')).toMatchObject([{ topic: chat }]);
  });

  test('a check that fails closes the socket instead of leaving the topic open', async () => {
    const { world, guard, chat, say, socket } = await setUp();
    world.app.log.level = 'silent';
    await socket.subscribe(chat);
    guard.mayFollow = () => Promise.reject(new Error('Failed on purpose'));
    world.app.hub.recheck(chat);
    say('secret');
    expect(await socket.closed).toBe(CLOSE_CODES.serverError);
    expect(socket.framesOf('event')).toEqual([]);
  });

  test("signing out closes that session's socket and leaves the user's other phone alone", async () => {
    const { world, origin, person, chat, say, socket } = await setUp();
    const otherPhone = await openSocket(origin, await world.app.transaction((tx) => openSession(tx, person.userId)));
    await Promise.all([socket.subscribe(chat), otherPhone.subscribe(chat)]);
    await person.api(signOut);
    say('after');
    expect(await socket.closed).toBe(CLOSE_CODES.notSignedIn);
    expect(socket.framesOf('event')).toEqual([]);
    expect(await otherPhone.eventsOn(chat)).toHaveLength(1);
  });
});

describe('limits', () => {
  test('a malformed frame is told why, and the socket goes on', async () => {
    const { person, socket } = await setUp();
    const frames = [
      'not json',
      '['.repeat(4000) + ']'.repeat(4000),
      'null',
      Buffer.from([0, 255, 1]),
      '{"type":"shout"}',
      '{"type":"subscribe","topics":[1]}',
      '{"type":"report","name":"none","payload":1}',
      JSON.stringify({ type: 'hello', token: person.token }),
    ];
    for (const frame of frames) socket.wire.send(frame);
    await socket.sync();
    const errors = socket.framesOf('refused').map(({ error }) => error);
    expect(errors.map(({ code }) => code)).toEqual(frames.map(() => 'invalid_request'));
    expect(errors[0].message).toBe('A frame must be JSON');
    expect(errors[5].message).toContain('topics.0');
  });

  test('an oversized frame closes the socket', async () => {
    const { socket } = await setUp();
    socket.wire.send('x'.repeat(MAX_FRAME_BYTES + 1));
    expect(await socket.closed).toBe(1009);
  });

  test('too many frames close the socket, and the allowance renews', async () => {
    const { socket, tick } = await setUp();
    const flood = (count) => Array.from({ length: count }, () => socket.send({ type: 'unsubscribe', topics: [] }));
    for (let round = 0; round < 2; round++) {
      await tick(1);
      flood(MAX_FRAMES_PER_WINDOW - 1);
      await socket.sync();
    }
    flood(1);
    expect(await socket.closed).toBe(CLOSE_CODES.tooFast);
    expect(socket.frames.at(-1).error.code).toBe('rate_limited');
  });

  test('topics and sockets are limited in number', async () => {
    const { world, origin, person, chat, socket } = await setUp();
    const topics = Array.from({ length: MAX_TOPICS }, () => topic('messages', world.random.uuid()));
    expect(await socket.subscribe(...topics)).toEqual(topics);
    expect(await socket.subscribe(chat)).toEqual([]);
    expect(socket.framesOf('dropped')).toMatchObject([{ error: { code: 'too_many_topics' } }]);

    for (let count = 1; count < MAX_SOCKETS_PER_USER; count++) await openSocket(origin, person.token);
    await expect(openSocket(origin, person.token)).rejects.toThrow('too_many_sockets');
    socket.wire.close();
    await vi.waitFor(() => openSocket(origin, person.token));
  });

  test('a silent socket is closed, sooner if it never said hello', async () => {
    const { origin, person, socket, tick } = await setUp();
    const [mute, talkative] = [await openSocket(origin), await openSocket(origin, person.token)];
    await tick(2);
    expect(await mute.closed).toBe(CLOSE_CODES.silent);
    await talkative.sync();
    await tick(SILENCE_LIMIT / RATE_WINDOW - 2);
    expect(await socket.closed).toBe(CLOSE_CODES.silent);
    await talkative.sync();
  });

  test('a reader that stops reading is cut off, and others go on', async () => {
    const { origin, person, chat, say, socket } = await setUp();
    const reader = await openSocket(origin, person.token);
    await Promise.all([socket.subscribe(chat), reader.subscribe(chat)]);
    socket.wire.pause();
    // Well past what the kernel buffers.
    const sent = 1000;
    for (let count = 0; count < sent; count++) {
      say('x'.repeat(30_000));
      await once(reader.wire, 'message');
    }
    socket.wire.resume();
    expect(await socket.closed).toBe(1006);
    expect(socket.framesOf('event').length).toBeLessThan(sent);
    expect(await reader.eventsOn(chat)).toHaveLength(sent);
  });
});

test('reports reach their feature in order, validated and with their sender', async () => {
  const { world, person } = await setUp();
  const taken = [];
  const depth = report({ name: 'depth', payload: z.int().min(0) });
  const handler = handleReport(depth, async (_, caller, metres) => {
    if (metres === 13) throw commonRefusals.forbidden();
    taken.push([caller.userId, metres]);
  });
  const gateway = createGateway(world.app, [handler]);
  const replies = [];
  const connection = gateway.accept({ bufferedAmount: 0, send: (text) => replies.push(JSON.parse(text)), close() {} });
  connection.receive(JSON.stringify({ type: 'hello', token: person.token }));
  for (const payload of [1, -1, 13, 2]) connection.receive(JSON.stringify({ type: 'report', name: 'depth', payload }));
  await gateway.settled();
  await gateway.close();
  expect(taken).toEqual([1, 2].map((metres) => [person.userId, metres]));
  expect(replies.map(({ type, error }) => error?.code ?? type)).toEqual(['ready', 'invalid_request', 'forbidden']);
});

test('a stopping server tells its sockets, and waits for none', async () => {
  const { world, person } = await setUp();
  const instance = await world.addInstance();
  const origin = await instance.listen();
  const [listening, deaf] = [await openSocket(origin, person.token), await openSocket(origin, person.token)];
  deaf.wire.pause();
  await instance.stop();
  expect(await listening.closed).toBe(CLOSE_CODES.goingAway);
  deaf.wire.terminate();
});
