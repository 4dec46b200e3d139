import {
  approveCaptain,
  barCaptain,
  findCaptains,
  getOfficeCaptain,
  type OfficeCaptain,
  reviewRefusals,
} from '@river-ferry/contract/office/captains';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { normalizePhone } from '@river-ferry/domain/phone';
import { isoUtc } from '@river-ferry/domain/time';
import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';
import { lockRow } from '../../infra/database/lock-row.ts';
import { hasWords } from '../../infra/database/names.ts';
import type { Feature } from '../../infra/feature.ts';
import { handleCommand, handleRead, handleWrite } from '../../infra/handlers.ts';
import { pageFrom } from '../../infra/paging.ts';
import type { Scope } from '../../infra/scope.ts';
import { users } from '../accounts/tables.ts';
import { auditAdmin } from '../audit/index.ts';
import { captainView, lockCaptain } from '../captains/index.ts';
import { captains } from '../captains/tables.ts';
import { blockCaptain, verifyCaptain } from './standing.ts';

export { blockCaptain, verifyCaptain };

async function readCaptains(scope: Scope, where: SQL | undefined, limit: number): Promise<OfficeCaptain[]> {
  const rows = await scope.db
    .select({ captain: captains, name: users.name, phone: users.phone })
    .from(captains)
    .innerJoin(users, eq(users.id, captains.id))
    .where(where)
    .orderBy(desc(captains.id))
    .limit(limit);
  return rows.map(({ captain, name, phone }) => ({
    ...captainView(scope, { ...captain, name: name ?? '', position: null }),
    phone,
    createdAt: isoUtc(captain.createdAt),
  }));
}

async function readOne(scope: Scope, id: string): Promise<OfficeCaptain> {
  const [captain] = await readCaptains(scope, eq(captains.id, id), 1);
  if (!captain) throw commonRefusals.not_found({ what: 'captain' });
  return captain;
}

function matching(text: string): SQL | undefined {
  if (text === '') return undefined;
  const phone = normalizePhone(text);
  if (phone) return eq(users.phone, phone);
  return hasWords(sql`concat_ws(' ', ${users.name}, ${captains.boatName}, ${captains.regNumber})`, text);
}

export const captainReviewFeature: Feature = {
  endpoints: [
    handleRead(findCaptains, async (scope, { query: { cursor, limit }, body: { status, text } }) => {
      const where = and(
        status && eq(captains.status, status),
        cursor ? lt(captains.id, cursor) : undefined,
        matching(text),
      );
      return pageFrom(await readCaptains(scope, where, limit + 1), limit);
    }),
    handleRead(getOfficeCaptain, (scope, { params }) => readOne(scope, params.id)),
    handleWrite(approveCaptain, async (tx, { caller, params: { id }, body }) => {
      await readOne(tx, id);
      const { status, version, boatName, regNumber, capacity } = await lockCaptain(tx, id);
      if (status === 'verified') return {};
      if (version !== body.version) throw reviewRefusals.captain_changed();
      await verifyCaptain(tx, id);
      auditAdmin(tx, caller, 'captain.verify', id, { vessel: boatName, regNumber, capacity });
      return {};
    }),
    handleCommand(
      barCaptain,
      async (tx, { caller, params: { id }, body: { reason } }) => {
        const { boat } = await readOne(tx, id);
        await blockCaptain(tx, id, reason);
        auditAdmin(tx, caller, 'captain.block', id, { vessel: boat.name, reason });
        return {};
      },
      {
        lock: (tx, { params }) => lockRow(tx, captains, params.id),
        version: (tx, { params }) => readOne(tx, params.id),
      },
    ),
  ],
};
