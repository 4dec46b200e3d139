import { z } from 'zod';
import { Done } from './fields.ts';
import { APPS } from './notifications.ts';
import { route } from './route.ts';

/** Android shows a push only on a channel that the app has made. */
export const PUSH_CHANNEL = 'trips';

export const setPushToken = route({
  method: 'PUT',
  path: '/api/me/push-token',
  access: 'user',
  summary: "Name this device's push token. It is forgotten when the session ends",
  body: z.object({
    app: z.enum(APPS),
    token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/, 'Not an Expo push token'),
  }),
  reply: Done,
});
