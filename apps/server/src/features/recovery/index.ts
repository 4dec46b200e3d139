import { changeMyNumber, changeNumberByLink, requestNumberLink } from '@river-ferry/contract/recovery';
import { DAY } from '@river-ferry/domain/time';
import { and, isNotNull, or, sql } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { commitBeforeRefusing, handle, handleWrite } from '../../infra/handlers.ts';
import { enqueue } from '../../infra/jobs/queue.ts';
import { spendQuota } from '../../infra/quota.ts';
import { spellingsOf } from '../../providers/mail/address.ts';
import { lockLink, readProfile, spendGuess } from '../accounts/index.ts';
import { users } from '../accounts/tables.ts';
import { numberLostJob, recoveryLetters } from './letters.ts';
import { lockAccount, moveToNumber } from './numbers.ts';
import { proofEndpoints } from './proofs.ts';

export { lockAccount, moveToNumber } from './numbers.ts';

const LINKS_PER_DAY = 3;

/** Getting into a dormant account, and moving an account between numbers. */
export const recoveryFeature: Feature = {
  endpoints: [
    ...proofEndpoints,
    handle(changeMyNumber, (app, { caller: { userId }, body: { phone, code } }) =>
      commitBeforeRefusing(app, async (tx) => {
        const profile = await readProfile(tx, userId);
        // The same request again, after its reply was lost.
        if (profile.phone === phone && !profile.hasLostNumber) return profile;
        const refusal = await spendGuess(tx, phone, code);
        if (refusal) return refusal;
        await moveToNumber(tx, await lockAccount(tx, userId), phone);
        return readProfile(tx, userId);
      }),
    ),
    handle(changeNumberByLink, (app, { body: { link, phone, code } }) =>
      commitBeforeRefusing(app, async (tx) => {
        const { userId } = await lockLink(tx, 'number', link);
        const refusal = await spendGuess(tx, phone, code);
        if (refusal) return refusal;
        await moveToNumber(tx, await lockAccount(tx, userId), phone);
        return {};
      }),
    ),
    handleWrite(requestNumberLink, async (tx, { body: { email } }) => {
      const spellings = spellingsOf(email).map((spelling) => sql`lower(${users.email}) = lower(${spelling})`);
      const isIt = and(isNotNull(users.lostPhone), or(...spellings));
      for (const { userId } of await tx.db.select({ userId: users.id }).from(users).where(isIt)) {
        // Past the limit the reply is the same, or it would tell that the account exists.
        const wait = await spendQuota(tx, `number links to ${userId}`, LINKS_PER_DAY, DAY);
        if (wait === null) enqueue(tx, numberLostJob, { userId });
      }
      return {};
    }),
  ],
  jobs: recoveryLetters,
};
