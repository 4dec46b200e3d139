import type { Pier } from './piers.ts';

type Town = [name: string, nameEn: string, lat: number, lon: number, timeZone: string, utcOffsetHours: number];

// Downstream order. The coordinates are good to 1 or 2 km and not for navigation.
const TOWNS: Town[] = [
  ['Ярославль', 'Yaroslavl', 57.637, 39.894, 'Europe/Moscow', 3],
  ['Кострома', 'Kostroma', 57.761, 40.928, 'Europe/Moscow', 3],
  ['Плёс', 'Plyos', 57.462, 41.514, 'Europe/Moscow', 3],
  ['Кинешма', 'Kineshma', 57.445, 42.172, 'Europe/Moscow', 3],
  ['Юрьевец', 'Yuryevets', 57.317, 43.113, 'Europe/Moscow', 3],
  ['Чкаловск', 'Chkalovsk', 56.772, 43.262, 'Europe/Moscow', 3],
  ['Городец', 'Gorodets', 56.642, 43.46, 'Europe/Moscow', 3],
  ['Нижний Новгород', 'Nizhny Novgorod', 56.33, 43.988, 'Europe/Moscow', 3],
  ['Макарьево', 'Makaryevo', 56.083, 45.06, 'Europe/Moscow', 3],
  ['Козьмодемьянск', 'Kozmodemyansk', 56.346, 46.572, 'Europe/Moscow', 3],
  ['Чебоксары', 'Cheboksary', 56.153, 47.258, 'Europe/Moscow', 3],
  ['Свияжск', 'Sviyazhsk', 55.772, 48.668, 'Europe/Moscow', 3],
  ['Казань', 'Kazan', 55.771, 49.092, 'Europe/Moscow', 3],
  ['Болгар', 'Bolgar', 54.988, 49.049, 'Europe/Moscow', 3],
  ['Ульяновск', 'Ulyanovsk', 54.288, 48.378, 'Europe/Ulyanovsk', 4],
  ['Тольятти', 'Tolyatti', 53.471, 49.479, 'Europe/Samara', 4],
  ['Самара', 'Samara', 53.187, 50.077, 'Europe/Samara', 4],
];

/** What an app shows until its first refresh. The demo seeds the same piers under the same ids. */
export const BUNDLED_PIERS: readonly Pier[] = TOWNS.map(([name, nameEn, lat, lon, timeZone, hours], index) => ({
  id: `b1e50000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`,
  name,
  nameEn,
  lat,
  lon,
  timeZone,
  utcOffsetMinutes: hours * 60,
}));
