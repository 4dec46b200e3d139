import { APP_VERSION_HEADER, isEarlier, VERSION_PATTERN, versionRefusals } from '@river-ferry/contract/versions';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings.ts';

/** A script names no version, and is served. */
export function requireAppVersion({ minAppVersion }: Settings, { headers }: FastifyRequest): void {
  const version = String(headers[APP_VERSION_HEADER]);
  if (minAppVersion && VERSION_PATTERN.test(version) && isEarlier(version, minAppVersion)) {
    throw versionRefusals.app_outdated({ minVersion: minAppVersion });
  }
}
