export { Paged } from './paged.tsx';
export { RevisionList } from './revision-list.tsx';
export { VoyageBrowser } from './voyage-browser.tsx';
