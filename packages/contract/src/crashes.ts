import { z } from 'zod';
import { getReady, ServiceInfo } from './service.ts';

/** Takes no token, since an app may crash before sign-in. It exists only where crash reports are turned on. */
export const CRASH_PATH = '/crashes';

const MAX_FRAMES = 30;
const ERROR_NAME = /^\w{1,60}$/;
const FRAME = /([\w.-]{1,80}\.(?:[cm]?js|tsx?|bundle|jsbundle|hbc)):(\d{1,9}):(\d{1,9})\)?$/;

/** Where code failed, and nothing else: an error's message may quote whatever a person typed. */
export const Crash = z.object({
  name: z.string().regex(ERROR_NAME),
  /** `file:line:column`, innermost first. */
  frames: z.array(z.string().regex(new RegExp(`^${FRAME.source}`))).max(MAX_FRAMES),
});
export type Crash = z.infer<typeof Crash>;

export const AppCrash = Crash.extend({ app: z.enum(['passenger', 'captain', 'office']) });
export type AppCrash = z.infer<typeof AppCrash>;

export function crashOf(error: unknown): Crash {
  if (!(error instanceof Error)) return { name: 'Unknown', frames: [] };
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.flatMap((line) => FRAME.exec(line)?.slice(1).join(':') ?? []).slice(0, MAX_FRAMES);
  return { name: ERROR_NAME.test(error.name) ? error.name : 'Error', frames };
}

type Fetch = (
  url: string,
  request?: { method: string; headers: Record<string, string>; body: string },
) => Promise<{ json(): Promise<unknown> }>;

/** Sends nothing unless the server asks for reports. It uses no other part of the app, and never fails. */
export async function reportCrash(fetch: Fetch, origin: string, app: AppCrash['app'], error: unknown): Promise<void> {
  try {
    const service = ServiceInfo.parse(await (await fetch(origin + getReady.path)).json());
    if (!service.takesCrashReports) return;
    const body = JSON.stringify({ app, ...crashOf(error) });
    await fetch(origin + CRASH_PATH, { method: 'POST', headers: { 'content-type': 'application/json' }, body });
  } catch {
    // With no signal the report is lost, which is better than a second crash.
  }
}
