export { applyRevisions } from './apply.ts';
export { Preview } from './preview.ts';
export {
  differsFrom,
  hasBegun,
  isSpokenFor,
  movedSailing,
  type Offer,
  type Proposal,
  reviseVoyages,
  type VoyageRevision,
} from './revise.ts';
