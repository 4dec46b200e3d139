/** Browsers allow a new tab only in answer to a tap, so call these from one, before any `await`. */
export async function openLink(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const openPage = openLink;

/** A tab that was opened with `noopener` is out of reach. */
export function closePage(): void {}

export function openInMaps({ lat, lon }: { lat: number; lon: number }, _label: string): Promise<void> {
  return openLink(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=16/${lat}/${lon}`);
}
