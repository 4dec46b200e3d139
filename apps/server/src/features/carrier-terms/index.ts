import { getOwnTerms, saveOwnTerms } from '@river-ferry/contract/office/carrier-terms';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { eq } from 'drizzle-orm';
import type { Call, Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import type { Scope } from '../../infra/scope.ts';
import { audit } from '../audit/index.ts';
import { type Carrier, carriers } from '../carriers/tables.ts';

function theCarrier([carrier]: Carrier[]): Carrier {
  if (!carrier) throw commonRefusals.not_found({ what: 'carrier' });
  return carrier;
}

const selectOwn = ({ db }: Scope, { caller }: Call<typeof getOwnTerms>) =>
  db.select().from(carriers).where(eq(carriers.id, caller.staff.carrierId));
const readTerms = (scope: Scope, call: Call<typeof getOwnTerms>): Promise<Carrier> =>
  selectOwn(scope, call).then(theCarrier);

export const carrierTermsFeature: Feature = {
  endpoints: [
    handleRead(getOwnTerms, readTerms),
    handleWrite(
      saveOwnTerms,
      async (tx, { caller, body }) => {
        const { carrierId } = caller.staff;
        audit(tx, caller, 'carrier.terms', carrierId, body);
        return theCarrier(await tx.db.update(carriers).set(body).where(eq(carriers.id, carrierId)).returning());
      },
      { lock: async (tx, call) => selectOwn(tx, call).for('no key update'), version: readTerms },
    ),
  ],
};
