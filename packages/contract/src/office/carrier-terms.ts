import { z } from 'zod';
import { Phone, paragraphs } from '../fields.ts';
import { route } from '../route.ts';
import { CarrierTerms } from '../trips.ts';

/** The provider's numbering for fiscal receipts; 1 is "no VAT". */
const VatCode = z.int().min(1).max(12);
const OwnTerms = CarrierTerms.extend({ vatCode: VatCode });
export type OwnTerms = z.infer<typeof OwnTerms>;

export const getOwnTerms = route({
  method: 'GET',
  path: '/api/office/carrier',
  access: 'cashier',
  summary: "The terms of the caller's carrier",
  reply: OwnTerms,
});

export const saveOwnTerms = route({
  method: 'PUT',
  path: '/api/office/carrier',
  access: 'operator',
  summary: "Change the carrier's terms, for sales from now on",
  body: z
    .object({
      supportPhone: Phone.nullable(),
      childUnderAge: z.int().min(1).max(18),
      lapChildMaxAge: z.int().min(0).max(17),
      aloneFromAge: z.int().min(0).max(18).optional().describe('Left out: it stays as it is'),
      needsSexAndCitizenship: z.boolean(),
      concessionText: paragraphs(1000, 0),
      concessionTextEn: paragraphs(1000, 0),
      vatCode: VatCode,
    })
    .refine((terms) => terms.lapChildMaxAge < terms.childUnderAge, {
      path: ['lapChildMaxAge'],
      message: 'A child on a lap must be young enough for the child fare',
    }),
  shown: { version: OwnTerms.omit({ name: true }) },
  reply: OwnTerms,
});
