import { expect, it } from 'vitest';
import { themedStyleUrl } from './service.ts';

it.each([
  ['https://maps.example/{theme}.json?key=1', 'light', 'https://maps.example/light.json?key=1'],
  ['https://maps.example/{theme}.json?key=1', 'dark', 'https://maps.example/dark.json?key=1'],
  ['https://maps.example/style.json', 'light', 'https://maps.example/style.json'],
  ['https://maps.example/style.json', 'dark', 'https://maps.example/style.json?theme=dark'],
  ['https://maps.example/style.json?key=1', 'dark', 'https://maps.example/style.json?key=1&theme=dark'],
])('themes the map style %s as %s', (url, theme, themed) => {
  expect(themedStyleUrl(url, theme)).toBe(themed);
});
