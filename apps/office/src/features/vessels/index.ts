export { DeckPlan, type PlaceLook } from './deck-plan.tsx';
