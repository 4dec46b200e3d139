import { z } from 'zod';
import { QueuedAction } from './actions.ts';
import { ById, Done, Id, line, listOf, Time } from './fields.ts';
import { isRefusal } from './refusal.ts';
import { route } from './route.ts';

export const DeviceFacts = z.object({
  key: z.string().min(32).max(100).describe('A random secret that the device keeps, also after signing out'),
  app: z.enum(['passenger', 'captain', 'office']),
  model: line(60, 0),
});
export type DeviceFacts = z.infer<typeof DeviceFacts>;

/** A `not_signed_in` with one of these as its `wipe` tells the device to erase what it has saved. */
export const WipeCause = z.enum(['account_deleted', 'signed_out_elsewhere']);
export type WipeCause = z.infer<typeof WipeCause>;

export function wipeCauseOf(error: unknown): WipeCause | undefined {
  return isRefusal(error, 'not_signed_in') ? WipeCause.safeParse(error.facts.wipe).data : undefined;
}

export const Device = z.object({
  id: Id,
  app: z.string().nullable(),
  model: z.string().nullable(),
  signedInAt: Time,
  usedAt: Time.describe('To within a day'),
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof Device>;

export const listDevices = route({
  method: 'GET',
  path: '/api/me/devices',
  access: 'user',
  summary: 'Where the account is signed in, newest first',
  reply: listOf(Device),
});

export const signOutDevice = route({
  method: 'DELETE',
  path: '/api/me/devices/:id',
  access: 'user',
  summary: 'Sign a device out and have it wipe itself',
  params: ById,
  reply: Done,
});

export const signOutOtherDevices = route({
  method: 'DELETE',
  path: '/api/me/devices',
  access: 'user',
  summary: 'Sign out every device but this one',
  reply: Done,
});

export const MAX_HANDED_OVER = 200;

export const handOverUnsent = route({
  method: 'POST',
  path: '/api/auth/handover',
  access: 'public',
  summary: "Give a wiped device's unsent scans and sales to the attention list. They are not carried out",
  body: z.object({
    token: z.string().max(200).describe('Of the session that was told to wipe or, with `userId`, of a live one'),
    userId: Id.optional().describe('Whose work it is, when another account has signed in on the device'),
    actions: z.array(QueuedAction).max(MAX_HANDED_OVER),
  }),
  reply: Done,
});
