// Redraws the icons and splash marks in assets/. Run it after changing a drawing or a profile's colour.
import { join } from 'node:path';
import sharp from 'sharp';
import profiles from '../profiles.json' with { type: 'json' };
import { accent } from '../src/ui/tokens.ts';
import { appFolder, ROLES, type Role } from './expo.mts';

function wave(y: number, colour: string): string {
  return `<path d="M20 ${y}q7.5-6 15 0t15 0 15 0 15 0" fill="none" stroke="${colour}" stroke-width="4.5" stroke-linecap="round"/>`;
}

const SPOKES = [0, 45, 90, 135].map((angle) => `<path d="M50 19v46" transform="rotate(${angle} 50 42)"/>`).join('');

const MARKS: Record<Role, string> = {
  passenger: `
    <path fill="#fff" fill-rule="evenodd" d="M43 26h7l2 8h8l4 7h3l7 11H27v-8a3 3 0 0 1 3-3h5v-4a3 3 0 0 1 3-3h5z
      M33 44.5v4.5h7v-4.5zM44 44.5v4.5h7v-4.5zM55 44.5v4.5h10l-3-4.5z"/>
    <path fill="#fff" d="M19 55h64l-8 11a6 6 0 0 1-5 2.5H27a5 5 0 0 1-5-3.5z"/>
    ${wave(77, accent)}`,
  captain: `
    <g fill="none" stroke="#fff" stroke-width="4.5" stroke-linecap="round">
      <circle cx="50" cy="42" r="15.5"/>${SPOKES}
    </g>
    <circle cx="50" cy="42" r="6" fill="#fff"/>
    ${wave(77, accent)}`,
};

async function draw(role: Role, name: string, pixels: number, scale: number, ground = 'none'): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">
    <rect width="100" height="100" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${MARKS[role]}</g>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(join(appFolder, 'assets', role, name));
}

for (const role of ROLES) {
  await draw(role, 'icon.png', 1024, 1, profiles[role].colour);
  // Android's launchers crop an adaptive icon to its middle two thirds.
  await draw(role, 'mark.png', 1024, 0.7);
  await draw(role, 'notification.png', 96, 1.35);
}
