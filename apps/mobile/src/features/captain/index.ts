export { AfterCancelBanner } from './after-cancel.tsx';
export { boatAt, useBoat } from './boat-state.ts';

export { Duty } from './duty.tsx';
export { DutyWarning } from './duty-warning.tsx';
export { LocationBanner } from './location-banner.tsx';
export { PendingBadge, useIsUnsent } from './pending-badge.tsx';
export { BoatRow, CaptainsTab, Standing } from './standing.tsx';
export { FareField, fareAsTyped, TypedFare, typedInteger } from './typed-fields.tsx';
export { useHasOnlyOwnBoat } from './use-has-only-own-boat.ts';
