import { changeVoyage } from '@river-ferry/contract/office/disruptions';
import { saveLine } from '@river-ferry/contract/office/lines';
import { saveVessel } from '@river-ferry/contract/office/vessels';
import { getOfficeVoyage } from '@river-ferry/contract/office/voyages';
import { placesOf } from '@river-ferry/domain/layout';
import { expect, test } from 'vitest';
import {
  addOperatorOf,
  addPeople,
  addVesselOf,
  addVoyage,
  createWorld,
  hold,
  lineInput,
  vesselInput,
} from '../../testing/index.ts';

test('of lines saved at once for one vessel and hour, one stands', async () => {
  const world = await createWorld();
  const voyage = await addVoyage(world);
  const operator = await addOperatorOf(world, voyage);
  const body = lineInput(voyage.vesselId, [voyage.from, voyage.to]);
  const saves = Array.from({ length: 6 }, () => operator.api(saveLine, { params: { id: world.random.uuid() }, body }));
  const outcomes = await Promise.all(
    saves.map((save) =>
      save.then(
        () => 'saved',
        ({ code }) => code,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(['saved', ...Array(5).fill('vessel_busy')]);
});

test.each(['swap', 'new layout'])('holds made during a %s end up only on places that exist', async (change) => {
  const world = await createWorld();
  const voyage = await addVoyage(world, { seats: 40 });
  const operator = await addOperatorOf(world, voyage);
  const vesselId = await addVesselOf(world, operator, vesselInput(4));
  const people = await addPeople(world, 12);
  const holdBy = (person, index) =>
    hold(world, person, voyage, { placeIds: [`${5 + (index % 6)}${index < 3 ? 'A' : 'B'}`] }).catch(({ code }) => code);
  await Promise.all([
    change === 'swap'
      ? operator.api(changeVoyage, {
          params: voyage,
          body: { clientId: world.random.uuid(), change: { kind: 'swap', vesselId } },
        })
      : operator.api(saveVessel, { params: { id: voyage.vesselId }, body: vesselInput(4, { name: 'Refitted' }) }),
    ...people.map(holdBy),
  ]);

  const { layout, claims } = await operator.api(getOfficeVoyage, { params: voyage });
  const existing = placesOf(layout).map(({ placeId }) => placeId);
  expect(claims.flatMap(({ placeIds }) => placeIds).filter((placeId) => !existing.includes(placeId))).toEqual([]);
});
