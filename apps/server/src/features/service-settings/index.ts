import { getServiceSettings, saveServiceSettings } from '@river-ferry/contract/office/settings';
import { DEFAULT_SERVICE_SETTINGS, type ServiceSettings } from '@river-ferry/contract/service-settings';
import { sql } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { auditAdmin } from '../audit/index.ts';
import { serviceSettings } from './tables.ts';

// One JSON text each way: drivers disagree about a JSON value that is a bare string.
export async function readServiceSettings(scope: Scope): Promise<ServiceSettings> {
  const [row] = await scope.db
    .select({ changed: sql<Partial<ServiceSettings> | null>`json_object_agg(name, value)` })
    .from(serviceSettings);
  return { ...DEFAULT_SERVICE_SETTINGS, ...row?.changed };
}

export async function changeServiceSettings(tx: Tx, changes: Partial<ServiceSettings>): Promise<void> {
  await tx.db
    .insert(serviceSettings)
    .select(sql`select key, value from jsonb_each(${JSON.stringify(changes)}::text::jsonb)`)
    .onConflictDoUpdate({ target: serviceSettings.name, set: { value: sql`excluded.value` } });
}

export const serviceSettingsFeature: Feature = {
  endpoints: [
    handleRead(getServiceSettings, readServiceSettings),
    handleWrite(
      saveServiceSettings,
      async (tx, { caller, body }) => {
        await changeServiceSettings(tx, body);
        auditAdmin(tx, caller, 'settings.save', null, body);
        return body;
      },
      {
        // A setting has no row until it is first changed.
        lock: async ({ db }) => db.execute(sql`lock table ${serviceSettings} in exclusive mode`),
        version: readServiceSettings,
      },
    ),
  ],
};
