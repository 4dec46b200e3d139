import { isDeepStrictEqual } from 'node:util';
import { isRefusal } from '@river-ferry/contract/refusal';
import { SECOND } from '@river-ferry/domain/time';
import { POLL_INTERVAL, POLLS_PER_FULL_ROUND } from '../../apps/mobile/src/sync/account.ts';
import type { Handset, Screen } from '../handset.ts';
import type { Stage } from '../stage.ts';

/** What a new phone would get. A row that the list leaves out but the phone still has is asked for by itself. */
async function readFromServer(phone: Handset, { resource, params }: Screen, shownKeys: string[]): Promise<unknown[]> {
  const { api, userId } = phone.person;
  const scope = { api, userId, params };
  const blank = {
    now: phone.stage.now(),
    saved: resource.fromRows([]),
    refreshedAt: null,
    savePart: async () => undefined,
  };
  const rows = await resource.fetch({ ...scope, ...blank }).then((data) => [...resource.toRows(data)], nothingIfDenied);
  for (const key of shownKeys.filter((shown) => !rows.map(resource.key).includes(shown))) {
    rows.push(...((await resource.fetchRow?.({ ...scope, key }).then((row) => [row], nothingIfDenied)) ?? []));
  }
  return rows;
}

function nothingIfDenied(error: unknown): unknown[] {
  if (isRefusal(error, 'not_found')) return [];
  throw error;
}

function differences(shown: unknown, held: unknown, path: string): string[] {
  if (isDeepStrictEqual(shown, held)) return [];
  if (!(shown instanceof Object && held instanceof Object)) {
    return [`${path} is ${JSON.stringify(shown)} there, and ${JSON.stringify(held)} on the server`];
  }
  return Object.keys({ ...shown, ...held }).flatMap((key) =>
    differences(Reflect.get(shown, key), Reflect.get(held, key), `${path}.${key}`),
  );
}

/** No event tells of these. They reach a phone with its five-minute round, or when their screen is opened. */
function isUnannounced(resource: string, row: unknown, field: string): boolean {
  if (field.startsWith('.version')) return true;
  const status = row instanceof Object && Reflect.get(row, 'status');
  if (resource === 'bookings') return ['refunded', 'expired', 'failed'].includes(status) && field.startsWith('.trip');
  return /\.captain\.rating/.test(field);
}

async function findLags(phone: Handset, screen: Screen): Promise<{ detail: string; isUnannounced: boolean }[]> {
  const { resource, params } = screen;
  const byKey = (rows: readonly unknown[]): Map<string, unknown> =>
    new Map(rows.map((row) => [resource.key(row), row]));
  const shown = byKey(resource.toRows(phone.sees(resource, params)));
  const held = byKey(await readFromServer(phone, screen, [...shown.keys()]));
  return [...new Set([...shown.keys(), ...held.keys()])].flatMap((key) =>
    differences(shown.get(key), held.get(key), '').map((field) => ({
      detail: `${phone.name}'s ${resource.name} ${key}${field}`,
      isUnannounced: isUnannounced(resource.name, held.get(key), field),
    })),
  );
}

/** Once the faults have stopped, and with nobody pulling to refresh. */
export async function checkScreens(stage: Stage, phones: readonly Handset[]): Promise<void> {
  const lagging: [Handset, Screen][] = [];
  for (const phone of phones) {
    for (const screen of phone.screens.values()) {
      const lags = await findLags(phone, screen);
      const fault = lags.find((lag) => !lag.isUnannounced);
      if (fault) stage.violate('phones', fault.detail);
      else if (lags.length > 0) lagging.push([phone, screen]);
    }
    if (lagging.at(-1)?.[0] !== phone) phone.device.kill();
  }
  if (lagging.length === 0) return;

  for (let poll = 0; poll < POLLS_PER_FULL_ROUND; poll += 1) {
    await stage.leap(POLL_INTERVAL);
    await stage.pass(SECOND);
  }
  for (const [phone, screen] of lagging) {
    const [lag] = await findLags(phone, screen);
    if (lag) stage.violate('phones', `Even after five minutes, ${lag.detail}`);
  }
}
