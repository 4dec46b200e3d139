import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { ROOT } from '../../scripts/support/commands.ts';

/** Each as "app /path", with `:name` for a part that varies. */
function allScreens(): string[] {
  const phones = globSync('*/**/[!_]*.tsx', { cwd: `${ROOT}/apps/mobile/src/routes` }).map((file) =>
    file
      .replace(/\/\(\w+\)|\.tsx$/g, '')
      .replace(/\[(\w+)\]/g, ':$1')
      .replace('+not-found', 'no/such/page')
      .replace('/', ' /')
      .replace(/(?<! )\/index$|index$/, ''),
  );
  const office = globSync('apps/office/src/features/*/feature.ts', { cwd: ROOT, absolute: true }).flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/path: '(.+?)'/g)].map(([, path]) => `office ${path}`),
  );
  if (phones.length === 0 || office.length === 0) throw new Error('The apps’ screens have moved.');
  return [...phones, ...office];
}

/** The route files and office pages that none of the visits opened. */
export function unvisitedScreens(visits: string[]): string[] {
  const screens = allScreens();
  // `/voyages/new` is a page of its own, and no visit to `/voyages/:id`.
  const toVarying = visits.filter((visit) => !screens.includes(visit));
  return screens.filter((screen) => {
    const pattern = new RegExp(`^${screen.replace(/:\w+/g, '[^/]+')}$`);
    return !visits.includes(screen) && !toVarying.some((visit) => pattern.test(visit));
  });
}
