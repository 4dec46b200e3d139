import { BUNDLED_PIERS } from '@river-ferry/contract/bundled-piers';
import { listPiers, Pier } from '@river-ferry/contract/piers';
import { MINUTE } from '@river-ferry/domain/time';
import { compareText, defineList } from '../resource.ts';

export const piersResource = defineList({
  name: 'piers',
  schema: Pier,
  key: (pier) => pier.id,
  compare: (a, b) => compareText(a.name, b.name),
  fetch: async ({ api }) => (await api(listPiers)).items,
  bundled: BUNDLED_PIERS,
  minInterval: MINUTE,
});
