import { z } from 'zod';
import { Done } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const DELETION_OBSTACLES = ['upcoming_trip', 'active_ride', 'unsettled_money', 'last_admin'] as const;
export type DeletionObstacle = (typeof DELETION_OBSTACLES)[number];

const Obstacles = z.object({ obstacles: z.array(z.enum(DELETION_OBSTACLES)) });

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
