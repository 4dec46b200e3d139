// In order: an agent also names the browsers and systems that its own is derived from.
const BROWSERS = {
  Yandex: /YaBrowser/,
  Edge: /Edg/,
  Opera: /OPR/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  macOS: /Mac OS/,
  Linux: /Linux/,
};

/** Such as "Firefox, Windows": enough for a person to tell their devices apart. */
export function describeBrowser(userAgent: string): string {
  return [BROWSERS, SYSTEMS]
    .flatMap((marks) => Object.entries(marks).find(([, mark]) => mark.test(userAgent))?.[0] ?? [])
    .join(', ');
}
