import { Coordinates } from '@river-ferry/contract/fields';

const DEGREES = String.raw`(-?\d{1,3}(?:[.,]\d+)?)°?`;
const PAIR = new RegExp(String.raw`^${DEGREES}(?:\s*[;,]\s*|\s+)${DEGREES}$`);

/** Latitude and longitude as maps copy them and people type them. `55,77` could be one number, so it is refused. */
export function readPoint(typed: string): Coordinates | null {
  const text = typed.trim().replaceAll('−', '-');
  if (!/[\s;.]/.test(text) && text.split(',').length !== 4) return null;
  const [lat, lon] =
    PAIR.exec(text)
      ?.slice(1)
      .map((part) => Number(part.replace(',', '.'))) ?? [];
  return Coordinates.safeParse({ lat, lon }).data ?? null;
}

export function pointText({ lat, lon }: Coordinates): string {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(6))).join(', ');
}
