export { BoatPhoto } from './boat-photo.tsx';
