import { HOUR, MINUTE } from '@river-ferry/domain/time';
import { locate } from '../src/platform/location.ts';
import { notifications } from '../src/platform/notifications.ts';
import { secureStore } from '../src/platform/secure-store.ts';
import { openSqlite } from '../src/platform/sqlite.ts';
import { openExpoSqlite } from '../src/platform/sqlite-driver.ts';
import { system } from './system/index.js';

const PRIVATE = 'file:///app/Library/Private/';
const onAndroid = system.isAndroid ? test : () => undefined;
const onIos = system.isAndroid ? () => undefined : test;
const reminder = (delay) => [{ id: 'soon', title: 'Departure', body: '', path: '/', delay }];

beforeEach(() => {
  Object.assign(system, { permissions: {}, requests: [], dialogs: [], version: 34, isLocationOn: true });
  Object.assign(system, { allowsExactAlarms: false, movesUntilKilled: Infinity, ownModule: 'working' });
  Object.assign(system.answers, { notifications: 'allow', location: 'allow' });
  system.position.accuracy = 8;
  system.appState.currentState = 'active';
  for (const kept of [system.settings, system.scheduled, system.files, system.folders]) kept.clear();
});

describe('notifications', () => {
  test('the first reminder asks for permission, which then gives a push token', async () => {
    expect(await notifications.pushToken()).toBeNull();
    await notifications.schedule(reminder(HOUR));
    expect(system.dialogs).toEqual(['notifications']);
    expect(system.scheduled.has('soon')).toBe(true);
    expect(await notifications.pushToken()).toBe('ExpoPushToken[test-project]');
  });

  test('after a refusal only a tap asks again, and nothing does after "don’t ask again"', async () => {
    system.answers.notifications = 'refuse';
    await notifications.schedule(reminder(HOUR));
    await notifications.schedule(reminder(HOUR));
    expect(system.requests).toHaveLength(1);
    for (let tap = 0; tap < 3; tap++) expect(await notifications.askPermission()).toBe(false);
    expect(system.requests).toHaveLength(system.isAndroid ? 2 : 1);
  });

  test('the one question isn’t spent while the app is off the screen', async () => {
    system.appState.currentState = 'background';
    await notifications.schedule(reminder(HOUR));
    system.appState.currentState = 'active';
    await notifications.schedule(reminder(HOUR));
    expect(system.scheduled.has('soon')).toBe(true);
  });

  onAndroid('Android 12 has no dialog and needs none', async () => {
    system.version = 31;
    expect(await notifications.askPermission()).toBe(true);
    expect(system.dialogs).toEqual([]);
  });

  test.each([10 * MINUTE, 100 * MINUTE, 30 * HOUR])('a reminder due in %d ms is never late', async (delay) => {
    const before = Date.now();
    await notifications.schedule(reminder(delay));
    const { earliest, latest } = system.scheduled.get('soon');
    expect(latest).toBeLessThanOrEqual(Date.now() + delay);
    expect(earliest).toBeGreaterThanOrEqual(before + delay - HOUR);

    system.allowsExactAlarms = true;
    await notifications.schedule(reminder(delay));
    expect(system.scheduled.get('soon').earliest).toBeGreaterThanOrEqual(before + delay);
  });
});

describe('a pin from the phone’s position', () => {
  test('the first use asks, and a rough fix gives no pin', async () => {
    expect(await locate(false)).toEqual({ lat: 55.77, lon: 49.09 });
    system.position.accuracy = 900;
    expect(await locate(false)).toBe('inexact');
    expect(system.dialogs).toEqual(['location']);
  });

  test.each([
    ['refuse', 'denied'],
    ['approximate', 'approximate'],
  ])('after "%s" it says why, and only a tap on Android asks again', async (answer, problem) => {
    system.answers.location = answer;
    expect([await locate(false), await locate(false)]).toEqual([problem, problem]);
    expect(system.requests).toHaveLength(1);
    system.answers.location = 'allow';
    expect(await locate(true)).toEqual(system.isAndroid ? { lat: 55.77, lon: 49.09 } : problem);
  });

  test('location that is switched off isn’t taken for a refusal, and only a tap offers to switch it on', async () => {
    system.isLocationOn = false;
    expect(await locate(false)).toBe('switched_off');
    expect(system.dialogs).toEqual([]);
    expect(await locate(true)).toBe('switched_off');
    expect(system.dialogs).toEqual(system.isAndroid ? ['switch location on'] : []);
  });
});

onAndroid('a token that the keystore can’t decrypt is a lost session, and doesn’t stop the app', async () => {
  system.keychain.set('token', { isUndecryptable: true });
  expect(await secureStore.get('token')).toBeNull();
});

describe('the store', () => {
  for (const moves of [0, 1, 2]) {
    onIos(`leaves Documents whole, with its journal, when the app is killed after ${moves} moves`, async () => {
      const released = await openExpoSqlite();
      await released.query("create table outbox as select 'unsent' as action", []);
      system.files.set('file:///app/Documents/SQLite/river-ferry.db-journal', 'half a write');

      system.movesUntilKilled = moves;
      await openSqlite(jest.fn()).catch(() => undefined);
      system.movesUntilKilled = Infinity;

      expect(await (await openSqlite(jest.fn())).query('select action from outbox', [])).toEqual([['unsent']]);
      expect([...system.files.keys()].sort()).toEqual([`${PRIVATE}river-ferry.db`, `${PRIVATE}river-ferry.db-journal`]);
      expect(system.folders.get(PRIVATE)).toEqual({ isBackedUp: false });
    });
  }

  onAndroid('stays where 0.1.0 left it', async () => {
    await (await openExpoSqlite()).query("create table outbox as select 'unsent' as action", []);
    expect(await (await openSqlite(jest.fn())).query('select action from outbox', [])).toEqual([['unsent']]);
  });
});

test.each(['missing', 'failing'])('with the app’s own module %s, the store and reminders go on', async (fault) => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await (await openExpoSqlite()).query("create table outbox as select 'first' as action", []);
  await (await openSqlite(jest.fn())).query("insert into outbox values ('second')", []);

  system.ownModule = fault;
  await (await openSqlite(jest.fn())).query("insert into outbox values ('third')", []);
  await notifications.schedule(reminder(HOUR));
  expect(system.scheduled.get('soon').latest).toBeLessThanOrEqual(Date.now() + HOUR);
  expect(warn).toHaveBeenCalled();
  warn.mockRestore();

  system.ownModule = 'working';
  const kept = await (await openSqlite(jest.fn())).query('select action from outbox', []);
  expect(kept.flat()).toEqual(['first', 'second', 'third']);
});
