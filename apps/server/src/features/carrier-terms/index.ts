import { getOwnTerms, saveOwnTerms } from '@river-ferry/contract/office/carrier-terms';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import { audit } from '../audit/index.ts';
import { type Carrier, carriers } from '../carriers/tables.ts';

function theCarrier([carrier]: Carrier[]): Carrier {
  if (!carrier) throw commonRefusals.not_found({ what: 'carrier' });
  return carrier;
}

export const carrierTermsFeature: Feature = {
  endpoints: [
    handleRead(getOwnTerms, async ({ db }, { caller }) =>
      theCarrier(await db.select().from(carriers).where(eq(carriers.id, caller.staff.carrierId))),
    ),
    handleWrite(saveOwnTerms, async (tx, { caller, body }) => {
      const { carrierId } = caller.staff;
      audit(tx, caller, 'carrier.terms', carrierId, body);
      return theCarrier(await tx.db.update(carriers).set(body).where(eq(carriers.id, carrierId)).returning());
    }),
  ],
};
