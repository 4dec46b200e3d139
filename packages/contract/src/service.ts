import { z } from 'zod';
import { Time } from './fields.ts';
import { route } from './route.ts';

export const ServiceInfo = z.object({
  mode: z.enum(['demo', 'serve']),
  now: Time,
  mapStyleUrl: z.string(),
  takesCrashReports: z.boolean().optional(),
});
export type ServiceInfo = z.infer<typeof ServiceInfo>;

export const getReady = route({
  method: 'GET',
  path: '/api/ready',
  access: 'public',
  summary: 'Answers 200 once the server can take requests, with what the apps need to know about it',
  reply: ServiceInfo,
});

/** The map's style for a theme. `mapStyleUrl` may hold `{theme}`; otherwise the dark theme goes in its query. */
export function themedStyleUrl(url: string, theme: 'light' | 'dark'): string {
  if (url.includes('{theme}')) return url.replaceAll('{theme}', theme);
  return theme === 'dark' ? `${url}${url.includes('?') ? '&' : '?'}theme=dark` : url;
}
