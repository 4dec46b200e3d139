export { MapScreen } from './map-screen.tsx';
export { type MapPin, PinMark } from './markers.tsx';
export { pinAt, pinName, routeName, routePins } from './places.ts';
export { RiverMap } from './river-map.tsx';
