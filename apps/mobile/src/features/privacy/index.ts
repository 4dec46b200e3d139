export { openPolicy } from './policy.ts';
export { PrivacyRow } from './privacy-row.tsx';
