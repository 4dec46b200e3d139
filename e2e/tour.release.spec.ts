import { expect, test } from './support/test.ts';
import { captainsDay } from './tour/captain.ts';
import { crewsDay } from './tour/crew.ts';
import { startTour, visitedScreens } from './tour/guide.ts';
import { mishaps } from './tour/mishaps.ts';
import { operatorsDay } from './tour/operator.ts';
import { parentsDay } from './tour/parent.ts';
import { unvisitedScreens } from './tour/screens.ts';

const LOOKS = (process.env.TOUR ?? 'en-light-390,ru-dark-320,ru-light-390-large').split(',');
const DAYS = { parent: parentsDay, captain: captainsDay, crew: crewsDay, operator: operatorsDay, mishaps };

for (const look of LOOKS) {
  test.describe(`The tour in ${look}`, () => {
    // In order, so that the last test knows where the days went.
    test.describe.configure({ mode: 'default' });

    for (const [name, day] of Object.entries(DAYS)) {
      test(`day: ${name}`, async ({ demo, open, camera }) => day(await startTour({ demo, open, camera }, look, name)));
    }

    test('no screen is left out', async () => {
      expect(unvisitedScreens(await visitedScreens(look))).toEqual([]);
    });
  });
}
