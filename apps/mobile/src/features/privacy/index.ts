export { PrivacyRow } from './privacy-row.tsx';
