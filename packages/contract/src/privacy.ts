import { z } from 'zod';
import { Done } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const DELETION_OBSTACLES = ['upcoming_trip', 'active_ride', 'unsettled_money', 'last_admin'] as const;
export type DeletionObstacle = (typeof DELETION_OBSTACLES)[number];

export const UNSETTLED_MONEY = [
  'payment_pending',
  'payment_with_staff',
  'refund_pending',
  'ride_never_started',
  'dispute_open',
  'shift_open',
  'fare_owed',
  'earnings_unsettled',
] as const;
export type UnsettledMoney = (typeof UNSETTLED_MONEY)[number];

const Obstacles = z.object({
  obstacles: z.array(z.enum(DELETION_OBSTACLES)),
  unsettled: z.array(z.enum(UNSETTLED_MONEY)).describe('What `unsettled_money` stands for'),
});
export type Obstacles = z.infer<typeof Obstacles>;

export const privacyRefusals = refusals({
  deletion_must_wait: { status: 409, message: "The account can't be deleted yet: {obstacles}.", facts: Obstacles },
});

export const exportMyData = route({
  method: 'GET',
  path: '/api/me/export',
  access: 'user',
  summary: 'All that the service holds about the caller, as a JSON file',
  reply: 'file',
});

export const getDeletionObstacles = route({
  method: 'GET',
  path: '/api/me/deletion',
  access: 'user',
  summary: 'What must end before the account can be deleted',
  reply: Obstacles,
});

export const deleteMyAccount = route({
  method: 'DELETE',
  path: '/api/me',
  access: 'user',
  summary: 'Erase the personal data and end every session. Amounts stay in the books',
  reply: Done,
});
