export { FAULTS, type Fault } from './fault.ts';
export { findFaults } from './invariants.ts';
export { type Period, type Reconciliation, reconcile } from './reconcile.ts';
