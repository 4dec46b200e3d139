export { SharedSearchScreen as default } from '../../../features/shared-search/shared-search-screen.tsx';
