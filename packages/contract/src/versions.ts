import { z } from 'zod';
import { refusals } from './refusal.ts';

/** The release that this code belongs to. The apps and the back office name it in each request. */
export const APP_VERSION = '0.1.0';
export const APP_VERSION_HEADER = 'x-app-version';
export const VERSION_PATTERN = /^\d{1,6}\.\d{1,6}\.\d{1,6}$/;
export const UPGRADE_REQUIRED = 426;

export function isEarlier(version: string, other: string): boolean {
  return version.localeCompare(other, 'en', { numeric: true }) < 0;
}

export const versionRefusals = refusals({
  app_outdated: {
    status: UPGRADE_REQUIRED,
    message: 'This server needs version {minVersion} of the app, or a later one.',
    facts: z.object({ minVersion: z.string() }),
  },
});
