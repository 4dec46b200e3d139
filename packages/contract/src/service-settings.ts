import { z } from 'zod';
import { paragraphs } from './fields.ts';
import { ReturnRule } from './trips.ts';

const Percent = z.int().min(0).max(100);

/** A change applies to later offers and rides only. */
export const ServiceSettings = z.object({
  commissionPct: Percent,
  cancelFeePct: Percent,
  sharedRideReturnRule: ReturnRule,
  payInstructions: paragraphs(1000, 0).describe('Where a captain pays what they owe the service'),
});
export type ServiceSettings = z.infer<typeof ServiceSettings>;

export const DEFAULT_SERVICE_SETTINGS: ServiceSettings = {
  commissionPct: 0,
  cancelFeePct: 20,
  sharedRideReturnRule: [
    { hoursBefore: 2, refundPct: 100 },
    { hoursBefore: 0, refundPct: 0 },
  ],
  payInstructions: '',
};
