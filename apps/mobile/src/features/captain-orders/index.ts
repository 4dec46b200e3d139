export { OfferOutcomes } from './offer-outcomes.tsx';
