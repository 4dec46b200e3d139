import { formats } from './format.ts';
import { bearing, coordinatesText, distanceKm, type Point } from './geo.ts';
import type { Language } from './language.ts';

interface Names {
  name: string;
  nameEn: string;
}

/** A point on the map, with the pier that is near enough to name it. Old pins don't say where their pier is. */
export interface NamedPoint extends Point {
  pier: (Names & Partial<Point>) | null;
}

/** Nearer than this, whoever comes to the pier finds whoever waits at the pin. */
const AT_PIER_KM = 0.15;

const DIRECTIONS: Record<Language, string[]> = {
  en: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
  ru: ['на север', 'на СВ', 'на восток', 'на ЮВ', 'на юг', 'на ЮЗ', 'на запад', 'на СЗ'],
};

/** "Kazan" at the pier, "Kazan (900 m N)" near it, and coordinates anywhere else. */
export function pinName(pin: NamedPoint): Names {
  if (!pin.pier) return { name: coordinatesText(pin), nameEn: coordinatesText(pin) };
  const { name, nameEn, lat = pin.lat, lon = pin.lon } = pin.pier;
  const km = distanceKm({ lat, lon }, pin);
  if (km <= AT_PIER_KM) return { name, nameEn };
  const sector = Math.round(bearing({ lat, lon }, pin) / 45) % 8;
  const offset = (language: Language): string =>
    `(${formats[language].distance(km * 1000)}\u00A0${DIRECTIONS[language][sector]})`;
  return { name: `${name} ${offset('ru')}`, nameEn: `${nameEn || name} ${offset('en')}` };
}

/** A point with what a pin keeps of the pier beside it. The point itself doesn't move. */
export function pinBeside(
  { lat, lon }: Point,
  pier: (Names & Point & { id: string }) | null,
): Point & { pier: typeof pier } {
  return {
    lat,
    lon,
    pier: pier && { id: pier.id, name: pier.name, nameEn: pier.nameEn, lat: pier.lat, lon: pier.lon },
  };
}
