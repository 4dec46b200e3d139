export { BoatPhoto } from './boat-photo.tsx';
export { CaptainLine } from './captain-line.tsx';
