export { VoyagesScreen as default } from '../../../../features/crew/voyages-screen.tsx';
