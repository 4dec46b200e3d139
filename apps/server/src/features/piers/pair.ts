import { commonRefusals } from '@river-ferry/contract/refusal';
import type { Landing } from '@river-ferry/domain/trip';
import { inArray } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import { type PierRow, piers } from './tables.ts';

export function landingAt({ id, ...pier }: PierRow): Landing {
  return { ...pier, pierId: id };
}

export async function readPierPair({ db }: Scope, from: string, to: string): Promise<[Landing, Landing]> {
  const rows = await db
    .select()
    .from(piers)
    .where(inArray(piers.id, [from, to]));
  const [origin, destination] = [from, to].map((id) => rows.find((pier) => pier.id === id));
  if (!origin || !destination) throw commonRefusals.not_found({ what: 'pier' });
  return [landingAt(origin), landingAt(destination)];
}
