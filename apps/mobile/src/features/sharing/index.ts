export { ShareRow } from './share-row.tsx';
