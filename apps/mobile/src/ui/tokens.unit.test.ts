import { describe, expect, test } from 'vitest';
import { fixed, palettes, scenery } from './tokens.ts';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = Number.parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TINTS = ['actionSoft', 'goodSoft', 'badSoft', 'warnSoft', 'sunken'];
const READABLE = [
  ...['text', 'quiet', 'action', 'good', 'bad', 'warn'].flatMap((ink) => [
    [ink, 'ground'],
    [ink, 'card'],
  ]),
  ...['action', 'good', 'bad', 'warn'].map((ink) => [ink, `${ink}Soft`]),
  ...TINTS.flatMap((tint) => [
    ['text', tint],
    ['quiet', tint],
  ]),
  ['onAction', 'action'],
  ['onAccent', 'accent'],
];

describe.each([
  ['passenger', 'light'],
  ['passenger', 'dark'],
  ['captain', 'light'],
  ['captain', 'dark'],
])('the %s app, %s', (role, scheme) => {
  const colors = { ...palettes[role][scheme], ...scenery[scheme] };

  test('text has a contrast of 4.5 on every ground that it is set on', () => {
    const pairs = [...READABLE, ['quiet', 'skyTop'], ['quiet', 'skyLow']];
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
  });

  test('the edge of a control has a contrast of 3', () => {
    expect(['ground', 'card'].filter((ground) => contrast(colors.outline, colors[ground]) < 3)).toEqual([]);
  });
});

test('words on a solid verdict are readable', () => {
  const solids = ['goodSolid', 'badSolid', 'warnSolid', 'night'];
  expect(solids.filter((solid) => contrast(fixed.onSolid, fixed[solid]) < 4.5)).toEqual([]);
});
