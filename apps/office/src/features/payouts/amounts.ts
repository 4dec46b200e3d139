import type { PayeeKind } from '@river-ferry/contract/office/payouts';

/** A captain earns only once a ride has ended. */
export function amountsOf(kind: PayeeKind): ('owed' | 'unearned' | 'paidOut')[] {
  return kind === 'carrier' ? ['owed', 'unearned', 'paidOut'] : ['owed', 'paidOut'];
}
