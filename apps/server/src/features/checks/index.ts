export { FAULTS, type Fault } from './fault.ts';
export { findFaults } from './invariants.ts';
export { type Period, reconcile } from './reconcile.ts';
