import { LINK_KINDS } from '@river-ferry/domain/links';
import { z } from 'zod';
import { ById } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

const link = {
  path: '/api/links/:kind/:id',
  access: 'user',
  params: ById.extend({ kind: z.enum(LINK_KINDS) }),
  reply: z.object({ url: z.string().nullable().describe('Opens with no account. Null when nothing is shared') }),
} as const;

export const linkRefusals = refusals({
  not_shareable: { status: 409, message: 'Only a ticket that stands or a ride under way can be shared.' },
});

export const getLink = route({ ...link, method: 'GET', summary: 'The live link to an own ticket or taxi ride' });

export const createLink = route({
  ...link,
  method: 'PUT',
  summary: 'Share an own ticket or taxi ride. Asking again gives the same link',
});

export const revokeLink = route({ ...link, method: 'DELETE', summary: 'Make the link stop working, for good' });
