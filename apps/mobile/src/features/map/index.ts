export { MapScreen } from './map-screen.tsx';
export { type MapPin, PinMark } from './markers.tsx';
export { pinAt, pinName, routePins } from './places.ts';
export { RiverMap } from './river-map.tsx';
